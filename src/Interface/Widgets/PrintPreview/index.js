import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';

import { Paper } from './Paper';
import styles from './style';
import { usePrintPreview } from './usePrintPreview';
import { Button, Text } from 'Interface/Components';
import { paperColors } from 'res/themes/prints';

/** The share of the paper's width that the print covers. */
const PRINT_WIDTH_SHARE = 0.92;

/** Heights per width, for the blank paper that is shown until the first preview is ready. */
const CARD_PROPORTION = 88 / 63;
const SAMPLE_PROPORTION = 1 / 2;

/**
 * Shows the dots that `content` prints on the paired printer, or on 58 mm paper when there is none.
 *
 * @param {object} props
 * @param {import('Domain/Printing/types').PrintContent} props.content
 * @param {import('Domain/Cards/types').Card} [props.card] An unsaved card, in place of `content.cardId`.
 * @param {number} props.width The width of the paper in dp.
 */
export function PrintPreview({ content, card, width }) {
    const { t } = useTranslation();
    const { preview, hasFailed, retryPreview } = usePrintPreview(content, card);
    const printWidth = Math.round(width * PRINT_WIDTH_SHARE);
    const margin = width - printWidth;
    const blankHeight = printWidth * (content.type === 'sample' ? SAMPLE_PROPORTION : CARD_PROPORTION);

    function renderPiece(piece, index, { length: total }) {
        const size = { width: printWidth, height: (printWidth * piece.height) / piece.width };
        const label =
            total > 1 ? t('prints.preview.pieceLabel', { number: index + 1, total }) : t('prints.preview.label');
        return (
            <Paper key={index} width={width} innerHeight={size.height + margin}>
                <Image
                    accessible
                    role='img'
                    aria-label={label}
                    source={{ uri: piece.uri }}
                    fadeDuration={0}
                    style={size}
                />
            </Paper>
        );
    }

    return (
        <View testID='print-preview' style={[styles.container, { width }]}>
            {preview?.pieces.map(renderPiece)}
            {!preview && !hasFailed && (
                <Paper width={width} innerHeight={blankHeight + margin}>
                    <ActivityIndicator aria-label={t('prints.preview.loading')} color={paperColors.ink} />
                </Paper>
            )}
            {(hasFailed || preview?.isTextFallback) && (
                <View style={styles.notice}>
                    <Text variant='caption' color='textSecondary' isCentered>
                        {hasFailed ? t('prints.preview.failed') : t('prints.preview.textFallback')}
                    </Text>
                    <Button variant='secondary' label={t('prints.preview.retry')} onPress={retryPreview} />
                </View>
            )}
        </View>
    );
}
