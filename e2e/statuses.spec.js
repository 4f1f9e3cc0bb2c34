import { STATUS_COLORS } from '@punchline/rules/schemas/statuses';
import { accessibilityFaults } from './support/accessibility.js';
import { button, fillIn, openFromMore, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

async function deleteStatus(page, row) {
  await tap(page, row);
  await tap(page, 'Delete status');
}

test('check 10: deleting a status that has leads is blocked with their count, until they are moved', async ({
  openApp,
  company: { admin, employee },
}) => {
  for (const name of ['Zoë', 'Ben', 'Ana']) await employee.post('/leads', { name });
  const page = await openApp(admin);
  await openFromMore(page, 'Lead statuses');
  await deleteStatus(page, 'New Open · 3 leads');
  await expect(page.getByRole('dialog', { name: '“New” is in use' })).toContainText(
    '3 leads have this status',
  );
  expect((await admin.get('/statuses')).items).toHaveLength(4);

  await tap(page, 'Move leads and delete status');
  await deleteStatus(page, 'Contacted Open · 3 leads');
  await expect(page.getByRole('alert')).toContainText('New leads need an open status');
  expect((await admin.get('/statuses')).items).toHaveLength(3);
});

test('a status with no leads is deleted after a question', async ({ openApp, company }) => {
  const page = await openApp(company.admin, { path: '/statuses' });
  await deleteStatus(page, 'Contacted Open · 0 leads');
  await tap(page.getByRole('alertdialog', { name: 'Delete “Contacted”?' }), 'Delete');
  await expect(button(page, /· 0 leads$/)).toHaveText([/New/, /Won/, /Lost/]);
});

test('L8: an Admin adds and reorders statuses, and is warned before a kind closes leads', async ({
  openApp,
  company: { admin },
}) => {
  await admin.post('/leads', { name: 'Zoë' });
  const page = await openApp(admin, { path: '/statuses' });
  await tap(page, 'Add a status');
  await fillIn(page, { Name: 'won' });
  await page.getByRole('radio', { name: 'Teal' }).click();
  await tap(page, 'Save');
  await expect(text(page, 'Another status has this name.')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await fillIn(page, { Name: 'Quoted' });
  await tap(page, 'Save');
  await tap(page, 'Move Quoted up');

  await tap(page, 'New Open · 1 lead');
  await fillIn(page, { Name: 'Signed' });
  await page.getByRole('radio', { name: 'Won' }).click();
  await expect(page.getByText(/^From today, the 1 lead/)).toBeVisible();
  await tap(page, 'Save');
  await expect(button(page, 'Signed Won · 1 lead')).toBeVisible();
  expect((await admin.get('/statuses')).items[3]).toMatchObject({
    name: 'Quoted',
    color: STATUS_COLORS.teal,
  });
});
