import { fillIn, openTab, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('check 2: an invalid email blocks saving, and the corrected lead appears as New', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.admin, { path: '/leads' });
  await tap(page, 'Add a lead');
  await fillIn(page, { Name: 'Zoë Hart', Email: 'zoe@example' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter a valid email');
  expect((await company.admin.get('/leads')).items).toEqual([]);

  await fillIn(page, { Email: 'zoe@example.com' });
  await tap(page, 'Save');
  await expect(text(page, 'Zoë Hart')).toBeVisible();
  await expect(text(page, 'New')).toBeVisible();
});

test('check 9: an Employee sees only their own leads, and no Reports tab', async ({
  openApp,
  company,
}) => {
  await company.employee.post('/leads', { name: 'My own lead' });
  await company.supervisor.post('/leads', { name: "A colleague's lead" });
  const page = await openApp(company.employee);
  await openTab(page, 'Leads');
  await expect(text(page, 'My own lead')).toBeVisible();
  await expect(text(page, "A colleague's lead")).toHaveCount(0);
  await expect(page.getByRole('navigation').getByRole('tab')).toContainText([
    'Home',
    'Leads',
    'Attendance',
    'More',
  ]);
  await expect(page.getByRole('tab', { name: 'Reports' })).toHaveCount(0);
});
