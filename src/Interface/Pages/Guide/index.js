import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';

import { Launcher } from './Launcher';
import { TopicList } from './TopicList';
import { useManagers, useManagerState } from 'App/AppContext';
import { COMMAND_EXAMPLES, GESTURE_TOPICS } from 'Constants/guide';
import { getHintTopic } from 'Domain/Onboarding/hints';
import { ListPanel, ListRow, Page, Section, SwitchRow } from 'Interface/Components';

export function Guide() {
    const { t } = useTranslation();
    const { navigation, onboarding } = useManagers();
    const hasHint = useManagerState('onboarding', getHintTopic) !== null;

    return (
        <Page title={t('guide.title')}>
            <Section title={t('guide.launcherTitle')}>
                <Launcher />
            </Section>
            <TopicList title={t('guide.gesturesTitle')} topics={GESTURE_TOPICS} />
            <TopicList title={t('guide.commandsTitle')} topics={Object.keys(COMMAND_EXAMPLES)} />
            <Section title={t('guide.gettingStartedTitle')}>
                <ListPanel>
                    <ListRow
                        icon={ListChecks}
                        title={t('onboarding.checklist.title')}
                        onPress={() => navigation.openOverlay('SetupChecklist')}
                    />
                    <SwitchRow
                        icon={Lightbulb}
                        title={t('onboarding.showHints')}
                        value={hasHint}
                        onChange={hasHint ? onboarding.hideHints : onboarding.restartHints}
                    />
                </ListPanel>
            </Section>
        </Page>
    );
}
