import { SCHEDULED_KEY } from '@punchline/dev/browser/alertKeys.js';
import { accessibilityFaults } from './support/accessibility.js';
import { button, openTab, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const eventsOf = async (person) => (await person.get('/clock-events')).items.reverse();

async function clockAndSync(page, label) {
  await tap(page, label);
  await expect(button(page, label)).toBeHidden();
  await expect(text(page, 'Pending sync')).toBeHidden();
}

/** A phone holds its own copy of the app, so only the app's files get past the cut line. */
async function relaunch(page, appUrl) {
  await page.route(`${appUrl}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.reload();
}

const isClockSaved = (page) =>
  page.evaluate(() => Object.values(localStorage).some((value) => value.includes('calendarDays')));

test('check 5: clocking in at 09:20 against 09:00 with 10 minutes of grace shows late', async ({
  openApp,
  company,
  setTime,
}) => {
  await setTime('2027-03-01T09:20:00Z');
  const page = await openApp(company.employee);
  await expect(button(page, 'Clock in')).toBeVisible();
  await expect(text(page, 'Absent')).toBeHidden();
  await button(page, 'Clock in').dblclick();
  await expect(text(page, 'Late')).toBeVisible();
  await expect(text(page, 'Pending sync')).toBeHidden();
  await expect(button(page, 'Clock out')).toBeVisible();
  expect(await eventsOf(company.employee)).toMatchObject([{ type: 'in', lat: null }]);

  await setTime('2027-03-01T11:35:00Z');
  await expect(page.getByRole('timer')).toContainText(/2:1\d:\d\d/);
  expect(await accessibilityFaults(page)).toEqual([]);
  await tap(page, /Today’s sessions/);
  await expect(text(page, 'No location')).toBeVisible();
});

test('check 6: a clock-in with no network is pending, then syncs once and shows as present', async ({
  openApp,
  company: { employee, supervisor },
  setTime,
}) => {
  await setTime('2027-03-01T08:50:00Z');
  const phone = await openApp(employee);
  await expect(button(phone, 'Clock in')).toBeVisible();
  await phone.context().setOffline(true);
  await tap(phone, 'Clock in');
  await expect(text(phone, 'Pending sync')).toBeVisible();
  await expect(button(phone, 'Clock out')).toBeVisible();

  await setTime('2027-03-01T10:30:00Z');
  const office = await openApp(supervisor);
  await openTab(office, 'Reports');
  const row = button(office, /Eve Evans/);
  await expect(row).toContainText('Absent');
  await phone.context().setOffline(false);
  await expect(text(phone, 'Pending sync')).toBeHidden();
  await expect(row).toContainText('Present');
  expect(await eventsOf(employee)).toMatchObject([{ type: 'in', source: 'queued' }]);

  await office.goto(`/day/2027-03-01?userId=${employee.id}`);
  await expect(text(office, /^Queued · arrived Today, 10:3/)).toBeVisible();
});

test('C7: with no network the app opens in the right state, on a later day too', async ({
  openApp,
  appUrl,
  company: { employee },
  setTime,
}) => {
  const phone = await openApp(employee);
  await expect.poll(() => isClockSaved(phone)).toBe(true);
  await phone.context().setOffline(true);
  await setTime('2027-03-03T09:30:00Z');
  await relaunch(phone, appUrl);
  await expect(text(phone, 'Wednesday, March 3')).toBeVisible();
  await tap(phone, 'Clock in');
  await expect(text(phone, 'Late')).toBeVisible();

  await setTime('2027-03-03T17:00:00Z');
  await relaunch(phone, appUrl);
  await tap(phone, 'Clock out');
  await expect(button(phone, 'Clock in')).toBeVisible();

  await phone.unrouteAll();
  await phone.context().setOffline(false);
  await phone.reload();
  await expect(text(phone, 'Late')).toBeVisible();
  await expect(text(phone, 'Pending sync')).toBeHidden();
  expect(await eventsOf(employee)).toMatchObject([
    { type: 'in', date: '2027-03-03', review: null },
    { type: 'out', date: '2027-03-03', review: null },
  ]);
});

test('C7: someone whose signal goes before the clock first loads can still clock in', async ({
  openApp,
  company: { employee },
  server,
}) => {
  server.faults.add({ path: '/clock', fail: 'request' });
  const phone = await openApp(employee);
  await tap(phone, 'Clock in');
  await expect(text(phone, 'Pending sync')).toBeVisible();
  await expect(button(phone, 'Clock in')).toBeHidden();
  expect(await accessibilityFaults(phone)).toEqual([]);

  await phone.context().setOffline(true);
  server.faults.clear();
  await phone.context().setOffline(false);
  await expect(text(phone, 'Present')).toBeVisible();
  await expect(text(phone, 'Pending sync')).toBeHidden();
  expect(await eventsOf(employee)).toMatchObject([{ type: 'in', source: 'queued' }]);
});

test('C5: after midnight the clock asks whether this is yesterday’s end or today’s start', async ({
  openApp,
  company: { employee },
  setTime,
}) => {
  await setTime('2027-03-01T18:00:00Z');
  const page = await openApp(employee);
  await clockAndSync(page, 'Clock in');
  await setTime('2027-03-02T01:00:00Z');
  await expect(button(page, 'Start today')).toBeVisible();
  await tap(page, 'Finish yesterday');
  await tap(page, /A clock time is under review/);
  await expect(text(page, 'After the day ended')).toBeVisible();
  await expect(text(page, 'Clock-out to confirm')).toBeVisible();
});

test('C6: a second phone that had not heard of the clock-in says so', async ({
  openApp,
  company: { employee },
  setTime,
}) => {
  const page = await openApp(employee);
  await expect(button(page, 'Clock in')).toBeVisible();
  await page.route('**/clock', (route) => route.abort());
  await employee.post('/clock-events', { type: 'in', source: 'online', clientId: 'first phone' });
  await setTime('2027-03-01T08:30:00Z');
  await tap(page, 'Clock in');
  await expect(text(page, 'You are already clocked in.')).toBeVisible();
  await expect(text(page, 'Pending sync')).toBeHidden();
  expect(await eventsOf(employee)).toHaveLength(1);
});

test('a device alert nudges someone who is still clocked in after their shift', async ({
  openApp,
  company: { admin, employee },
  setTime,
}) => {
  const office = { name: 'Office', workdays: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' };
  const scheduleId = (await admin.post('/schedules', office)).id;
  await admin.patch(`/users/${employee.id}`, { scheduleId });
  const page = await openApp(employee);
  const alertsSet = () => page.evaluate((key) => localStorage.getItem(key) ?? '', SCHEDULED_KEY);
  await clockAndSync(page, 'Clock in');
  await expect.poll(alertsSet).toContain('Still clocked in');
  await setTime('2027-03-01T12:00:00Z');
  await clockAndSync(page, 'Clock out');
  await expect.poll(alertsSet).not.toContain('Still clocked in');

  await setTime('2027-03-01T13:00:00Z');
  await clockAndSync(page, 'Clock in');
  await expect.poll(alertsSet).toContain('Still clocked in');
  await setTime('2027-03-01T17:15:00Z');
  await expect(page.getByText('Clock out if you have finished.')).toBeVisible();
});
