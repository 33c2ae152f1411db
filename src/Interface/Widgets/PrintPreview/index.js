import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';

import { Notice } from './Notice';
import { Paper } from './Paper';
import styles from './style';
import { usePrintPreview } from './usePrintPreview';
import { Icon } from 'Interface/Components';
import { paperColors } from 'res/themes/prints';

/** The share of the paper's width that the print covers. */
const PRINT_WIDTH_SHARE = 0.92;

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
    const { preview, hasFailed, placeholderAspectRatio, retryPreview } = usePrintPreview(content, card);
    const printWidth = Math.round(width * PRINT_WIDTH_SHARE);
    const margin = width - printWidth;
    const placeholderHeight = printWidth / placeholderAspectRatio + margin;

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
                <Paper width={width} innerHeight={placeholderHeight}>
                    <ActivityIndicator aria-label={t('prints.preview.loading')} color={paperColors.ink} />
                </Paper>
            )}
            {hasFailed && (
                <Notice message={t('prints.preview.failed')} minHeight={placeholderHeight} onRetry={retryPreview}>
                    <Icon icon={ImageOff} size={26} color='textSecondary' />
                </Notice>
            )}
            {preview?.isTextFallback && <Notice message={t('prints.preview.textFallback')} onRetry={retryPreview} />}
        </View>
    );
}
