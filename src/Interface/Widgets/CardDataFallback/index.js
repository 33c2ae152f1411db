import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import styles from './style';
import { CardDataGate } from '../CardDataGate';
import { CardDataProgress } from '../CardDataProgress';
import { useManagers, useManagerState } from 'App/AppContext';
import { EmptyState, LoadingState } from 'Interface/Components';

function UnavailableState() {
    const { t } = useTranslation();
    const { catalog } = useManagers();
    const isUpdating = useManagerState('catalog', (state) => state.update !== null);
    const errorCode = useManagerState('catalog', (state) => state.updateError);

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <EmptyState
                icon={FileQuestionMark}
                title={errorCode ? t(`catalog.errors.${errorCode}.title`) : t('cards.unavailable.title')}
                message={errorCode ? t(`catalog.errors.${errorCode}.message`) : t('cards.unavailable.message')}
                action={!isUpdating && { label: t('cards.unavailable.action'), onPress: catalog.updateCardData }}
            >
                {isUpdating && <CardDataProgress style={styles.progress} />}
            </EmptyState>
        </ScrollView>
    );
}

/** Stands in for card data that is not downloaded, still loading, or unreadable. */
export function CardDataFallback({ isLoading, loadingLabel }) {
    return <CardDataGate>{isLoading ? <LoadingState label={loadingLabel} /> : <UnavailableState />}</CardDataGate>;
}
