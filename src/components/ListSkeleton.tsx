import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../theme';
import {Card} from './Card';
import {Divider} from './Divider';
import {Skeleton, SkeletonBlock, type SkeletonProps} from './Skeleton';

interface ListSkeletonProps extends Pick<SkeletonProps, 'isPadded'> {
  /** The shape at the start of each card. */
  leading?: 'tile' | 'avatar' | 'time';
  rowCount?: number;
  hasSectionHeader?: boolean;
}

export function ListSkeleton({
  leading = 'tile',
  rowCount = 5,
  hasSectionHeader = false,
  isPadded,
}: ListSkeletonProps): ReactNode {
  return (
    <Skeleton isPadded={isPadded}>
      {hasSectionHeader && (
        <View style={styles.sectionHeader}>
          <SkeletonBlock width={72} />
        </View>
      )}
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} style={styles.card}>
          {leading === 'time' ? (
            <>
              <View style={styles.lines}>
                <SkeletonBlock width={48} />
                <SkeletonBlock width={36} height={10} />
              </View>
              <Divider orientation="vertical" />
            </>
          ) : (
            <SkeletonBlock
              width={40}
              height={40}
              borderRadius={leading === 'tile' ? radius.control : radius.full}
            />
          )}
          <View style={[styles.lines, styles.texts]}>
            <SkeletonBlock width="72%" />
            <SkeletonBlock width="40%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  sectionHeader: {paddingTop: spacing.sm, padding: spacing.xs},
  card: {flexDirection: 'row', alignItems: 'center'},
  lines: {gap: spacing.sm, paddingVertical: spacing.xs},
  texts: {flex: 1},
});
