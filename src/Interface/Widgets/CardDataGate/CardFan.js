import Bird from 'lucide-react-native/icons/bird';
import Sprout from 'lucide-react-native/icons/sprout';
import { useWindowDimensions, View } from 'react-native';

import styles from './style';
import { CardPlaceholder } from 'Interface/Components';

const CARD_WIDTH_PER_WINDOW_HEIGHT = 0.16;
const MAX_CARD_WIDTH = 170;

/** Three fanned cards. The one in front shows `icon`. */
export function CardFan({ icon, cardColors }) {
    const width = Math.min(MAX_CARD_WIDTH, useWindowDimensions().height * CARD_WIDTH_PER_WINDOW_HEIGHT);
    const getBackStyle = (direction) => [
        styles.backCard,
        {
            transform: [
                { translateX: 0.46 * width * direction },
                { translateY: 0.08 * width },
                { rotate: `${14 * direction}deg` },
                { scale: 0.88 }
            ]
        }
    ];

    return (
        <View style={styles.fan}>
            <CardPlaceholder icon={Bird} cardColors={['U']} width={width} style={getBackStyle(-1)} />
            <CardPlaceholder icon={Sprout} cardColors={['G']} width={width} style={getBackStyle(1)} />
            <CardPlaceholder icon={icon} cardColors={cardColors} width={width} style={styles.frontCard} />
        </View>
    );
}
