import { askForLeave, grantLeave } from '@punchline/dev/testing/leave.js';
import { accessibilityFaults } from './support/accessibility.js';
import { choose, openTab, pickDate, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { leadsOf } from './support/leads.js';

const choice = (page, name) => page.getByRole('radio', { name });

async function openApprovals(openApp, reviewer) {
  const page = await openApp(reviewer);
  await tap(page, /1 leave request/);
  await expect(text(page, 'Zoë Hart')).toBeVisible();
  return page;
}

test.beforeEach(async ({ company: { employee } }) => {
  const { id: leadId } = await employee.post('/leads', { name: 'Zoë Hart' });
  await employee.post('/reminders', {
    leadId,
    dueAt: '2027-03-09T10:00:00Z',
    note: 'Send samples',
  });
});

test('follow-ups due during leave move to the day of return once it is approved', async ({
  openApp,
  company: { employee, supervisor },
}) => {
  const page = await openApp(employee);
  await openTab(page, 'Attendance');
  await tap(page, 'Request leave');
  await pickDate(page, 'Start date', '2027-03-08');
  await pickDate(page, 'End date', '2027-03-12');
  await expect(text(page, '1 follow-up is due during this leave')).toBeVisible();
  await choice(page, 'Move to day of return').click();
  await expect(text(page, 'They move to Monday, March 15, at the same times.')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await tap(page, 'Send request');
  await expect(text(page, 'Once approved, follow-ups move to the day of return.')).toBeVisible();

  const reviewer = await openApprovals(openApp, supervisor);
  await expect(choice(reviewer, 'Move to day of return')).toBeChecked();
  await tap(reviewer, 'Approve');
  await expect(text(page, 'Follow-ups were moved to the day of return.')).toBeVisible();
  expect((await employee.get('/reminders')).items[0].dueAt).toBe('2027-03-15T10:00:00.000Z');
});

test('a reviewer hands the leads to a colleague who will be at work', async ({
  openApp,
  company: { employee, supervisor, hire, team },
}) => {
  await grantLeave(supervisor, await hire('Cal Cole', { teamId: team.id }), '2027-03-09');
  await askForLeave(employee, '2027-03-08', '2027-03-12');
  const page = await openApprovals(openApp, supervisor);
  await choice(page, 'Hand to a colleague').click();
  await tap(page, 'Approve');
  await expect(text(page, 'Fill this in.')).toBeVisible();

  await choose(page, 'Colleague', 'Cal Cole');
  await tap(page, 'Approve');
  await expect(text(page, /Cal Cole is on leave too on Mar 9/)).toBeVisible();

  await choose(page, 'Colleague', 'Sam Super');
  await tap(page, 'Approve');
  await expect(text(page, 'Nothing to review')).toBeVisible();
  expect((await leadsOf(supervisor))[0].ownerId).toBe(supervisor.id);
});
