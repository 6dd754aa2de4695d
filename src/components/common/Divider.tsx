import { View } from 'react-native';
import { createStyles } from '../../theme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
