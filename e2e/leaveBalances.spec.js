import { askForLeave, grantLeave } from '@punchline/dev/testing/leave.js';
import { accessibilityFaults } from './support/accessibility.js';
import { button, fillIn, openFromMore, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const daysLeft = (page, days) =>
  page.getByRole('group', { name: `Days left: ${days}`, exact: true });

test('an allowance and an adjustment add up for the person, and reach the audit log', async ({
  openApp,
  company: { admin, employee },
}) => {
  await grantLeave(admin, employee, '2027-03-08', '2027-03-09');
  const phone = await openApp(employee, { path: '/leave' });
  await tap(phone, 'How it adds up');
  await expect(daysLeft(phone, 18)).toBeVisible();

  const office = await openApp(admin, { path: `/leave-balance?userId=${employee.id}` });
  await tap(office, 'Change allowance');
  await fillIn(office, { 'Days a year': '25' });
  await tap(office, 'Save');
  await tap(office, 'Adjust balance');
  await office.getByRole('radio', { name: 'Take days away' }).click();
  await fillIn(office, { Days: '4,5', Reason: 'Taken in January' });
  await tap(office, 'Save');

  await expect(daysLeft(phone, 18.5)).toBeVisible();
  await expect(phone.getByRole('main')).toContainText(
    /Set for this person25Taken in JanuaryAda Admin.*−4\.5Approved annual leave−2/,
  );
  await expect(button(phone, 'Adjust balance')).toBeHidden();
  expect(await accessibilityFaults(phone)).toEqual([]);

  await tap(office, 'Back');
  await openFromMore(office, 'Audit log');
  await expect(
    text(office, 'Adjusted the 2027 leave balance of Eve Evans from 23 to 18.5'),
  ).toBeVisible();
});

test('a notice about next year’s balance opens that year', async ({
  openApp,
  company: { admin, employee },
}) => {
  await admin.post('/leave-allowances', { userId: employee.id, fromYear: 2028, days: 26 });
  const page = await openApp(employee, { path: '/notifications' });
  await text(page, /changed your leave days a year/).click();
  await expect(text(page, '2028')).toBeVisible();
  await expect(daysLeft(page, 26)).toBeVisible();
});

test('the leave policy gives a joiner their share, and carries days over', async ({
  openApp,
  setTime,
  company: { admin, hire },
}) => {
  await setTime('2027-04-01T08:00:00Z');
  const phone = await openApp(await hire('Nia New'), { path: '/leave-balance' });
  await expect(daysLeft(phone, 20)).toBeVisible();

  const office = await openApp(admin);
  await openFromMore(office, 'Leave policy');
  await fillIn(office, { 'Most days to carry over': '5' });
  await office.getByRole('switch', { name: 'First year in proportion' }).click();
  expect(await accessibilityFaults(office)).toEqual([]);
  await tap(office, 'Save');

  await expect(daysLeft(phone, 15)).toBeVisible();
  await tap(phone, 'Next');
  await expect(text(phone, 'Carried over from 2027')).toBeVisible();
  await expect(daysLeft(phone, 25)).toBeVisible();
});

test('the approval card and the leave calendar show who is out', async ({
  openApp,
  company: { admin, employee, hire },
}) => {
  const fitting = await admin.post('/teams', { name: 'Fitting' });
  await grantLeave(
    admin,
    await hire('Finn Fox', { teamId: fitting.id }),
    '2027-03-08',
    '2027-03-11',
  );
  await askForLeave(employee, '2027-03-10', '2027-03-12');

  const page = await openApp(admin, { path: '/leave?tab=team' });
  await expect(page.getByRole('group', { name: 'Eve Evans' })).toContainText(
    'Finn Fox, Mar 10 – Mar 11',
  );

  await tap(page, 'Who is out');
  const people = button(page, /Annual leave/);
  await expect(button(page, 'Wednesday, March 10, 1 out, 1 pending')).toBeVisible();
  await expect(people).toHaveCount(2);
  expect(await accessibilityFaults(page)).toEqual([]);

  await tap(page, /March 12/);
  await expect(people).toHaveText([/Eve Evans/]);
  await tap(page, 'Whole month');
  await tap(page, 'Choose a team');
  await page.getByRole('radio', { name: 'Fitting' }).click();
  await expect(people).toHaveText([/Finn Fox/]);
  await people.click();
  await expect(text(page, 'Approved by Ada Admin')).toBeVisible();
});
