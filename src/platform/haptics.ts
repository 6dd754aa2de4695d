import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/PlatformServices';

const NATIVE_EFFECTS = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = { trigger: (effect) => trigger(NATIVE_EFFECTS[effect]) };
