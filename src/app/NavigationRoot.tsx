import { NavigationContainer } from '@react-navigation/native';
import { OverlayProvider, SheetProvider, ToastHost } from '../components/common';
import { CelebrationHost } from '../components/progress/CelebrationHost';
import { useNavigationTheme } from '../navigation/useNavigationTheme';
import { RootNavigator } from '../navigation/RootNavigator';
import { navigationRef } from '../routes/routes';
import { useExchangeRateRefresh } from '../store/currency/useExchangeRateRefresh';
import { useAppSelector } from '../store/hooks';
import { SignedInEffects } from './SignedInEffects';

export function NavigationRoot() {
  const { user, generation } = useAppSelector((state) => state.session);
  const navigationTheme = useNavigationTheme();
  useExchangeRateRefresh();

  // The tree remounts when a session ends, so no screen state reaches the next user. A guest who signs in keeps it.
  return (
    <OverlayProvider>
      <NavigationContainer key={generation} ref={navigationRef} theme={navigationTheme}>
        <SheetProvider>
          <RootNavigator />
          {user && <SignedInEffects />}
          {user && <CelebrationHost />}
        </SheetProvider>
      </NavigationContainer>
      <ToastHost />
    </OverlayProvider>
  );
}
