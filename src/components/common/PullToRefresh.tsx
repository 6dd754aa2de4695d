import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../theme';

type PullToRefreshProps = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> & {
  /** The spinner shows until the returned promise settles. */
  onRefresh: () => unknown;
};

/** For a scroll view's `refreshControl` prop. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // Android passes the scroll view and its style through these props.
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={() => void runRefresh()}
      tintColor={colors.accentText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
