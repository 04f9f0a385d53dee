import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  LargeTitle,
  Screen,
  SectionTitle,
} from '../../../components';
import {
  CardRow,
  RequestBanner,
  type Refresh,
} from '../../../components/remote';
import { getDeviceDate } from '../../../domain/days';
import type { AppNotification } from '../../../sync';
import { NotificationRow } from '../components/NotificationRow';
import { buildListItems } from '../listItems';
import { styles } from './NotificationsScreen.styles';

interface NotificationsViewProps extends Refresh {
  notifications: AppNotification[];
  nowMs: number;
  isOffline: boolean;
  permissionOffer?: ReactNode;
  onOpen(notification: AppNotification): void;
  onMarkAllRead(): void;
  onOpenTrips(): void;
}

function NotificationList(props: NotificationsViewProps) {
  const { t } = useTranslation('notifications');
  const { notifications, nowMs } = props;
  const today = getDeviceDate(new Date(nowMs));
  const items = useMemo(
    () => buildListItems(notifications, today),
    [notifications, today],
  );

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item, index }) =>
        item.type === 'title' ? (
          <View
            style={[
              styles.sectionTitle,
              index === 0 && styles.firstSectionTitle,
            ]}
          >
            <SectionTitle title={t(`sections.${item.key}`)} />
          </View>
        ) : (
          <CardRow isFirst={item.isFirst} isLast={item.isLast}>
            <NotificationRow
              notification={item.notification}
              nowMs={nowMs}
              onOpen={props.onOpen}
            />
          </CardRow>
        )
      }
      // A new row at the top must come into view instead of pushing itself out.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={props.isRefreshing}
      onRefresh={props.onRefresh}
      contentContainerStyle={styles.list}
    />
  );
}

export function NotificationsView(props: NotificationsViewProps) {
  const { t } = useTranslation(['notifications', 'common']);
  const { notifications } = props;

  return (
    <Screen>
      <LargeTitle
        title={t('common:tabs.Notifications')}
        action={
          notifications.some(({ read }) => !read) && (
            <Button
              variant="text"
              size="small"
              label={t('markAllRead')}
              onPress={props.onMarkAllRead}
            />
          )
        }
      />
      <View style={styles.notice}>
        {props.isOffline ? (
          <RequestBanner
            problem="offline"
            offlineMessage={t('offline')}
            onRetry={props.onRefresh}
          />
        ) : (
          props.permissionOffer
        )}
      </View>
      {notifications.length > 0 ? (
        <NotificationList {...props} />
      ) : (
        <EmptyState
          illustration="bell"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: props.onOpenTrips }}
        />
      )}
    </Screen>
  );
}
