import {useNavigation} from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Info from 'lucide-react-native/icons/info';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Slot} from '../../api/generated/client';
import {ActionSheet, type SheetAction} from '../../components/ActionSheet';
import {Banner} from '../../components/Banner';
import type {SheetProps} from '../../components/BottomSheet';
import {useConnectivity} from '../../context/ConnectivityContext';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {capitalize} from '../../utils/text';

interface FreeSlotSheetProps extends SheetProps {
  slot: Slot;
}

/** The actions of a free slot, and the booking limit that closes it to the directory, if any. */
export function FreeSlotSheet({
  slot: {startsAt, endsAt, closedReason},
  ...sheetProps
}: FreeSlotSheetProps): ReactNode {
  const {t} = useTranslation('availability');
  const navigation = useNavigation();
  const {isOnline} = useConnectivity();
  const {formatCalendarDate, formatTimeRange} = useDateFormatter();

  const actions: SheetAction[] = [
    {
      label: t('slotActions.book'),
      icon: CalendarPlus,
      disabled: !isOnline,
      onPress: () => navigation.navigate('NewAppointment', {startsAt}),
    },
    {
      label: t('slotActions.block'),
      icon: CalendarOff,
      disabled: !isOnline,
      onPress: () => navigation.navigate('BlockTime', {startsAt, endsAt}),
    },
  ];
  if (closedReason) {
    actions.push({
      label: t('slotActions.changeLimits'),
      icon: Timer,
      onPress: () => navigation.navigate('BookingLimits'),
    });
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={formatTimeRange(startsAt, endsAt)}
      subtitle={capitalize(formatCalendarDate(startsAt))}
      actions={actions}>
      {closedReason && (
        <Banner
          tone="neutral"
          icon={Info}
          title={t('closedTitle')}
          message={t(`closedReasons.${closedReason}`)}
        />
      )}
    </ActionSheet>
  );
}
