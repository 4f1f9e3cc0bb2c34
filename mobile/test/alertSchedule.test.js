import { createMemoryAlerts } from '@punchline/dev/testing/memoryAlerts.js';
import { MINUTE } from '@punchline/rules/time';
import { createAlertSchedule } from '../src/store/alertSchedule.js';

const NOW = Date.parse('2027-03-01T08:00:00Z');
const dueIn = (minutes, id = minutes) => ({ id, at: NOW + minutes * MINUTE });

function setUp(device = createMemoryAlerts()) {
  const onPermission = jest.fn();
  const minutes = () =>
    [...device.scheduled.values()].map(({ at }) => (at - NOW) / MINUTE).sort((a, b) => a - b);
  const schedule = createAlertSchedule({ device, channelName: () => 'Reminders', onPermission });
  return { device, onPermission, minutes, ...schedule };
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));

test('L7: a group holds its nearest 60 alerts, none in the past, and leaves other groups alone', async () => {
  const { replace, minutes } = setUp();
  const from = (first, length) => Array.from({ length }, (_, index) => first + index);
  await replace('shift', [dueIn(500)]);
  await replace(
    'reminders',
    from(30, 60).map((minute) => dueIn(minute)),
  );
  await replace(
    'reminders',
    from(-5, 100)
      .reverse()
      .map((minute) => dueIn(minute)),
  );
  expect(minutes()).toEqual([...from(1, 60), 500]);
});

test('L7: an alert set before a restart is moved or cancelled with its reminder', async () => {
  const before = setUp();
  await before.replace('reminders', [dueIn(1, 'moved'), dueIn(2, 'done')]);
  const { replace, minutes } = setUp(before.device);
  await replace('reminders', [dueIn(9, 'moved')]);
  expect(minutes()).toEqual([9]);
});

test('an alert that the phone is late in ringing is not lost on resume', async () => {
  const { replace, renew, minutes } = setUp();
  await replace('reminders', [dueIn(1)]);
  Date.now.mockReturnValue(NOW + 2 * MINUTE);
  await renew();
  expect(minutes()).toEqual([1]);
});

test('permission is asked once, when there is first an alert, and alerts are set once it is given', async () => {
  const { device, replace, renew, minutes, onPermission } = setUp();
  const ask = jest.spyOn(device, 'askPermission');
  device.permission = { granted: false, canAsk: true };
  await replace('reminders', []);
  expect(ask).not.toHaveBeenCalled();

  await replace('reminders', [dueIn(1)]);
  await renew();
  expect([ask.mock.calls.length, onPermission.mock.lastCall, minutes()]).toEqual([1, [false], []]);

  device.permission = { granted: true };
  await renew();
  expect([onPermission.mock.lastCall, minutes()]).toEqual([[true], [1]]);
});

test('C7: signing out also clears alerts that were still being set', async () => {
  const signedIn = setUp();
  const setting = signedIn.replace('reminders', [dueIn(1)]);
  await Promise.all([setting, setUp(signedIn.device).clear()]);
  expect(signedIn.minutes()).toEqual([]);
});
