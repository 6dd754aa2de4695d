import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';

// The library's own backdrop, background and handle carry English accessibility text.
export function SheetBackdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
      accessibilityRole={null}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
      accessible={false}
    />
  );
}

export function SheetBackground() {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: spacing.sm },
  handleBar: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.controlTrack },
}));
