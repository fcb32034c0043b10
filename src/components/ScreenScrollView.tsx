import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../theme';
import {PullToRefresh} from './PullToRefresh';

interface ScreenScrollViewProps {
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A scrolling column of cards with the standard padding and gaps. */
export function ScreenScrollView({
  onRefresh,
  children,
}: ScreenScrollViewProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
});
