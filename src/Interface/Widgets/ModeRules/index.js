import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Dice5 from 'lucide-react-native/icons/dice-5';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Feather from 'lucide-react-native/icons/feather';
import Globe from 'lucide-react-native/icons/globe';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Layers from 'lucide-react-native/icons/layers';
import Printer from 'lucide-react-native/icons/printer';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tornado from 'lucide-react-native/icons/tornado';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { TreacheryRoles } from './TreacheryRoles';
import { FactRow } from 'Interface/Components';
import { modePalettes } from 'res/themes/modes';

/** The icon of each rule, by mode and rule name. */
const RULE_ICONS = {
    archenemy: { teams: Users, schemes: ScrollText, ongoing: InfinityIcon, victory: Trophy },
    treachery: { identities: EyeOff, unveiling: Eye, opponents: Users, origin: Feather },
    planechase: { planes: Globe, die: Dice5, faces: Tornado, phenomena: Sparkles },
    chaosDraft: { packs: Shuffle, picks: ArrowLeftRight, printing: Printer, decks: Layers }
};

export function ModeRules({ mode }) {
    const { t } = useTranslation();
    return (
        <View style={styles.rules}>
            {Object.entries(RULE_ICONS[mode]).map(([ruleName, icon]) => (
                <FactRow
                    key={ruleName}
                    icon={icon}
                    tint={modePalettes[mode].light}
                    title={t(`modes.rules.${mode}.${ruleName}.title`)}
                    text={t(`modes.rules.${mode}.${ruleName}.text`)}
                />
            ))}
            {mode === 'treachery' && <TreacheryRoles />}
        </View>
    );
}
