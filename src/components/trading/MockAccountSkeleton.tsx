import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme';
import { Card, Skeleton } from '../common';
import { ORDER_CHART_HEIGHT } from './OrderChart';

const TAB_WIDTHS = [72, 60, 72, 48];
const CHIP_COUNT = 4;

/** The shape of the balance and the order form. Put it in a `SkeletonGroup`. */
export function MockAccountSkeleton() {
  return (
    <>
      <Card style={styles.balance}>
        <Skeleton width="30%" height={12} />
        <Skeleton width="55%" height={22} />
        <Skeleton width="45%" height={12} />
      </Card>
      <View style={[styles.row, styles.tabs]}>
        {TAB_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={14} />
        ))}
      </View>
      <View style={styles.row}>
        <Skeleton width={sizes.logo} height={sizes.logo} radius={radii.pill} />
        <View style={styles.fill}>
          <Skeleton width={48} height={16} />
        </View>
        <Skeleton width={112} height={16} />
      </View>
      <Skeleton height={ORDER_CHART_HEIGHT} />
      <View style={styles.row}>
        <View style={styles.fill}>
          <Skeleton height={sizes.touchTarget} radius={radii.control} />
        </View>
        <Skeleton width={104} height={sizes.touchTarget} radius={radii.control} />
      </View>
      <Skeleton height={sizes.field} radius={radii.control} />
      <View style={styles.slider}>
        <Skeleton height={4} />
      </View>
      <View style={styles.row}>
        {Array.from({ length: CHIP_COUNT }, (_, index) => (
          <View key={index} style={styles.fill}>
            <Skeleton height={sizes.chip} radius={radii.control} />
          </View>
        ))}
      </View>
      <Skeleton height={sizes.listRow} />
      <Skeleton height={sizes.button} radius={radii.control} />
    </>
  );
}

const styles = StyleSheet.create({
  balance: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tabs: { gap: spacing.md, paddingVertical: spacing.sm },
  fill: { flex: 1 },
  slider: { paddingTop: spacing.xxl, paddingBottom: spacing.sm },
});
