import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../store/hooks';
import { spacing } from '../../theme';
import { StaleQueryBanner } from '../common';
import { StalePricesBanner } from '../markets/StalePricesBanner';

/** Offline it gives the age of the clusters of `query`; online only the prices of their coin tags can be stale. */
export function StaleNewsBanner({ query }: Pick<ComponentProps<typeof StaleQueryBanner>, 'query'>) {
  const isOnline = useIsOnline();
  if (isOnline) return <StalePricesBanner style={styles.banner} />;
  return <StaleQueryBanner subject="news" query={query} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
});
