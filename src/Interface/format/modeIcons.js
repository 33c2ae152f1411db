import Crown from 'lucide-react-native/icons/crown';
import Drama from 'lucide-react-native/icons/drama';
import Flame from 'lucide-react-native/icons/flame';
import Orbit from 'lucide-react-native/icons/orbit';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Shield from 'lucide-react-native/icons/shield';
import Sword from 'lucide-react-native/icons/sword';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';

export const MODE_ICONS = { archenemy: Flame, treachery: VenetianMask, planechase: Orbit, chaosDraft: PackageOpen };

export const ROLE_ICONS = { archenemy: Flame, leader: Crown, guardian: Shield, assassin: Sword, traitor: Drama };
