import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Blocks from 'lucide-react-native/icons/blocks';
import BrainCircuit from 'lucide-react-native/icons/brain-circuit';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { CategoryId } from '../../api/generated';
import type { ColorName } from '../../theme';

export const CATEGORY_STYLES: Record<CategoryId, { icon: LucideIcon; color: ColorName }> = {
  'layer-1': { icon: Blocks, color: 'accent' },
  'layer-2': { icon: Layers, color: 'blue' },
  defi: { icon: HandCoins, color: 'violet' },
  meme: { icon: PawPrint, color: 'orange' },
  stablecoins: { icon: Anchor, color: 'teal' },
  ai: { icon: BrainCircuit, color: 'blue' },
  gaming: { icon: Gamepad, color: 'violet' },
  'real-world-assets': { icon: Landmark, color: 'accent' },
};
