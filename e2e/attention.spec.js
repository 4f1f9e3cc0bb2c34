import { importFile } from '@punchline/dev/testing/imports.js';
import { accessibilityFaults } from './support/accessibility.js';
import { button, fillIn, openFromMore, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { leadRow, leadRows, leadsOf } from './support/leads.js';

const reason = (page, name) => page.getByRole('radio', { name });

test("Home counts what is slipping, and a leaver's leads are reassigned together", async ({
  openApp,
  company: { admin, employee, outsider },
}) => {
  for (const name of ['Ana Ruiz', 'Bo Lind']) await outsider.post('/leads', { name });
  await admin.post('/leads', { name: 'Cy Moss' });
  await importFile(admin, 'Name,Email\nDee Ford,dee@example.com');
  const page = await openApp(admin);
  await button(page, /3 leads need attention/).click();
  await expect(leadRows(page)).toHaveCount(3);
  await expect(leadRow(page, 'Cy Moss')).toContainText('Never contacted');
  expect(await accessibilityFaults(page)).toEqual([]);

  await reason(page, 'Imported, not started (1)').click();
  await expect(leadRows(page)).toHaveText([/Dee Ford/]);

  await admin.patch(`/users/${outsider.id}`, { active: false });
  await reason(page, 'Owner has left (2)').click();
  await expect(leadRows(page)).toHaveCount(2);
  await tap(page, 'Select');
  for (const name of ['Ana Ruiz', 'Bo Lind']) await leadRow(page, name).click();
  await tap(page, 'Reassign');
  await page.getByRole('radio', { name: 'Eve Evans' }).click();
  await expect(text(page, 'None of these left')).toBeVisible();
  await expect(reason(page, 'Owner has left (0)')).toBeChecked();
  expect(await leadsOf(employee)).toHaveLength(2);
});

test('an Admin sets how soon a lead has gone quiet', async ({
  openApp,
  setTime,
  company: { admin },
}) => {
  const { id: leadId } = await admin.post('/leads', { name: 'Zoë Hart' });
  await admin.post(`/leads/${leadId}/calls`, { outcome: 'answered' });
  await admin.post('/reminders', { leadId, dueAt: '2027-04-01T10:00:00Z' });
  await setTime('2027-03-09T10:00:00Z');
  const page = await openApp(admin);
  await openFromMore(page, 'Needs attention');
  await expect(text(page, 'Nothing is slipping')).toBeVisible();

  await tap(page, 'When a lead is quiet');
  await fillIn(page, { 'Days with no activity': '7' });
  await tap(page, 'Save');
  await expect(leadRow(page, 'Zoë Hart')).toContainText('Gone quiet');
});
