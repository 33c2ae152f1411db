import ImageDown from 'lucide-react-native/icons/image-down';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRow } from './ProgressRow';
import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { ListRow, ProgressBar, Text } from 'Interface/Components';
import { formatMegabytes } from 'Interface/format/formatMegabytes';
import { useAsyncResult } from 'Interface/hooks/useAsyncResult';

function TokenArtOffer() {
    const { t } = useTranslation();
    const { images } = useManagers();
    const dataVersion = useManagerState('catalog', (state) => state.dataVersion);
    const imageCount = useManagerState('images', (state) => state.imageCount);
    const isLargeText = useManagerState('settings', (state) => state.isLargeText);
    const estimateBytes = useCallback(
        () => images.estimateMissingTokenArtBytes({ isLargeText }),
        [images, isLargeText]
    );
    const missingBytes = useAsyncResult(estimateBytes, `${dataVersion} ${imageCount}`).value;
    const isComplete = missingBytes === 0;

    return (
        <ListRow
            icon={ImageDown}
            title={t('catalog.tokenArt.title')}
            subtitle={isComplete ? t('catalog.tokenArt.complete') : t('catalog.tokenArt.subtitle')}
            value={missingBytes ? t('catalog.size', { size: formatMegabytes(missingBytes) }) : undefined}
            trailingIcon={null}
            isDisabled={isComplete}
            onPress={() => images.downloadTokenArt({ isLargeText })}
        />
    );
}

export function TokenArtRow() {
    const { t } = useTranslation();
    const { images } = useManagers();
    const progress = useManagerState('images', (state) => state.tokenArtProgress);
    if (!progress) return <TokenArtOffer />;

    const title = t('catalog.tokenArt.downloading');
    return (
        <ProgressRow icon={ImageDown} title={title} onCancel={images.cancelTokenArtDownload}>
            <ProgressBar hasGradient fraction={progress.completedCount / progress.totalCount} label={title} />
            <Text variant='caption' color='textSecondary' style={styles.progressCaption}>
                {t('catalog.tokenArt.progress', progress)}
            </Text>
        </ProgressRow>
    );
}
