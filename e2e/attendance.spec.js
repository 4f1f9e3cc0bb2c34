import { grantLeave } from '@punchline/dev/testing/leave.js';
import { csvRows, toRecords, workAt } from '@punchline/dev/testing/timesheets.js';
import { accessibilityFaults } from './support/accessibility.js';
import { button, fillIn, openTab, tap, text } from './support/actions.js';
import { tapForFile } from './support/downloads.js';
import { expect, test } from './support/fixtures.js';

const group = (page, name) => page.getByRole('group', { name, exact: true });

test('the calendar names each day’s status, keeps up live, and opens a day', async ({
  openApp,
  company,
  server,
}) => {
  const { admin, employee } = company;
  await admin.post('/holidays', { date: '2027-03-08', name: 'Founders’ Day' });
  await workAt(server.clock, employee, '2027-03-01T09:00Z', '2027-03-01T17:30Z');
  await workAt(server.clock, employee, '2027-03-02T09:20Z');
  server.clock.set('2027-03-04T02:00Z');
  const page = await openApp(employee, { path: '/attendance' });

  for (const day of [
    'Monday, March 1, Present',
    'Tuesday, March 2, Late, Missing clock-out',
    'Wednesday, March 3, Absent',
    'Today, Thursday, March 4',
    'Monday, March 8, Holiday, Founders’ Day',
  ]) {
    await expect(button(page, day)).toBeVisible();
  }
  await expect(group(page, 'Present: 2')).toBeVisible();
  await expect(text(page, '8.5 h')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  await grantLeave(admin, employee, '2027-03-05', '2027-03-05', { halfDay: true });
  await expect(button(page, 'Friday, March 5, Leave, Half day')).toBeVisible();

  await tap(page, 'Next');
  await expect(button(page, 'Friday, April 30')).toBeVisible();
  await tap(page, 'Previous');
  await tap(page, 'Tuesday, March 2, Late, Missing clock-out');
  await expect(page).toHaveURL(/2027-03-02/);

  await admin.post('/clock-corrections', {
    userId: employee.id,
    type: 'out',
    at: '2027-03-02T17:20:00Z',
    reason: 'Forgot',
  });
  await tap(page, 'Back');
  await expect(button(page, 'Tuesday, March 2, Late')).toBeVisible();
});

test('on the narrowest phone, each day of both calendars is 44 points square or more', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.supervisor, { viewport: { width: 320, height: 568 } });
  for (const path of ['/attendance', '/who-is-out']) {
    await page.goto(path);
    const { x, width, height } = await button(page, 'Sunday, March 14').boundingBox();
    expect(Math.min(width, height), path).toBeGreaterThanOrEqual(44);
    expect(x + width, path).toBeLessThanOrEqual(320);
  }
});

test('a day whose clock-in is still on the phone is pending in the calendar, not absent', async ({
  openApp,
  company,
  setTime,
}) => {
  await setTime('2027-03-01T09:30:00Z');
  const page = await openApp(company.employee, { path: '/attendance' });
  await expect(button(page, 'Today, Monday, March 1, Absent')).toBeVisible();
  await expect(group(page, 'Absent: 1')).toBeVisible();
  await page.context().setOffline(true);
  await tap(page, 'Clock in');
  await expect(button(page, 'Today, Monday, March 1, Pending sync')).toBeVisible();
  await expect(group(page, 'Absent: 0')).toBeVisible();

  await setTime('2027-03-01T11:45:00Z');
  await page.context().setOffline(false);
  await tap(page, 'Today, Monday, March 1, Late');
  await expect(page.getByRole('main')).toContainText(/Worked so far2\sh 1[45]\smin/);
});

test('a Supervisor goes from Home to who is late, a month, its CSV and one calendar', async ({
  openApp,
  company,
  server,
}) => {
  const { supervisor, employee } = company;
  const page = await openApp(supervisor);
  await expect(button(page, 'In now: 0')).toBeVisible();
  await workAt(server.clock, employee, '2027-03-01T09:20Z');
  await tap(page, 'Late: 1');

  await expect(group(page, 'Eve Evans')).toContainText(/In since 9:20.*Late/);
  await expect(group(page, 'Sam Super')).toBeHidden();
  const lateFile = await tapForFile(page, 'Export as CSV');
  expect(lateFile.name).toBe('attendance-2027-03-01.csv');
  expect(toRecords(csvRows(lateFile.bytes))).toMatchObject([{ Name: 'Eve Evans', Status: 'Late' }]);
  await tap(page, 'Show everyone');
  await expect(group(page, 'Sam Super')).toContainText('Absent');
  expect(await accessibilityFaults(page)).toEqual([]);

  await page.getByRole('radio', { name: 'Month' }).click();
  await workAt(server.clock, employee, '2027-03-02T09:00Z', '2027-03-02T16:45Z');
  await expect(group(page, 'Eve Evans')).toContainText(/1 unresolved day.*7\.75\sh/);
  expect(toRecords(csvRows((await tapForFile(page, 'Export as CSV')).bytes))).toMatchObject([
    { Name: 'Eve Evans', Present: 2, Late: 1, Hours: 7.75, 'Unresolved days': 1 },
    { Name: 'Sam Super', Absent: 2 },
  ]);
  expect(await accessibilityFaults(page)).toEqual([]);

  await group(page, 'Eve Evans').click();
  await expect(page.getByRole('heading', { name: 'Eve Evans' })).toBeVisible();
  await expect(button(page, 'Monday, March 1, Late, Missing clock-out')).toBeVisible();

  await tap(page, 'Back');
  await openTab(page, 'Home');
  await tap(page, 'See who');
  await expect(page.getByRole('radio', { name: 'Day' })).toBeChecked();
});

test('a row of an earlier day opens the person’s calendar at that day’s month', async ({
  openApp,
  company,
  setTime,
}) => {
  await setTime('2027-04-01T12:00:00Z');
  const page = await openApp(company.supervisor, { path: '/reports' });
  await group(page, 'Eve Evans').click();
  await expect(button(page, 'Today, Thursday, April 1, Absent')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Previous');
  await group(page, 'Eve Evans').click();
  await expect(button(page, 'Wednesday, March 31, Absent')).toBeVisible();
});

test('a tile’s filter lasts through a person’s calendar, and ends with the tab', async ({
  openApp,
  company,
  server,
}) => {
  await workAt(server.clock, company.employee, '2027-03-01T09:20Z');
  const page = await openApp(company.supervisor);
  await tap(page, 'Late: 1');
  await group(page, 'Eve Evans').click();
  await tap(page, 'Back');
  await expect(button(page, 'Show everyone')).toBeVisible();
  await openTab(page, 'Home');
  await openTab(page, 'Reports');
  await expect(group(page, 'Sam Super')).toBeVisible();
});

test('with no signal, yesterday’s counts are not shown as today’s', async ({
  openApp,
  company,
  server,
  setTime,
}) => {
  await workAt(server.clock, company.employee, '2027-03-01T09:00Z');
  const page = await openApp(company.supervisor);
  await expect(button(page, 'In now: 1')).toBeVisible();
  await page.context().setOffline(true);
  await setTime('2027-03-02T08:30:00Z');
  await page.clock.fastForward('01:00');
  await expect(text(page, 'Tuesday, March 2')).toBeVisible();
  await expect(button(page, /^In now/)).toBeHidden();
});

test('an Admin narrows the table and its CSV by name and by team', async ({
  openApp,
  company: { admin, hire, team },
}) => {
  await hire('Óscar Núñez', { teamId: team.id });
  await hire('Nuno Reis');
  for (let number = 1; number <= 14; number += 1) await hire(`Fitter${number} Smith`);
  const page = await openApp(admin, { path: '/reports' });
  async function chooseTeam(name) {
    await tap(page, 'Choose a team');
    await page.getByRole('radio', { name }).click();
  }

  await fillIn(page, { 'Search people': ' NUN' });
  await expect(group(page, 'Ada Admin')).toBeHidden();
  await expect(group(page, 'Nuno Reis')).toBeVisible();
  await chooseTeam('Sales');
  await expect(text(page, /^Sales · /)).toBeVisible();
  await expect(group(page, 'Óscar Núñez')).toBeVisible();
  await expect(group(page, 'Nuno Reis')).toBeHidden();
  const { bytes } = await tapForFile(page, 'Export as CSV');
  expect(toRecords(csvRows(bytes))).toMatchObject([{ Name: 'Óscar Núñez' }]);

  await chooseTeam('Everyone');
  await expect(group(page, 'Nuno Reis')).toBeVisible();
});
