import { workAt } from '@punchline/dev/testing/timesheets.js';
import { accessibilityFaults } from './support/accessibility.js';
import {
  button,
  choose,
  field,
  fillIn,
  openFromMore,
  pickDate,
  tap,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const marchOf = async (person) => (await person.get('/attendance?month=2027-03')).days;

async function search(page, label, words) {
  await button(page, new RegExp(`^${label}: `)).click();
  await fillIn(page, { Search: words });
  await page.getByRole('radio', { name: words }).click();
}

test('A7: an Admin changes the settings, and a failed save keeps what was typed', async ({
  openApp,
  company,
  server,
}) => {
  const page = await openApp(company.admin);
  await openFromMore(page, 'Business settings');
  await fillIn(page, {
    'Business name': 'Chai Point',
    'Annual leave (days)': '22,5',
    'Grace (minutes)': '999',
  });
  await search(page, 'Time zone', 'Kolkata');
  await search(page, 'Currency', 'Indian Rupee');
  await field(page, 'Supervisors approve corrections').click();
  await tap(page, 'Save');
  await expect(text(page, 'Enter 240 or less.')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  await fillIn(page, { 'Grace (minutes)': '5' });
  await company.admin.patch('/organisation', { workStart: '08:00' });
  server.faults.add({ method: 'PATCH', fail: 'request' });
  await tap(page, 'Save');
  await expect(button(page, 'Retry')).toBeVisible();
  server.faults.clear();
  await tap(page, 'Retry');
  await expect(text(page, 'Chai Point').first()).toBeVisible();
  expect(await company.admin.get('/organisation')).toMatchObject({
    timeZone: 'Asia/Kolkata',
    currency: 'INR',
    annualLeaveDays: 22.5,
    lateGraceMin: 5,
    workStart: '08:00',
    supervisorsApproveCorrections: true,
  });
});

test('C11: overtime is backdated only after its figures have been shown', async ({
  openApp,
  company,
  server,
}) => {
  const { admin, employee } = company;
  await workAt(server.clock, employee, '2027-03-01T09:00Z', '2027-03-01T19:00:05Z');
  server.clock.set('2027-03-03T12:00Z');
  const page = await openApp(admin);
  await openFromMore(page, 'Overtime');
  await field(page, 'Daily overtime').click();
  await fillIn(page, { 'After (hours a day)': '7.5' });
  await pickDate(page, 'Applies from', '2027-03-01');
  await tap(page, 'Save');

  const preview = page.getByRole('dialog', { name: 'What would change' });
  await expect(preview).toContainText(/Eve Evans.*Overtime hours.*0 → 2\.5/);
  expect(await accessibilityFaults(page)).toEqual([]);
  expect((await admin.get('/organisation')).dailyOvertimeHours).toBeNull();
  await tap(preview, 'Apply from Mar 1, 2027');
  await expect(text(page, 'Settings saved')).toBeVisible();
  expect((await admin.get('/organisation')).dailyOvertimeHours).toBe(7.5);
});

test('a night schedule is made, given to a guard from last night, edited and deleted', async ({
  openApp,
  company,
  server,
}) => {
  const { admin, employee } = company;
  await workAt(server.clock, employee, '2027-03-01T22:00Z', '2027-03-02T06:00Z');
  const page = await openApp(admin);
  await openFromMore(page, 'Schedules');
  await tap(page, 'Add one for some people');
  await fillIn(page, { Name: 'Nights' });
  await pickDate(page, 'Starts', '22:00');
  await pickDate(page, 'Ends', '22:00');
  await tap(page, 'Save');
  await expect(text(page, 'The end must differ from the start.')).toBeVisible();
  await pickDate(page, 'Ends', '06:00');
  await tap(page, 'Save');
  await expect(text(page, /^2:00\sPM$/)).toBeVisible();

  await tap(page, 'Assign to…');
  await page.getByRole('radio', { name: 'Eve Evans' }).click();
  await pickDate(page, 'Applies from', '2027-03-01');
  await tap(page, 'Save');
  await expect(text(page, '0 → 8')).toBeVisible();
  await tap(page, 'Apply from Mar 1, 2027');
  await expect(button(page, /^Eve Evans/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await accessibilityFaults(page)).toEqual([]);

  await tap(page, 'Edit schedule');
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await field(page, 'Unpaid break').click();
  await tap(page, 'Save');
  await expect(text(page, 'Sun – Fri')).toBeVisible();
  await expect(text(page, '30 min after 6 h')).toBeVisible();

  await tap(page, 'Delete schedule');
  await tap(page, 'Delete');
  await expect(text(page, 'No schedules yet')).toBeVisible();
  expect((await marchOf(employee))[0]).toMatchObject({ status: 'present', hours: 8 });
});

test('a business adds Saturday to its week in three taps, and keeps its start time', async ({
  openApp,
  company: { admin, employee },
}) => {
  await admin.patch('/organisation', { workStart: '07:30' });
  const page = await openApp(admin, { path: '/schedules' });
  await expect(text(page, /from 7:30/)).toBeVisible();
  await tap(page, 'Change for everyone');
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await tap(page, 'Save');
  await expect(button(page, /^Usual week/)).toBeVisible();
  expect(await admin.get(`/schedule-assignment?userId=${employee.id}`)).toMatchObject({
    source: 'organisation',
    schedule: { workdays: [1, 2, 3, 4, 5, 6], start: '07:30', end: '15:30' },
  });
});

test('the whole organisation moves to a schedule from a later day', async ({
  openApp,
  company,
}) => {
  await company.admin.post('/schedules', {
    name: 'Shop',
    workdays: [2, 3, 4, 5, 6],
    start: '10:00',
    end: '18:00',
  });
  const page = await openApp(company.admin, { path: '/schedules' });
  await tap(page, 'Change schedule');
  await choose(page, 'Schedule', 'Shop');
  await pickDate(page, 'Applies from', '2027-03-08');
  await tap(page, 'Save');
  await expect(text(page, 'From Mar 8, 2027')).toBeVisible();
  await expect(text(page, 'Usual hours')).toBeVisible();
});

test("holidays are picked from the country's list, added by hand and deleted", async ({
  openApp,
  company,
}) => {
  await company.admin.patch('/organisation', { country: 'GB' });
  const page = await openApp(company.admin);
  await openFromMore(page, 'Holidays');
  await tap(page, 'Pick public holidays');
  await choose(page, 'Region', 'Scotland');
  await page.getByRole('checkbox', { name: 'Summer bank holiday' }).uncheck();
  await expect(text(page, /CC BY-SA/)).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await tap(page, /^Add \d+ holidays$/);
  await expect(button(page, /^Good Friday/)).toBeVisible();
  await expect(button(page, /^Summer bank holiday/)).toBeHidden();

  await tap(page, 'New holiday');
  await fillIn(page, { Name: 'Stocktaking' });
  await pickDate(page, 'Date', '2027-03-26');
  await tap(page, 'Save');
  await expect(text(page, 'That day is already a holiday: Good Friday.')).toBeVisible();
  await pickDate(page, 'Date', '2027-03-25');
  await tap(page, 'Save');
  await expect(button(page, /^Stocktaking/)).toBeVisible();

  await tap(page, /^Good Friday/);
  await tap(page, 'Delete holiday');
  await tap(page, 'Delete');
  await expect(button(page, /^Good Friday/)).toBeHidden();
  expect((await marchOf(company.employee)).slice(24, 26)).toMatchObject([
    { status: 'holiday' },
    { status: null },
  ]);
});
