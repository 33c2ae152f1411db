import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useManagers, useManagerState } from 'App/AppContext';
import { ListRow } from 'Interface/Components';
import { formatMegabytes } from 'Interface/format/formatMegabytes';

export function StorageRow() {
    const { t } = useTranslation();
    const { images, navigation } = useManagers();
    const imageCount = useManagerState('images', (state) => state.imageCount);
    const size = formatMegabytes(useManagerState('images', (state) => state.storedBytes));

    async function confirmRemoval() {
        const isConfirmed = await navigation.requestConfirmation({
            title: t('catalog.storage.confirmTitle'),
            message: t('catalog.storage.confirmMessage', { size }),
            confirmLabel: t('catalog.storage.confirmLabel'),
            isDestructive: true
        });
        if (isConfirmed) await images.clearImages();
    }

    if (imageCount === 0) return null;
    return (
        <ListRow
            icon={Trash}
            title={t('catalog.storage.title')}
            subtitle={t('catalog.storage.imageCount', { count: imageCount })}
            value={t('catalog.size', { size })}
            trailingIcon={null}
            onPress={confirmRemoval}
        />
    );
}
