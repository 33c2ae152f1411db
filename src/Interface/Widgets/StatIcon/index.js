import Coins from 'lucide-react-native/icons/coins';
import Crown from 'lucide-react-native/icons/crown';
import Droplet from 'lucide-react-native/icons/droplet';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Radiation from 'lucide-react-native/icons/radiation';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';

import { SeatBadge } from '../SeatBadge';
import { statColors } from 'res/themes/board';

const ICON_SIZE_RATIO = 0.76;
const STAT_ICONS = {
    monarch: Crown,
    blessing: Landmark,
    poison: Droplet,
    energy: Zap,
    experience: Star,
    rads: Radiation,
    taxA: Coins,
    taxB: HandCoins
};

/** A counter's icon, or the source seat's badge for commander damage. `color` is a color value. */
export function StatIcon({ stat, size = 28, color = statColors[stat.name], isPartnerShown = true }) {
    if (stat.name === 'commanderDamage') {
        return <SeatBadge seatIndex={stat.sourceIndex} partner={isPartnerShown ? stat.partner : ''} size={size} />;
    }
    const LucideIcon = STAT_ICONS[stat.name];
    return (
        <View aria-hidden>
            <LucideIcon size={size * ICON_SIZE_RATIO} color={color} fill={stat.name === 'monarch' ? color : 'none'} />
        </View>
    );
}
