import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme';

type ScreenContainerProps = { children: ReactNode; testID?: string };

/** The root of every screen. The bottom inset belongs to the tab bar, `ScreenScroll` or `StickyFooter`. */
export function ScreenContainer({ children, testID }: ScreenContainerProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      testID={testID}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
