import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import styles from './style';
import { CARD_ASPECT_RATIO } from 'Constants/cards';
import { ButtonRow, Dialog, FacePanel } from 'Interface/Components';
import { useCard } from 'Interface/hooks/useCard';
import { CardImage } from 'Interface/Widgets';

const IMAGE_HEIGHT_FRACTION = 0.4;

/** One card of an on-screen draft. Closes with true when the player picks it. */
export function DraftCard({ setCard, isPickable, onClose }) {
    const { t } = useTranslation();
    const { height } = useWindowDimensions();
    const { card } = useCard(setCard.cardId);
    const printing = card?.printings.find(({ printingId }) => printingId === setCard.printingId);
    const closeButton = { label: t('common.close'), variant: 'secondary', onPress: onClose };
    const pickButton = { label: t('chaosDraft.screen.pick'), onPress: () => onClose(true) };

    return (
        <Dialog
            title={setCard.name}
            footer={<ButtonRow buttons={isPickable ? [closeButton, pickButton] : [closeButton]} />}
            onClose={onClose}
        >
            <CardImage
                source={printing?.images[0]?.normal ?? null}
                face={card?.faces[0]}
                width={height * IMAGE_HEIGHT_FRACTION * CARD_ASPECT_RATIO}
                style={styles.image}
            />
            {card?.faces.map((face, index) => (
                <FacePanel key={index} face={face} />
            ))}
        </Dialog>
    );
}
