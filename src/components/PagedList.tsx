import {useScrollToTop} from '@react-navigation/native';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type FlatList,
  type FlatListProps,
} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {useAppTheme} from '../context/AppThemeContext';
import {durations, spacing} from '../theme';
import {Button} from './Button';
import {PullToRefresh} from './PullToRefresh';
import {QueryView, type QueryViewProps} from './QueryView';

type PagedQuery = UseInfiniteQueryResult<unknown>;

interface PagedListProps<Row>
  extends
    Pick<QueryViewProps<unknown>, 'skeleton' | 'errorTitle'>,
    Pick<
      FlatListProps<Row>,
      'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'testID'
    > {
  query: PagedQuery;
  rows: readonly Row[];
  /** Set to false for rows that join into one card. */
  hasRowGap?: boolean;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** Rows stay mounted for this many viewport heights, centered on the visible one. */
const WINDOW_SIZE = 7;
const rowTransition = LinearTransition.duration(durations.medium);

/** A virtualized list over an infinite query, with its states, paging and pull to refresh. */
export function PagedList<Row extends {id: string}>({
  query,
  rows,
  skeleton,
  errorTitle,
  hasRowGap = true,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Row>): ReactNode {
  const listRef = useRef<FlatList<Row>>(null);
  useScrollToTop(listRef);

  function loadNextPage(): void {
    if (
      query.hasNextPage &&
      !query.isFetchingNextPage &&
      !query.isFetchNextPageError
    ) {
      void query.fetchNextPage();
    }
  }

  return (
    <QueryView query={query} skeleton={skeleton} errorTitle={errorTitle}>
      {() => (
        <Animated.FlatList
          ref={listRef}
          data={rows}
          windowSize={WINDOW_SIZE}
          itemLayoutAnimation={rowTransition}
          onEndReached={loadNextPage}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          refreshControl={<PullToRefresh onRefresh={onRefresh} />}
          ItemSeparatorComponent={hasRowGap ? RowGap : undefined}
          ListFooterComponent={<NextPageStatus query={query} />}
          {...listProps}
        />
      )}
    </QueryView>
  );
}

function RowGap(): ReactNode {
  return <View style={styles.rowGap} />;
}

function NextPageStatus({query}: {query: PagedQuery}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.primary}
        style={styles.footer}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        variant="text"
        label={t('actions.retryNextPage')}
        onPress={() => query.fetchNextPage()}
        style={styles.footer}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.lg},
  rowGap: {height: spacing.md},
  footer: {marginTop: spacing.lg},
});
