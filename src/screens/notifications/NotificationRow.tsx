import type {LucideIcon} from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Gavel from 'lucide-react-native/icons/gavel';
import Trash from 'lucide-react-native/icons/trash';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {
  NotificationItem,
  NotificationType,
} from '../../api/generated/client';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {SwipeRow, type SwipeAction} from '../../components/SwipeRow';
import {useConnectivity} from '../../context/ConnectivityContext';
import {
  useDeleteNotification,
  useMarkNotificationRead,
} from '../../hooks/resources/notifications';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useOpenTarget} from '../../navigation/useOpenTarget';
import {makeStyles, radius, spacing, type Tone} from '../../theme';

const tilesByType: Record<NotificationType, {icon: LucideIcon; tone: Tone}> = {
  new_appointment: {icon: CalendarPlus, tone: 'primary'},
  appointment_canceled: {icon: CalendarX, tone: 'danger'},
  reschedule_answered: {icon: CalendarSync, tone: 'primary'},
  reschedule_expired: {icon: CalendarClock, tone: 'neutral'},
  approval_changed: {icon: BadgeCheck, tone: 'neutral'},
  hearing_reminder: {icon: Gavel, tone: 'warning'},
  deadline_reminder: {icon: AlarmClock, tone: 'warning'},
};

function NotificationRowContent({
  notification,
}: {
  notification: NotificationItem;
}): ReactNode {
  const styles = useStyles();
  const {t} = useTranslation(['notifications', 'common']);
  const {isOnline} = useConnectivity();
  const {formatTime} = useDateFormatter();
  const openTarget = useOpenTarget();
  const markRead = useMarkNotificationRead();
  const deletion = useDeleteNotification();
  const {id, type, title, body, targetType, targetId, createdAt, readAt} =
    notification;
  const isUnread = readAt === null;

  const markReadAction: SwipeAction = {
    label: t('markRead'),
    icon: Check,
    color: 'primary',
    onPress: () => markRead.mutate(id),
  };
  const deleteAction: SwipeAction = {
    label: t('common:actions.delete'),
    icon: Trash,
    color: 'danger',
    onPress: () => deletion.mutate(id),
  };

  return (
    <SwipeRow
      testID={`notification-${id}`}
      leadingAction={isUnread ? markReadAction : undefined}
      trailingAction={deleteAction}
      isSwipeDisabled={!isOnline || deletion.isPending}
      onPress={() =>
        openTarget({targetType, targetId, notificationId: isUnread ? id : null})
      }>
      <Card style={styles.card}>
        <IconTile shape="circle" size={44} {...tilesByType[type]} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText
              variant="strong"
              weight={isUnread ? 'bold' : 'medium'}
              style={styles.title}>
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatTime(createdAt)}
            </AppText>
            {isUnread && (
              <View
                role="img"
                aria-label={t('unread')}
                style={styles.unreadDot}
              />
            )}
          </View>
          <AppText color="textMuted">{body}</AppText>
        </View>
      </Card>
    </SwipeRow>
  );
}

export const NotificationRow = memo(NotificationRowContent);

const useStyles = makeStyles(colors => ({
  card: {flexDirection: 'row'},
  texts: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
