import { DENIED_KEY, SCHEDULED_KEY } from '@punchline/dev/browser/alertKeys.js';
import { accessibilityFaults } from './support/accessibility.js';
import { button, fillIn, openTab, pickDate, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const NOON = '2027-03-01T12:00:00.000Z';
const NEXT_MORNING = '2027-03-02T09:00:00.000Z';

const expectAlertsAt = (page, instants) =>
  expect
    .poll(async () => {
      const alerts = JSON.parse(
        await page.evaluate((key) => localStorage.getItem(key), SCHEDULED_KEY),
      );
      return Object.values(alerts ?? {}).map(({ at }) => new Date(at).toISOString());
    })
    .toEqual(instants);

async function remind(person, name, dueAt = NOON) {
  const lead = await person.post('/leads', { name });
  return person.post('/reminders', { leadId: lead.id, dueAt });
}

test('check 4: a reminder set two minutes ahead rings on time, and its alert opens the lead', async ({
  openApp,
  company,
  setTime,
}) => {
  await company.employee.post('/leads', { name: 'Zoë Hart' });
  const page = await openApp(company.employee, { path: '/leads' });
  await text(page, 'Zoë Hart').click();
  await tap(page, 'Add a reminder');
  await fillIn(page.getByRole('dialog'), { Note: 'Send the quote' });
  await pickDate(page, 'Date and time', '2027-03-01T07:59');
  await tap(page, 'Save');
  await expect(text(page, 'Choose a time in the future.')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  await setTime('2027-03-01T08:30:00Z');
  await pickDate(page, 'Date and time', '2027-03-01T08:32');
  await tap(page, 'Save');
  await expectAlertsAt(page, ['2027-03-01T08:32:00.000Z']);
  await tap(page, 'Back');
  await openTab(page, 'Home');
  await expect(text(page, '1 due today')).toBeVisible();
  const alert = button(page, 'Follow up with Zoë Hart Send the quote');
  await expect(alert).toHaveCount(0);

  await setTime('2027-03-01T08:32:00Z');
  await alert.click();
  await tap(page, 'Mark done: Send the quote');
  await expect(text(page, 'Reminder done: Send the quote')).toBeVisible();
});

test('L7: an overdue reminder stays on Home until it is done or put off', async ({
  openApp,
  company,
  setTime,
}) => {
  await remind(company.employee, 'Zoë Hart');
  await setTime('2027-03-04T08:00:00Z');
  const page = await openApp(company.employee);
  await expect(text(page, '1 overdue')).toBeVisible();
  await tap(page, 'Mark done: Zoë Hart');
  await tap(page, 'Undo');

  await tap(page, 'Edit reminder: Zoë Hart');
  await page.getByRole('radio', { name: 'Tomorrow morning' }).click();
  await tap(page, 'Save');
  await expectAlertsAt(page, ['2027-03-05T09:00:00.000Z']);
  await expect(text(page, 'Nothing due today')).toBeVisible();

  await tap(page, 'See all reminders');
  await expect(text(page, 'Coming up (1)')).toBeVisible();
  await expect(page.getByRole('main')).toHaveCount(1);
  expect(await accessibilityFaults(page)).toEqual([]);
  await tap(page, 'Edit reminder: Zoë Hart');
  await tap(page, 'Delete reminder');
  await tap(page.getByRole('alertdialog'), 'Delete');
  await expect(text(page, 'No reminders')).toBeVisible();
  await expectAlertsAt(page, []);
});

test('L6, L7: an alert follows its lead to a new owner, and ends when the lead is deleted', async ({
  openApp,
  company: { admin, employee, outsider },
}) => {
  const { leadId } = await remind(employee, 'Zoë Hart');
  const [oldPhone, newPhone] = [await openApp(employee), await openApp(outsider)];
  await expectAlertsAt(oldPhone, [NOON]);

  await admin.patch(`/leads/${leadId}`, { ownerId: outsider.id });
  await expectAlertsAt(oldPhone, []);
  await expectAlertsAt(newPhone, [NOON]);
  await admin.delete(`/leads/${leadId}`);
  await expectAlertsAt(newPhone, []);
});

test('L7, C7: alerts outlast a start with no signal and no saved list, but not a 401', async ({
  openApp,
  company,
  server,
}) => {
  await remind(company.employee, 'Zoë Hart', NEXT_MORNING);
  const page = await openApp(company.employee, { path: '/reminders' });
  await expectAlertsAt(page, [NEXT_MORNING]);

  server.faults.add({ fail: 'request' });
  await page.addInitScript(() => localStorage.removeItem('punchline.cache'));
  await page.reload();
  await expect(text(page, 'This did not load')).toBeVisible();
  await expectAlertsAt(page, [NEXT_MORNING]);

  server.faults.clear();
  await company.admin.patch(`/users/${company.employee.id}`, { active: false });
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAlertsAt(page, []);
});

test('with alerts refused, Home still lists reminders, under a banner that leads to settings', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.employee);
  await page.evaluate((key) => localStorage.setItem(key, 'yes'), DENIED_KEY);
  await remind(company.employee, 'Zoë Hart');
  await expect(page.getByText(/^Alerts are off/)).toBeVisible();
  await expect(button(page, 'Mark done: Zoë Hart')).toBeVisible();
  await expectAlertsAt(page, []);

  await tap(page, 'Open settings');
  await expect(page.getByText(/^Alerts are off/)).toHaveCount(0);
  await expectAlertsAt(page, [NOON]);
});
