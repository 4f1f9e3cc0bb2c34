import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../api/notifications.js';
import IconButton from '../ui/IconButton.js';

export default function NotificationsButton() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unread ? t('withUnread', { unread }) : t('title')}
      badge={unread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
