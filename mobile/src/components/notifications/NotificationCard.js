import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMarkNotification } from '../../api/notifications.js';
import { themedStyles } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { keepTimesWhole } from '../../locales/format.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import { showToast } from '../ui/toast.js';
import Touchable from '../ui/Touchable.js';
import { NOTIFICATION_KINDS } from './kinds.js';

export default function NotificationCard({ notification }) {
  const { id, kind, text, at, read } = notification;
  const { icon, tone, destinationOf } = NOTIFICATION_KINDS[kind];
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const navigation = useNavigation();
  const mark = useMarkNotification();

  function open() {
    if (!read) mark.mutate({ id, read: true });
    const { screen, params } = notification.params.open ?? destinationOf(notification);
    // A change of role can take the screen away.
    if (navigation.getState().routeNames.includes(screen)) navigation.navigate(screen, params);
    else showToast({ message: t('gone'), tone: 'danger' });
  }

  return (
    <Card flush style={styles.card}>
      <Touchable style={styles.message} onPress={open}>
        <IconBadge icon={icon} tone={read ? 'neutral' : tone} />
        <Stack grow>
          <Text variant={read ? 'body' : 'strong'} numberOfLines={5}>
            {keepTimesWhole(text)}
          </Text>
          <Text variant="caption" color="muted">
            {format.time(at)}
          </Text>
        </Stack>
      </Touchable>
      <Touchable
        aria-label={t(read ? 'markUnread' : 'markRead')}
        style={styles.toggle}
        onPress={() => mark.mutate({ id, read: !read })}
      >
        <View style={[styles.dot, !read && styles.unread]} />
      </Touchable>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  card: { flexDirection: 'row' },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  toggle: { width: sizes.target, alignItems: 'center', justifyContent: 'center' },
  dot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.placeholder,
  },
  unread: { borderColor: colors.tones.info.text, backgroundColor: colors.tones.info.text },
}));
