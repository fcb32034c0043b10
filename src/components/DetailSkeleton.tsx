import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme';
import {ListGroup} from './ListGroup';
import {SkeletonRow, SkeletonSectionHeader} from './ListSkeleton';
import {Skeleton} from './Skeleton';

interface DetailSkeletonProps {
  /** The number of rows in each card. */
  rowCounts: number[];
}

/** The loading state of a record: cards of divided rows, with a heading between them. */
export function DetailSkeleton({rowCounts}: DetailSkeletonProps): ReactNode {
  return (
    <Skeleton>
      {rowCounts.map((rowCount, cardIndex) => (
        <View key={cardIndex} style={styles.section}>
          {cardIndex > 0 && <SkeletonSectionHeader />}
          <ListGroup>
            {Array.from({length: rowCount}, (_, rowIndex) => (
              <View key={rowIndex} style={styles.row}>
                <SkeletonRow />
              </View>
            ))}
          </ListGroup>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  row: {paddingVertical: spacing.md},
});
