import Compass from 'lucide-react-native/icons/compass';
import Dices from 'lucide-react-native/icons/dices';
import Hand from 'lucide-react-native/icons/hand';
import Mic from 'lucide-react-native/icons/mic';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Signature from 'lucide-react-native/icons/signature';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useManagers } from 'App/AppContext';
import { ListPanel, ListRow, Section } from 'Interface/Components';

const TOPIC_ICONS = {
    life: Pointer,
    damage: MoveUpRight,
    counters: Signature,
    undo: RotateCcw,
    fingers: Hand,
    printing: Mic,
    chance: Dices,
    game: Users,
    screens: Compass
};

export function TopicList({ title, topics }) {
    const { t } = useTranslation();
    const { navigation } = useManagers();
    return (
        <Section title={title}>
            <ListPanel>
                {topics.map((topic) => (
                    <ListRow
                        key={topic}
                        icon={TOPIC_ICONS[topic]}
                        title={t(`guide.topics.${topic}.title`)}
                        onPress={() => navigation.openPage('GuideTopic', { topic })}
                    />
                ))}
            </ListPanel>
        </Section>
    );
}
