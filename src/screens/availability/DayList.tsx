import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {AvailabilityDay, Slot} from '../../api/generated/client';
import {PullToRefresh} from '../../components/PullToRefresh';
import {useSheet} from '../../hooks/useSheet';
import {spacing} from '../../theme';
import {BlockSheet} from '../blocks/BlockSheet';
import {AvailabilityShortcuts} from './AvailabilityShortcuts';
import {DayCard} from './DayCard';
import {FreeSlotSheet} from './FreeSlotSheet';
import type {DayScroll} from './useDayScroll';

interface DayListProps {
  days: AvailabilityDay[];
  listProps: DayScroll['listProps'];
  onRefresh: () => Promise<unknown>;
}

export function DayList({days, listProps, onRefresh}: DayListProps): ReactNode {
  const navigation = useNavigation();
  const [pressedSlot, setPressedSlot] = useState<Slot>();
  const {open: openSheet, props: sheetProps} = useSheet();

  const openSlot = useCallback(
    (slot: Slot) => {
      const {appointmentId, caseId} = slot;
      if (appointmentId) {
        navigation.navigate('AppointmentDetail', {appointmentId});
      } else if (caseId) {
        navigation.navigate('CaseDetail', {caseId});
      } else {
        setPressedSlot(slot);
        openSheet();
      }
    },
    [navigation, openSheet],
  );

  return (
    <>
      <FlatList
        {...listProps}
        data={days}
        keyExtractor={day => day.date}
        // The list can scroll only to a day that it has measured.
        initialNumToRender={days.length}
        renderItem={({item}) => (
          <View style={styles.day}>
            <DayCard day={item} onSlotPress={openSlot} />
          </View>
        )}
        ListHeaderComponent={AvailabilityShortcuts}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={styles.content}
      />
      {pressedSlot &&
        (pressedSlot.blockId ? (
          <BlockSheet {...sheetProps} blockId={pressedSlot.blockId} />
        ) : (
          <FreeSlotSheet {...sheetProps} slot={pressedSlot} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  day: {paddingTop: spacing.md},
});
