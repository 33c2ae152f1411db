import Camera from 'lucide-react-native/icons/camera';
import Dices from 'lucide-react-native/icons/dices';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import Phone from 'lucide-react-native/icons/phone';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import styles from './style';
import { useManagers } from 'App/AppContext';
import { IconTile, Panel, Text } from 'Interface/Components';
import { Touchable } from 'Interface/Primitives';
import { seatColors } from 'res/themes';

const DESTINATIONS = [
    { pageName: 'TokenIndex', icon: LayoutGrid, tint: seatColors[4].light },
    { pageName: 'CardIndex', icon: Library, tint: seatColors[1].light },
    { pageName: 'Dice', icon: Dices, tint: seatColors[3].light },
    { pageName: 'GameModes', icon: Swords, tint: seatColors[0].light },
    { pageName: 'MomirPayphone', icon: Phone, tint: seatColors[2].light },
    { pageName: 'CopyCamera', icon: Camera, tint: seatColors[5].light },
    { pageName: 'Queue', icon: Printer, tint: seatColors[7].light },
    { pageName: 'Settings', icon: Settings, tint: seatColors[6].light }
];

export function Launcher() {
    const { t } = useTranslation();
    const { navigation } = useManagers();

    return (
        <View style={styles.tiles}>
            {DESTINATIONS.map(({ pageName, icon, tint }) => (
                <Touchable key={pageName} onPress={() => navigation.openPage(pageName)} style={styles.tile}>
                    <Panel style={styles.tilePanel}>
                        <IconTile icon={icon} tint={tint} />
                        <View>
                            <Text variant='strong'>{t(`guide.destinations.${pageName}.title`)}</Text>
                            <Text variant='caption' color='textSecondary'>
                                {t(`guide.destinations.${pageName}.phrase`)}
                            </Text>
                        </View>
                    </Panel>
                </Touchable>
            ))}
        </View>
    );
}
