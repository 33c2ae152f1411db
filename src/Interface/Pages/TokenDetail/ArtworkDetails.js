import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { Banner, IconButton, ManaText, Panel, Text } from 'Interface/Components';
import { describeArtwork } from 'Interface/format/describeArtwork';

function ArtworkCredit({ slides, index, onSelectIndex }) {
    const { t } = useTranslation();
    const { artwork } = slides[index];
    const position = t('tokens.detail.position', { number: index + 1, total: slides.length });

    return (
        <View style={styles.creditRow}>
            <IconButton
                icon={ChevronLeft}
                label={t('tokens.detail.previous')}
                isDisabled={index === 0}
                onPress={() => onSelectIndex(index - 1)}
            />
            <View style={styles.fill}>
                <Text variant='strong' isCentered>
                    {describeArtwork(artwork)}
                </Text>
                <Text variant='caption' color='textSecondary' isCentered>
                    {[artwork.setName, position].filter(Boolean).join(' · ')}
                </Text>
            </View>
            <IconButton
                icon={ChevronRight}
                label={t('tokens.detail.next')}
                isDisabled={index === slides.length - 1}
                onPress={() => onSelectIndex(index + 1)}
            />
        </View>
    );
}

export function ArtworkDetails({ card, slides, index, onSelectIndex }) {
    const { t } = useTranslation();
    const [{ typeLine, text, power, toughness }] = card.faces;
    const hasArtworks = card.artworks.length > 0;
    const hasEligibleArtwork = slides.some(({ status }) => status === 'eligible' || status === 'pinned');

    return (
        <View style={styles.details}>
            {hasArtworks && <ArtworkCredit slides={slides} index={index} onSelectIndex={onSelectIndex} />}
            {hasEligibleArtwork ? (
                <Text variant='caption' color='textSecondary' isCentered>
                    {hasArtworks ? t('tokens.detail.gestureHint') : t('tokens.detail.noArtwork')}
                </Text>
            ) : (
                <Banner message={t('tokens.detail.allExcluded')} />
            )}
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
