import { nativeModules } from '../../test/nativeModules';
import { HapticFeedbackTypes } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

it.each(['selection', 'impact', 'success', 'error'])(
  "maps %s to a native effect that obeys the system's settings",
  (effect) => {
    haptics.trigger(effect);

    const [nativeEffect, options] = nativeModules.RNHapticFeedback.trigger.mock.lastCall;
    expect(Object.values(HapticFeedbackTypes)).toContain(nativeEffect);
    expect(nativeEffect.toLowerCase()).toContain(effect);
    expect(options.ignoreAndroidSystemSettings).toBe(false);
  },
);
