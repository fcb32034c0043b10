import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {NotificationItem} from '../../api/generated/client';
import {flattenPages} from '../../api/pagination';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListSkeleton} from '../../components/ListSkeleton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {showToast} from '../../components/showToast';
import {StackHeader} from '../../components/StackHeader';
import {useConnectivity} from '../../context/ConnectivityContext';
import {
  useMarkAllNotificationsRead,
  useNotificationList,
  useUnreadNotificationCount,
} from '../../hooks/resources/notifications';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {AppScreenProps} from '../../types/navigation';
import {groupIntoSections} from '../../utils/arrays';
import {getLocalDate} from '../../utils/dates';
import {NotificationRow} from './NotificationRow';

type Row = NotificationItem | {id: string; date: string};

function insertDayHeaders(
  notifications: NotificationItem[],
  timeZone: string,
): Row[] {
  return groupIntoSections(notifications, ({createdAt}) =>
    getLocalDate(createdAt, timeZone),
  ).flatMap(({key: date, data}) => [{id: date, date}, ...data]);
}

export function NotificationListScreen({
  navigation,
}: AppScreenProps<'NotificationList'>): ReactNode {
  const {t} = useTranslation('notifications');
  const {isOnline} = useConnectivity();
  const {formatDayHeading, timeZone} = useDateFormatter();
  const query = useNotificationList();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const rows = useMemo(
    () => insertDayHeaders(flattenPages(query.data), timeZone),
    [query.data, timeZone],
  );

  function renderRow({item}: {item: Row}): ReactElement {
    return 'date' in item ? (
      <SectionHeader {...formatDayHeading(item.date)} />
    ) : (
      <NotificationRow notification={item} />
    );
  }

  const markAllReadButton = unreadCount > 0 && (
    <IconButton
      icon={CheckCheck}
      label={t('markAllRead')}
      variant="header"
      disabled={!isOnline || markAllRead.isPending}
      onPress={() =>
        markAllRead.mutate(undefined, {
          onSuccess: () => showToast(t('allRead')),
        })
      }
    />
  );

  return (
    <Screen
      header={<StackHeader title={t('title')} actions={markAllReadButton} />}>
      <PagedList
        testID="notification-list"
        query={query}
        rows={rows}
        renderItem={renderRow}
        skeleton={<ListSkeleton leading="avatar" hasSectionHeader />}
        errorTitle={t('errorTitle')}
        ListEmptyComponent={
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              variant: 'secondary',
              onPress: () => navigation.popTo('Home', {screen: 'Appointments'}),
            }}
          />
        }
      />
    </Screen>
  );
}
