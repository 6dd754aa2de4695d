import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Crown from 'lucide-react-native/icons/crown';
import Gem from 'lucide-react-native/icons/gem';
import Minus from 'lucide-react-native/icons/minus';
import Shield from 'lucide-react-native/icons/shield';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Star from 'lucide-react-native/icons/star';
import Swords from 'lucide-react-native/icons/swords';
import type { League } from '../../api/generated';
import { HexEmblem } from './HexEmblem';

const LEAGUE_DESIGNS = {
  iron: { icon: Minus },
  bronze: { icon: ChevronUp },
  silver: { icon: ChevronsUp },
  gold: { icon: Star },
  platinum: { icon: Sparkle },
  diamond: { icon: Gem },
  master: { icon: Shield, featherCount: 1 },
  grandmaster: { icon: Swords, featherCount: 2 },
  challenger: { icon: Crown, featherCount: 3 },
};

export function LeagueEmblem({ league, size }: { league: League; size: number }) {
  return <HexEmblem {...LEAGUE_DESIGNS[league]} color={league} size={size} />;
}
