import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { ProgressRow } from './ProgressRow';
import { CardDataProgress } from '../CardDataProgress';
import { useAdapters, useManagers, useManagerState } from 'App/AppContext';
import { ListRow } from 'Interface/Components';

const DAY_MS = 24 * 60 * 60 * 1000;

function describeContent({ cardCount, tokens, skippedCount }, t) {
    const counts = t('catalog.settings.counts', { cardCount, tokenCount: tokens.length });
    return skippedCount > 0 ? `${counts}\n${t('catalog.settings.skipped', { count: skippedCount })}` : counts;
}

function describeAge({ isUpToDate, updatedAt }, currentTime, t) {
    const dayCount = Math.floor((currentTime - updatedAt) / DAY_MS);
    if (dayCount > 0) return t('catalog.settings.age', { count: dayCount });
    return isUpToDate ? t('catalog.settings.upToDate') : t('catalog.settings.today');
}

export function UpdateRow() {
    const { t } = useTranslation();
    const { clock } = useAdapters();
    const { catalog } = useManagers();
    const state = useManagerState('catalog', (catalogState) => catalogState);

    if (state.update) {
        return (
            <ProgressRow
                icon={Download}
                title={t(`catalog.phases.${state.update.phase}.title`)}
                onCancel={catalog.cancelUpdate}
            >
                <CardDataProgress />
            </ProgressRow>
        );
    }
    if (state.status !== 'ready') {
        return (
            <ListRow
                icon={Download}
                title={t('catalog.download')}
                subtitle={t('catalog.settings.missing')}
                isDisabled={state.status === 'loading'}
                onPress={catalog.updateCardData}
            />
        );
    }
    return (
        <ListRow
            icon={RefreshCw}
            title={t('catalog.settings.update')}
            subtitle={describeContent(state, t)}
            value={describeAge(state, clock.getTime(), t)}
            trailingIcon={null}
            onPress={catalog.updateCardData}
        />
    );
}
