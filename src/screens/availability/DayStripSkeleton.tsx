import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, spacing} from '../../theme';
import {CELL_WIDTH} from './DayStrip';

const CELL_COUNT = 7;
const CELL_HEIGHT = 70;

/** Gives the header its final height while the days load. */
export function DayStripSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {Array.from({length: CELL_COUNT}, (_, index) => (
        <View key={index} style={styles.cell} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  strip: {flexDirection: 'row', gap: spacing.sm},
  cell: {
    width: CELL_WIDTH - spacing.sm,
    height: CELL_HEIGHT,
    borderRadius: radius.control,
    backgroundColor: colors.headerControl,
  },
}));
