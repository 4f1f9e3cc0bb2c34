import { useTranslation } from 'react-i18next';
import { useMarkNotification, useNotifications } from '../../api/notifications.js';
import Card from '../../components/ui/Card.js';
import Chip from '../../components/ui/Chip.js';
import EmptyState from '../../components/ui/EmptyState.js';
import ListRow from '../../components/ui/ListRow.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import { useFormat } from '../../hooks/useFormat.js';

export default function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const notifications = useNotifications();
  const mark = useMarkNotification();
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={notifications}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderItem={({ id, text, at, read }) => (
          <Card flush>
            <ListRow
              icon="notifications-outline"
              title={text}
              detail={format.dateTime(at)}
              trailing={!read && <Chip tone="info" label={t('unread')} />}
              onPress={() => mark.mutate({ id, read: !read })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
