import {useCallback, useRef, useState, type RefObject} from 'react';
import type {FlatList, FlatListProps} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import type {AvailabilityDay} from '../../api/generated/client';

export interface DayScroll {
  /** The day at the top of the list, or the day that was scrolled to. */
  currentDate: string | undefined;
  scrollToDay: (day: AvailabilityDay) => void;
  /** Spread these onto the list of days. */
  listProps: {ref: RefObject<FlatList<AvailabilityDay> | null>} & Pick<
    FlatListProps<AvailabilityDay>,
    | 'viewabilityConfig'
    | 'onViewableItemsChanged'
    | 'onScrollBeginDrag'
    | 'onScrollToIndexFailed'
  >;
}

const VIEWABILITY_CONFIG = {viewAreaCoveragePercentThreshold: 20};

/** Keeps the day strip and the list of days on the same date. */
export function useDayScroll(): DayScroll {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<AvailabilityDay>>(null);
  // The last days cannot reach the top, so a requested day stays current while it is visible.
  const requestedDateRef = useRef<string>(null);
  const [currentDate, setCurrentDate] = useState<string>();

  const onViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: {key: string}[]}) => {
      const dates = viewableItems.map(({key}) => key);
      setCurrentDate(
        dates.find(date => date === requestedDateRef.current) ?? dates[0],
      );
    },
    [],
  );

  return {
    currentDate,
    scrollToDay: day => {
      requestedDateRef.current = day.date;
      setCurrentDate(day.date);
      listRef.current?.scrollToItem({item: day, animated: !isMotionReduced});
    },
    listProps: {
      ref: listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged,
      // The day was pressed before the list had measured it.
      onScrollToIndexFailed: ({index, averageItemLength}) =>
        listRef.current?.scrollToOffset({offset: index * averageItemLength}),
      onScrollBeginDrag: () => {
        requestedDateRef.current = null;
      },
    },
  };
}
