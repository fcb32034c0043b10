import {useNavigation} from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {ButtonRow} from '../../components/ButtonRow';
import {TimeZoneNotice} from '../../components/TimeZoneNotice';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useSchedule} from '../../hooks/resources/schedule';
import {spacing} from '../../theme';
import {SlotLegend} from './SlotLegend';

/** Everything above the first day: the pause notice, the two shortcuts and the legend. */
export function AvailabilityShortcuts(): ReactNode {
  const {t} = useTranslation(['availability', 'schedule', 'blocks']);
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const schedule = useSchedule().data;

  return (
    <View style={styles.container}>
      {schedule?.isBookingPaused && (
        <Banner
          tone="warning"
          icon={CirclePause}
          title={t('paused.title')}
          message={t('paused.message')}
          action={{
            label: t('paused.action'),
            onPress: () => navigation.navigate('BookingLimits'),
          }}
        />
      )}
      <ButtonRow
        buttons={[
          {
            icon: SlidersHorizontal,
            label: t('schedule:title'),
            onPress: () => navigation.navigate('ScheduleSettings'),
          },
          {
            icon: CalendarOff,
            label: t('blocks:form.title'),
            disabled: !isOnline,
            onPress: () => navigation.navigate('BlockTime'),
          },
        ]}
      />
      <SlotLegend />
      <TimeZoneNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
});
