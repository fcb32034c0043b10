import {useEffect, useRef, type ReactNode} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {AvailabilityDay} from '../../api/generated/client';
import {spacing} from '../../theme';
import {DayButton, type DayButtonProps} from './DayButton';

interface DayStripProps {
  days: AvailabilityDay[];
  selectedDate: string;
  placement: DayButtonProps['placement'];
  onSelect: (day: AvailabilityDay) => void;
  onEndReached?: () => void;
}

export const CELL_WIDTH = 64;
const STRIP_PADDING = spacing.lg - spacing.xs;

/** A horizontal list of days that reaches the screen's edges and keeps the selected one centered. */
export function DayStrip({
  days,
  selectedDate,
  placement,
  onSelect,
  onEndReached,
}: DayStripProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<AvailabilityDay>>(null);
  const selectedIndex = days.findIndex(day => day.date === selectedDate);

  const cellCenter = STRIP_PADDING + (selectedIndex + 0.5) * CELL_WIDTH;
  const offset = Math.max(cellCenter - useWindowDimensions().width / 2, 0);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset, animated: !isMotionReduced});
  }, [offset, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="tablist"
      data={days}
      keyExtractor={day => day.date}
      renderItem={({item}) => (
        <View style={styles.cell}>
          <DayButton
            day={item}
            placement={placement}
            isSelected={item.date === selectedDate}
            onPress={() => onSelect(item)}
          />
        </View>
      )}
      getItemLayout={(_days, index) => ({
        index,
        length: CELL_WIDTH,
        offset: index * CELL_WIDTH,
      })}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -spacing.lg},
  content: {paddingHorizontal: STRIP_PADDING},
  cell: {width: CELL_WIDTH, paddingHorizontal: spacing.xs},
});
