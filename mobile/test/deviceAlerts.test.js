// The library's own JavaScript runs here. Only its native modules are replaced, so these tests see
// what would cross to the phone.
const mockListeners = {};
const mockAddListener = (event, listener) => {
  mockListeners[event] = listener;
  return { remove: () => delete mockListeners[event] };
};
const mockNative = {
  __expo_module_name__: 'Notifications',
  addListener: mockAddListener,
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  handleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: () => mockNative.getLastNotificationResponse.mockReturnValue(null),
  getRegistrationInfoAsync: async () => null,
  emit: () => {},
};

jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const requireNativeModule = (name) =>
    /Notification|Badge|PushToken/.test(name) ? mockNative : core.requireNativeModule(name);
  return { ...core, requireNativeModule };
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// Jest resolves files as iOS does, where this one does nothing.
jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
  jest.requireActual('expo-notifications/build/setNotificationChannelAsync.android'),
);

const { AndroidImportance } = require('expo-notifications');
const { Linking, Platform } = require('react-native');
const { alerts } = require('../src/device/alerts.js');

const open = { screen: 'Lead', params: { id: 'lead' } };
const responseWith = (content) => ({ notification: { request: { identifier: 'a', content } } });

function runAs(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

test('check 4: an alert crosses to the phone as a date trigger, on the channel that was made', async () => {
  runAs('android', 34);
  const at = Date.parse('2027-03-01T08:02:00Z');
  await alerts.prepare('Reminders');
  await alerts.schedule({ id: 'a', at, title: 'Zoë', body: 'Call', open });
  const [[channelId, channel]] = mockNative.setNotificationChannelAsync.mock.calls;
  expect(channel).toEqual({ name: 'Reminders', importance: AndroidImportance.HIGH });
  expect(mockNative.scheduleNotificationAsync).toHaveBeenCalledWith(
    'a',
    { title: 'Zoë', body: 'Call', sound: true, data: { open } },
    { type: 'date', timestamp: at, channelId },
  );
});

test('an alert shows and sounds while the app is open', async () => {
  await mockListeners.onHandleNotification({ id: 'a', ...responseWith({}) });
  expect(mockNative.handleNotificationAsync).toHaveBeenCalledWith(
    'a',
    expect.objectContaining({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    }),
  );
});

test('alerts are listed and cancelled by id, and clearing also empties the tray', async () => {
  mockNative.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'a', content: {} },
  ]);
  expect(await alerts.scheduledIds()).toEqual(['a']);
  await alerts.cancel('a');
  expect(mockNative.cancelScheduledNotificationAsync).toHaveBeenCalledWith('a');
  await alerts.clear();
  expect(mockNative.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(mockNative.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('permission is judged by its status, since Android may say granted with alerts switched off', async () => {
  mockNative.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: true,
    canAskAgain: true,
  });
  mockNative.requestPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  expect(await alerts.readPermission()).toEqual({ granted: false, canAsk: true });
  expect(await alerts.askPermission()).toEqual({ granted: true, canAsk: true });
});

test('check 4: the tap that launched the app is reported once, and so is each later one', () => {
  const listener = jest.fn();
  mockNative.getLastNotificationResponse.mockReturnValue(responseWith({ data: { open } }));
  alerts.onTap(listener)();
  const stop = alerts.onTap(listener);
  expect(listener.mock.calls).toEqual([[open]]);

  // Android hands the data over as text.
  mockListeners.onDidReceiveNotificationResponse(
    responseWith({ dataString: JSON.stringify({ open }) }),
  );
  expect(listener.mock.calls).toEqual([[open], [open]]);
  stop();
  expect(mockListeners.onDidReceiveNotificationResponse).toBeUndefined();
});

test.each([
  ['android', 31, true],
  ['android', 30, false],
  ['ios', '32.0', false],
])('on %s %s, offering the exact-alarm page is %s', (os, version, isOffered) => {
  runAs(os, version);
  expect(alerts.hasExactAlarmSetting()).toBe(isOffered);
});

test("the exact-alarm page is Android's own", async () => {
  await alerts.openExactAlarmSetting();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
