import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { IconButton, ManaText, Panel, Text } from 'Interface/Components';
import { useCachedImage } from 'Interface/hooks/useCachedImage';
import { ArtworkCredit } from 'Interface/Widgets';

function SlideNavigation({ slides, index, onSelectIndex }) {
    const { t } = useTranslation();
    const { artwork } = slides[index];
    const hasOtherSlides = slides.length > 1;
    const position = hasOtherSlides && t('tokens.detail.position', { number: index + 1, total: slides.length });
    const renderStepButton = (icon, label, targetIndex) =>
        hasOtherSlides && (
            <IconButton
                icon={icon}
                label={label}
                isDisabled={!slides[targetIndex]}
                onPress={() => onSelectIndex(targetIndex)}
            />
        );

    return (
        <View style={styles.creditRow}>
            {renderStepButton(ChevronLeft, t('tokens.detail.previous'), index - 1)}
            <ArtworkCredit artwork={artwork} details={[position]} style={styles.fill} />
            {renderStepButton(ChevronRight, t('tokens.detail.next'), index + 1)}
        </View>
    );
}

function getHint(slides, index, isImageMissing) {
    if (!slides[index].artwork?.images.length) return { name: 'noArtwork', color: 'textSecondary' };
    if (isImageMissing) return { name: 'notDownloaded', color: 'warning' };
    if (slides.every(({ isSkipped }) => isSkipped)) return { name: 'allExcluded', color: 'warning' };
    return { name: 'gestures', color: 'textSecondary' };
}

function ArtworkHint({ slides, index }) {
    const { t } = useTranslation();
    const { uri, hasFailed } = useCachedImage(slides[index].artwork?.images[0]?.normal);
    const { name, color } = getHint(slides, index, hasFailed && !uri);
    return (
        <Text aria-live='polite' variant='caption' color={color} isCentered>
            {t(`tokens.hints.${name}`)}
        </Text>
    );
}

export function ArtworkDetails({ card, slides, index, onSelectIndex }) {
    const [{ typeLine, text, power, toughness }] = card.faces;

    return (
        <View style={styles.details}>
            {card.artworks.length > 0 && (
                <SlideNavigation slides={slides} index={index} onSelectIndex={onSelectIndex} />
            )}
            <ArtworkHint slides={slides} index={index} />
            <Panel style={styles.rulesPanel}>
                <View style={styles.typeRow}>
                    <Text variant='captionStrong' style={styles.fill}>
                        {typeLine}
                    </Text>
                    {power !== null && <Text variant='numeral'>{[power, toughness].join('/')}</Text>}
                </View>
                {text !== '' && (
                    <ManaText variant='caption' color='textSecondary'>
                        {text}
                    </ManaText>
                )}
            </Panel>
        </View>
    );
}
