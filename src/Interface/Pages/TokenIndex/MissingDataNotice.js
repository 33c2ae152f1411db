import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers, useManagerState } from 'App/AppContext';
import { Banner } from 'Interface/Components';
import { CardDataProgress } from 'Interface/Widgets';

/** Offers the first download above a list that holds only custom tokens. */
export function MissingDataNotice() {
    const { t } = useTranslation();
    const { catalog } = useManagers();
    const isMissing = useManagerState('catalog', (state) => state.status === 'missing');
    const isUpdating = useManagerState('catalog', (state) => state.update !== null);
    const errorCode = useManagerState('catalog', (state) => state.updateError);

    if (!isMissing) return null;
    if (isUpdating) return <CardDataProgress style={styles.notice} />;
    return (
        <View style={styles.notice}>
            <Banner
                tone={errorCode ? 'danger' : 'info'}
                message={errorCode ? t(`catalog.errors.${errorCode}.message`) : t('tokens.index.onlyCustom')}
                action={{ label: t('catalog.download'), onPress: catalog.updateCardData }}
            />
        </View>
    );
}
