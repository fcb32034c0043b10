import {useState, type ReactNode} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useAppTheme} from '../context/AppThemeContext';

interface PullToRefreshProps extends Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
> {
  onRefresh: () => Promise<unknown>;
}

/** A `refreshControl` that spins for the user's pull only, never for a background refetch. */
export function PullToRefresh({
  onRefresh,
  ...controlProps
}: PullToRefreshProps): ReactNode {
  const {colors} = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      // On Android, ScrollView passes its `style` and `children` through this element.
      {...controlProps}
    />
  );
}
