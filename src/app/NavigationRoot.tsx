import { NavigationContainer } from '@react-navigation/native';
import { OverlayProvider, SheetProvider, ToastHost, useIsFirstFrame } from '../components/common';
import { CelebrationHost } from '../components/progress/CelebrationHost';
import { useNavigationTheme } from '../navigation/useNavigationTheme';
import { RootNavigator } from '../navigation/RootNavigator';
import { navigationRef } from '../routes/routes';
import { useExchangeRateRefresh } from '../store/currency/useExchangeRateRefresh';
import { useAppSelector, useCurrentUser } from '../store/hooks';
import { SignedInEffects } from './SignedInEffects';

/** It mounts after the first frame, because loading and running its modules would delay the first screen. */
function BackgroundWork() {
  const user = useCurrentUser();
  const isFirstFrame = useIsFirstFrame();
  if (!user || isFirstFrame) return null;
  return (
    <>
      <SignedInEffects />
      <CelebrationHost />
    </>
  );
}

export function NavigationRoot() {
  const generation = useAppSelector((state) => state.session.generation);
  const navigationTheme = useNavigationTheme();
  useExchangeRateRefresh();

  // The tree remounts when a session ends, so no screen state reaches the next user. A guest who signs in keeps it.
  return (
    <OverlayProvider>
      <NavigationContainer key={generation} ref={navigationRef} theme={navigationTheme}>
        <SheetProvider>
          <RootNavigator />
          <BackgroundWork />
        </SheetProvider>
      </NavigationContainer>
      <ToastHost />
    </OverlayProvider>
  );
}
