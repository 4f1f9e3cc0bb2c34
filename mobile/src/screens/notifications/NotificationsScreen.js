import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkAllRead, useNotifications, useUnreadCount } from '../../api/notifications.js';
import NotificationList from '../../components/notifications/NotificationList.js';
import Button from '../../components/ui/Button.js';
import Screen from '../../components/ui/Screen.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';

export default function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const [tab, setTab] = useState('all');
  const notifications = useNotifications({ unread: tab === 'unread' });
  const unread = useUnreadCount();
  const markAll = useMarkAllRead();
  const tabs = [
    { value: 'all', label: t('all') },
    { value: 'unread', label: unread ? t('unreadCount', { unread }) : t('unread') },
  ];
  return (
    <Screen
      title={t('title')}
      scroll={false}
      toolbar={<SegmentedTabs options={tabs} value={tab} onChange={setTab} />}
      footer={
        unread > 0 && (
          <Button
            variant="soft"
            icon="checkmark-done"
            label={t('markAllRead')}
            busy={markAll.isPending}
            onPress={() => markAll.mutate()}
          />
        )
      }
    >
      <NotificationList query={notifications} />
    </Screen>
  );
}
