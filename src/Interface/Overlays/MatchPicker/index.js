import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CandidateRow } from './CandidateRow';
import styles from './style';
import { Button, Dialog } from 'Interface/Components';
import { describeDistinctly, describeToken } from 'Interface/format/describeToken';

function describeCandidate({ kind, faces }, candidates) {
    const frontFaces = candidates.map((candidate) => candidate.faces[0]);
    return describeDistinctly(faces[0], frontFaces, kind === 'card' ? (face) => face.typeLine : describeToken);
}

/** Closes with the picked Card, or with null when none is right. `currentCardId` marks the card that was printed. */
export function MatchPicker({ candidates, transcript, quantity, currentCardId, onClose }) {
    const { t } = useTranslation();
    const isCorrection = currentCardId !== undefined;
    const rejectLabel = isCorrection ? t('voice.picker.cancelPrint') : t('voice.picker.none');

    return (
        <Dialog
            testID='match-picker'
            title={isCorrection ? t('voice.picker.correctionTitle') : t('voice.picker.title')}
            message={t('voice.picker.message', { text: transcript, count: quantity })}
            footer={<Button variant='secondary' label={rejectLabel} onPress={() => onClose(null)} />}
            onClose={onClose}
        >
            <View style={styles.list}>
                {candidates.map((card) => (
                    <CandidateRow
                        key={card.id}
                        card={card}
                        description={describeCandidate(card, candidates)}
                        isCurrent={card.id === currentCardId}
                        onPress={() => onClose(card)}
                    />
                ))}
            </View>
        </Dialog>
    );
}
