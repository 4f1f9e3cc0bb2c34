import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const ANDROID_12 = 31;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android 13 says "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
const toPermission = ({ status, canAskAgain }) => ({
  granted: status === 'granted',
  canAsk: canAskAgain,
});

export const alerts = {
  /** Android needs the channel before it will ask for permission, and shows its name in Settings. */
  async prepare(channelName) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  readPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  askPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  /** Takes the place of any alert with the same `id`. */
  schedule: ({ id, at, title, body, open }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { open } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL_ID,
      },
    }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /** Reports each tapped alert's `open`, starting with the one that launched the app. */
  onTap(listener) {
    function report(response) {
      const open = response?.notification.request.content.data?.open;
      if (!open) return;
      Notifications.clearLastNotificationResponse();
      listener(open);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  /** Without this setting Android rings late, and an app cannot read whether it is on. */
  hasExactAlarmSetting: () => Platform.OS === 'android' && Platform.Version >= ANDROID_12,

  openExactAlarmSetting: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};
