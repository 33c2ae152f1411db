import { useTranslation } from 'react-i18next';

import { CommandList } from './CommandList';
import { Demonstration } from './Demonstration';
import { DEMONSTRATIONS } from './demonstrations';
import { GlyphGallery } from './GlyphGallery';
import { COMMAND_EXAMPLES } from 'Constants/guide';
import { Page, Text } from 'Interface/Components';

export function GuideTopic({ route }) {
    const { t } = useTranslation();
    const { topic } = route.params;

    return (
        <Page title={t(`guide.topics.${topic}.shortTitle`)}>
            <Text color='textSecondary'>{t(`guide.topics.${topic}.intro`)}</Text>
            {Object.keys(DEMONSTRATIONS[topic] ?? {}).map((stepName) => (
                <Demonstration key={stepName} topic={topic} stepName={stepName} />
            ))}
            {topic === 'counters' && <GlyphGallery />}
            {topic in COMMAND_EXAMPLES && <CommandList phrasesByName={COMMAND_EXAMPLES[topic]} />}
        </Page>
    );
}
