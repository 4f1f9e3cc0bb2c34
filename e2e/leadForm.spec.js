import { button, field, fillIn, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { leadRows, leadsOf, openLead } from './support/leads.js';

test('check 2: an invalid email blocks saving, and the corrected lead appears as New', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.admin, { path: '/leads' });
  await tap(page, 'Add a lead');
  await fillIn(page, { Name: 'Zoë Hart', Email: 'zoe@example' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter a valid email');
  expect(await leadsOf(company.admin)).toEqual([]);

  await fillIn(page, { Email: 'zoe@example.com', 'Estimated value': '1,250' });
  await tap(page, 'Save');
  await expect(leadRows(page)).toHaveText([/Zoë Hart.*New/]);
  expect(await leadsOf(company.admin)).toMatchObject([{ value: 1250 }]);
});

test('a draft survives Back, a restart and a lost answer, and becomes one lead', async ({
  openApp,
  server,
  company,
}) => {
  const page = await openApp(company.employee, { path: '/leads' });
  await tap(page, 'New lead');
  await fillIn(page, { Name: 'Zoë Hart' });
  await tap(page, 'Back');
  await tap(page, 'New lead');
  await expect(field(page, 'Name')).toHaveValue('Zoë Hart');

  server.faults.add({ method: 'POST', path: '/leads', fail: 'reply', times: 1 });
  await tap(page, 'Save');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Zoë Hart');
  await fillIn(page, { Company: 'Hart Dental' });
  await tap(page, 'Save');
  await expect(field(page, 'Name')).toHaveCount(0);
  expect(await leadsOf(company.employee)).toMatchObject([
    { name: 'Zoë Hart', company: 'Hart Dental' },
  ]);

  await page.goto('/lead-form');
  await expect(field(page, 'Name')).toHaveValue('');
  await fillIn(page, { Name: 'A slip' });
  await page.reload();
  await tap(page, 'Start again');
  await tap(page, 'Discard');
  await expect(field(page, 'Name')).toHaveValue('');
});

test('L3, L5: an edit sends only what changed, and money is read as it was typed', async ({
  openApp,
  company,
}) => {
  const { employee, supervisor } = company;
  const { id } = await employee.post('/leads', { name: 'Zoë Hart', company: 'Hart' });
  const page = await openApp(employee, { path: `/leads/${id}` });
  await tap(page, 'Edit lead');
  await fillIn(page, { 'Estimated value': '1.120' });
  await supervisor.patch(`/leads/${id}`, { company: 'Hart Dental' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('This can be read two ways');

  await fillIn(page, { 'Estimated value': '1,12' });
  await tap(page, 'Save');
  await expect(text(page, '$1.12')).toBeVisible();
  expect(await leadsOf(employee)).toMatchObject([{ company: 'Hart Dental', value: 1.12 }]);
});

test('the form warns of a duplicate, and two leads merge with both timelines', async ({
  openApp,
  company,
}) => {
  const { employee } = company;
  const { id } = await employee.post('/leads', { name: 'Zoe H', phone: '+1 202 555 0101' });
  await employee.post(`/leads/${id}/activities`, { text: 'Wants shutters' });
  const page = await openApp(employee, { path: '/leads' });
  await tap(page, 'New lead');
  await fillIn(page, { Name: 'Zoë Hart', Phone: '(202) 555-0101' });
  await expect(text(page, 'Another lead, Zoe H, has the same phone or email.')).toBeVisible();
  await tap(page, 'Save');
  await tap(page, 'Save anyway');

  await openLead(page, 'Zoë Hart');
  await tap(page, 'Review and merge');
  await tap(page.getByRole('dialog'), /Zoe H/);
  await tap(page, 'Merge');
  await expect(text(page, 'Wants shutters')).toBeVisible();
  await tap(page, 'Back');
  await expect(leadRows(page)).toHaveText([/Zoë Hart/]);
});

test('saving before a duplicate could be shown asks first', async ({
  openApp,
  server,
  company,
}) => {
  await company.employee.post('/leads', { name: 'Zoe H', email: 'zoe@example.com' });
  const page = await openApp(company.employee, { path: '/leads' });
  await tap(page, 'New lead');
  server.faults.add({ method: 'GET', path: '/leads/duplicates', status: 422, times: 1 });
  const checked = page.waitForResponse((response) => response.status() === 422);
  await fillIn(page, { Name: 'Zoë Hart', Email: 'ZOE@example.com' });
  await checked;
  await tap(page, 'Save');
  await tap(page, 'Save anyway');
  await expect(leadRows(page)).toHaveCount(2);
});

test('someone else typed over an old draft does not replace the lead it made', async ({
  openApp,
  server,
  company,
}) => {
  const page = await openApp(company.employee, { path: '/leads' });
  server.faults.add({ method: 'POST', path: '/leads', fail: 'reply', times: 1 });
  await tap(page, 'New lead');
  await fillIn(page, { Name: 'Zoë Hart' });
  await tap(page, 'Save');
  await tap(page, 'Dismiss');
  await tap(page, 'Back');
  await tap(page, 'New lead');
  await fillIn(page, { Name: 'Ben Costa' });
  await tap(page, 'Save');
  await expect(leadRows(page)).toHaveCount(2);
});
