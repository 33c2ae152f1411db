import { useTranslation } from 'react-i18next';

import { BoosterPack } from './BoosterPack';
import { canFillBooster } from 'Domain/Cards/booster';
import { Page } from 'Interface/Components';
import { useCardSet } from 'Interface/hooks/useCardSet';
import { CardDataFallback } from 'Interface/Widgets';

/** Route parameter: `setCode`. */
export function Booster({ route }) {
    const { t } = useTranslation();
    const { set, setCards, isLoading } = useCardSet(route.params.setCode);

    if (set && canFillBooster(set)) return <BoosterPack set={set} setCards={setCards} />;

    return (
        <Page title={t('cards.booster.title')} isScrollable={false} isWide>
            <CardDataFallback isLoading={isLoading} loadingLabel={t('cards.set.loading')} />
        </Page>
    );
}
