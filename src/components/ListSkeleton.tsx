import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../theme';
import {Card} from './Card';
import {Divider} from './Divider';
import {Skeleton, SkeletonBlock, type SkeletonProps} from './Skeleton';

interface SkeletonRowProps {
  /** The shape at the start of each row. */
  leading?: 'tile' | 'avatar' | 'time';
}

interface ListSkeletonProps
  extends SkeletonRowProps, Pick<SkeletonProps, 'isPadded'> {
  rowCount?: number;
  hasSectionHeader?: boolean;
}

export function ListSkeleton({
  leading,
  rowCount = 5,
  hasSectionHeader = false,
  isPadded,
}: ListSkeletonProps): ReactNode {
  return (
    <Skeleton isPadded={isPadded}>
      {hasSectionHeader && <SkeletonSectionHeader />}
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <SkeletonRow leading={leading} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function SkeletonSectionHeader(): ReactNode {
  return (
    <View style={styles.sectionHeader}>
      <SkeletonBlock width={72} />
    </View>
  );
}

export function SkeletonRow({leading = 'tile'}: SkeletonRowProps): ReactNode {
  return (
    <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  sectionHeader: {paddingTop: spacing.sm, padding: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {gap: spacing.sm, paddingVertical: spacing.xs},
  texts: {flex: 1},
});
