import { readFile } from 'node:fs/promises';
import { statusIdsOf } from '@punchline/dev/testing/statuses.js';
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

const group = (page, name) => page.getByRole('group', { name, exact: true });

test('L4: the lead report follows changes live, filters, and opens the leads behind a figure', async ({
  openApp,
  company: { admin, employee, outsider },
  setTime,
}) => {
  const { Won, Lost } = await statusIdsOf(admin);
  const sale = await employee.post('/leads', { name: 'Zoë Hart', value: 900 });
  await employee.post('/leads', { name: 'Old Enquiry', value: 0.1 });
  await setTime('2027-04-05T08:00:00Z');
  await outsider.post('/leads', { name: 'Fresh Enquiry', value: 0.2 });
  const page = await openApp(admin, { path: '/reports' });
  await page.getByRole('main').getByRole('tab', { name: 'Leads' }).click();
  const conversion = group(page, 'Conversion rate');
  await expect(conversion).toContainText('—');

  await employee.patch(`/leads/${sale.id}`, { statusId: Won });
  await outsider.post('/leads', { name: 'Ben Costa', statusId: Lost, lostReason: 'Price' });
  await expect(conversion).toContainText('50%');
  await expect(button(page, 'Total: $0.30')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  await choose(page, 'Period', 'This month');
  await expect(conversion).toContainText('50%Leads won or lost in this period');
  const behind = {
    'Total: $0.20': 'Fresh Enquiry',
    'Eve Evans · Leads won: 1': 'Zoë Hart',
    'Price: 1': 'Ben Costa',
  };
  for (const [figure, lead] of Object.entries(behind)) {
    await tap(page, figure);
    await expect(text(page, /Enquiry|Zoë Hart|Ben Costa/)).toHaveText([lead]);
    await tap(page, 'Back');
  }

  await choose(page, 'Owner', 'Eve Evans');
  await expect(conversion).toContainText('100%');
  await tap(page, /^Team scorecard/);
  await expect(group(page, 'Eve Evans')).toContainText('$900');
  await expect(button(page, 'Period: This month')).toBeVisible();
});

test('a report with nothing to count says why, and what to do', async ({ openApp, company }) => {
  const page = await openApp(company.admin, { path: '/reports?section=leads' });
  await expect(text(page, 'No leads yet')).toBeVisible();
  await expect(group(page, 'Pipeline value')).toHaveCount(0);
  await tap(page, 'Import a spreadsheet');
  await expect(button(page, 'Choose a file')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Add a lead');
  await expect(field(page, 'Name')).toBeFocused();
  await fillIn(page, { Name: 'Zoë Hart' });
  await tap(page, 'Save');
  await expect(button(page, 'New: 1')).toBeVisible();

  await choose(page, 'Period', 'Last month');
  await expect(text(page, 'No leads added, won or lost')).toBeVisible();
});

test("the scorecard shows a team's attendance beside its sales, and exports them", async ({
  openApp,
  company: { supervisor, employee },
  setTime,
}) => {
  const lead = await employee.post('/leads', { name: 'Zoë Hart', value: 900 });
  const { id } = await employee.post('/reminders', {
    leadId: lead.id,
    dueAt: '2027-03-01T09:30:00Z',
  });
  await setTime('2027-03-01T10:00:00Z');
  await employee.post('/clock-events', { type: 'in', source: 'online', clientId: 'in' });
  await employee.patch(`/reminders/${id}`, { done: true });
  await employee.patch(`/leads/${lead.id}`, { statusId: (await statusIdsOf(employee)).Won });

  const page = await openApp(supervisor);
  await openFromMore(page, 'Team scorecard');
  for (const score of [
    'Attendance: 100%',
    'Punctuality: 0%',
    'Value won: $900',
    'First contact: 2 h',
    'Follow-ups: 100%',
  ])
    await expect(group(page, 'Eve Evans').getByLabel(score)).toBeVisible();
  await expect(group(page, 'Otto Olsen')).toHaveCount(0);

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export as CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Eve Evans,,1,1,0,0,0,100,0,1,0,100,900,',
  );
  expect(await accessibilityFaults(page)).toEqual([]);

  await choose(page, 'Period', 'Choose dates');
  await pickDate(page, 'From', '2025-01-01');
  await expect(text(page, 'Choose a range of at most 366 days.')).toBeVisible();
});
