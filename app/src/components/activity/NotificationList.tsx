import { useIsFocused, useLinkTo } from '@react-navigation/native';
import {
  getInbox,
  listNotifications,
  markNotificationsRead,
  type Notification,
} from '@runback/core/api/activity';
import { templateValues } from '@runback/core/notifications';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { ALWAYS_STALE } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServerTime } from '../../hooks/useServerTime';
import { getQueryKey } from '../../services/api/apiCache';
import { colors, radii } from '../../theme';
import { formatTimeAgo } from '../../utils/formatTime';
import { Cover } from '../album/Cover';
import { Avatar } from '../person/Avatar';
import { Badge, Column, EmptyState, Icon, PagedList, RowFrame, Text } from '../ui';
import { PushHint } from './PushHint';

const IMAGE_SIZE = 40;

function NotificationImage({ actor, album }: Notification): ReactNode {
  if (actor) return <Avatar person={actor} size={IMAGE_SIZE} />;
  if (album) return <Cover path={album.coverUrl} size={IMAGE_SIZE} />;
  return (
    <Column align="center" justify="center" style={styles.iconCircle}>
      <Icon name="trophy" color={colors.gold} />
    </Column>
  );
}

/** Marks notifications up to `latestUnreadId` as read. The list keeps its "New" badges until it is next loaded. */
function useMarkAsRead(latestUnreadId: number | undefined): void {
  const { callApi, cache } = useAccount();
  const isFocused = useIsFocused();
  const { mutate } = useMutation({
    mutationFn: (throughId: number) => callApi(markNotificationsRead, { body: { throughId } }),
    networkMode: 'online',
    onSuccess: () => cache.queryClient.invalidateQueries({ queryKey: getQueryKey(getInbox, {}) }),
  });
  useEffect(() => {
    if (isFocused && latestUnreadId !== undefined) mutate(latestUnreadId);
  }, [isFocused, latestUnreadId, mutate]);
}

export function NotificationList(): ReactNode {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const now = useServerTime();
  const pages = usePagedQuery(listNotifications, { query: {} }, ALWAYS_STALE);
  useMarkAsRead(pages.items.find(({ isRead }) => !isRead)?.id);

  return (
    <PagedList
      pages={pages}
      items={pages.items}
      getKey={({ id }) => String(id)}
      header={pages.items.length > 0 && <PushHint />}
      renderItem={(notification) => (
        <RowFrame
          leading={<NotificationImage {...notification} />}
          trailing={!notification.isRead && <Badge label={t('activity.unread')} />}
          onPress={() => linkTo(notification.link)}
        >
          <Text>{t(`notifications.${notification.kind}`, { replace: templateValues(notification) })}</Text>
          <Text variant="caption">{formatTimeAgo(notification.at, now)}</Text>
        </RowFrame>
      )}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  iconCircle: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
});
