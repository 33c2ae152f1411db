import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';

import { SetCardBrowser } from './SetCardBrowser';
import { useManagers } from 'App/AppContext';
import { canFillBooster } from 'Domain/Cards/booster';
import { Button, Page } from 'Interface/Components';
import { useCardSet } from 'Interface/hooks/useCardSet';
import { CardDataFallback } from 'Interface/Widgets';

/** Route parameter: `setCode`. */
export function SetDetail({ route }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    const { setCode } = route.params;
    const { set, setCards, isLoading } = useCardSet(setCode);

    const boosterButton = set && canFillBooster(set) && (
        <Button
            icon={PackageOpen}
            label={t('cards.set.printBooster')}
            onPress={() => navigation.openPage('Booster', { setCode })}
        />
    );

    return (
        <Page
            testID='set-detail'
            title={set?.name ?? t('cards.set.title')}
            footer={boosterButton}
            isScrollable={false}
            isWide
        >
            {set ? (
                <SetCardBrowser set={set} setCards={setCards} />
            ) : (
                <CardDataFallback isLoading={isLoading} loadingLabel={t('cards.set.loading')} />
            )}
        </Page>
    );
}
