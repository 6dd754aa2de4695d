import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { AppText } from '../common';

export function LabeledDivider({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <AppText variant="bodySmall" color="textTertiary">
        {label}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
