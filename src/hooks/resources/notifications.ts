import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  deleteNotification,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type NotificationItem,
  type NotificationPage,
} from '../../api/generated/client';
import {cursorPagination} from '../../api/pagination';
import {useApiMutation} from '../useApiMutation';

const notificationListQuery = infiniteQueryOptions({
  queryKey: ['notifications', 'list'],
  queryFn: ({pageParam, signal}) =>
    listNotifications({cursor: pageParam}, {signal}),
  ...cursorPagination,
});

function updateCachedItems(
  queryClient: QueryClient,
  updateItems: (items: NotificationItem[]) => NotificationItem[],
): void {
  queryClient.setQueryData(
    notificationListQuery.queryKey,
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: updateItems(page.items),
        })),
      },
  );
}

export function useNotificationList(): UseInfiniteQueryResult<
  InfiniteData<NotificationPage>
> {
  return useInfiniteQuery(notificationListQuery);
}

export function useUnreadNotificationCount(): number {
  const {data: unreadCount = 0} = useInfiniteQuery({
    ...notificationListQuery,
    select: data => data.pages[0].unreadCount,
  });
  return unreadCount;
}

export function useMarkNotificationRead(options?: {
  isErrorInline: boolean;
}): UseMutationResult<NotificationItem, Error, string> {
  const queryClient = useQueryClient();
  return useApiMutation({
    ...options,
    mutationFn: markNotificationRead,
    onSuccess: updated =>
      updateCachedItems(queryClient, items =>
        items.map(item => (item.id === updated.id ? updated : item)),
      ),
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<
  void,
  Error,
  void
> {
  return useApiMutation({mutationFn: () => markAllNotificationsRead()});
}

export function useDeleteNotification(): UseMutationResult<
  void,
  Error,
  string
> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: deleteNotification,
    onSuccess: (_result, notificationId) =>
      updateCachedItems(queryClient, items =>
        items.filter(item => item.id !== notificationId),
      ),
  });
}
