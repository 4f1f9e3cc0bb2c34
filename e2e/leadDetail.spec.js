import { accessibilityFaults } from './support/accessibility.js';
import { button, choose, fillIn, openTab, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { openLead } from './support/leads.js';

test('check 3: a change to Won shows on the timeline and updates the conversion rate', async ({
  openApp,
  company,
}) => {
  const { admin } = company;
  await admin.post('/leads', { name: 'Zoë Hart' });
  await admin.post('/leads', { name: 'Ben Costa' });
  const page = await openApp(admin, { path: '/reports?section=leads' });
  const conversion = page.getByRole('group', { name: 'Conversion rate' });
  await expect(conversion).toContainText('—');

  await openTab(page, 'Leads');
  await openLead(page, 'Zoë Hart');
  await choose(page, 'Status', 'Won');
  await tap(page, 'Mark as won');
  await expect(text(page, 'Status changed from New to Won')).toBeVisible();
  await tap(page, 'Back');
  await openLead(page, 'Ben Costa');
  await choose(page, 'Status', 'Lost');
  await page.getByRole('radio', { name: 'Price' }).click();
  await tap(page, 'Mark as lost');
  await expect(text(page, 'Status changed from New to Lost: Price')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Reports');
  await page.getByRole('main').getByRole('tab', { name: 'Leads' }).click();
  await expect(conversion).toContainText('50%');
});

test("the phone's own apps open, and one sheet takes a call's outcome and follow-up", async ({
  openApp,
  company,
}) => {
  const { employee } = company;
  const { id } = await employee.post('/leads', {
    name: 'Zoë Hart',
    phone: '+44 (0)20 7946-0958',
    email: 'zoe?cc=x@example.com',
  });
  const page = await openApp(employee, { path: `/leads/${id}` });
  const opened = [];
  await page.exposeFunction('noteOpened', (url) => opened.push(url));
  await page.evaluate(() => void (window.open = window.noteOpened));
  for (const way of ['Text', 'Email', 'Call']) await tap(page, way);
  await expect
    .poll(() => opened)
    .toEqual(['sms:+442079460958', 'mailto:zoe%3Fcc%3Dx@example.com', 'tel:+442079460958']);

  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByRole('radio', { name: 'Voicemail' }).click();
  await fillIn(page, { Note: 'Try her mobile' });
  await choose(page, 'Status', 'Contacted');
  await page.getByRole('radio', { name: 'Tomorrow morning' }).click();
  await tap(page, 'Save');
  await expect(text(page, 'Called and left a message Try her mobile')).toBeVisible();
  await expect(text(page, 'Status changed from New to Contacted')).toBeVisible();
  expect((await employee.get(`/leads/${id}`)).nextReminderAt).toMatch(/^2027-03-02/);
});

test('a call finishes the reminder that rang for it, and leaves a later one', async ({
  openApp,
  server,
  company: { employee },
  setTime,
}) => {
  const { id } = await employee.post('/leads', { name: 'Zoë Hart', phone: '020 7946 0958' });
  for (const [note, time] of Object.entries({ 'Ring her': '09:00', 'Post samples': '16:00' }))
    await employee.post('/reminders', { leadId: id, note, dueAt: `2027-03-01T${time}:00Z` });
  await setTime('2027-03-01T09:05:00Z');
  const page = await openApp(employee, { path: `/leads/${id}` });
  await page.evaluate(() => void (window.open = () => null));
  await tap(page, 'Call');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByRole('switch', { name: 'Mark done: Ring her' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Mark done: Post samples' })).not.toBeChecked();
  expect(await accessibilityFaults(page)).toEqual([]);

  server.faults.add({ fail: 'request' });
  await tap(page, 'Save');
  await tap(page, 'Send later');
  await expect(text(page, 'Reminder: Done')).toBeVisible();
  server.faults.clear();
  await page.reload();
  await expect
    .poll(async () => (await employee.get('/reminders')).items)
    .toMatchObject([{ note: 'Post samples' }]);
});

test('winning offers a value to a lead with none, from its status and after a call', async ({
  openApp,
  company: { employee },
}) => {
  const zoe = await employee.post('/leads', { name: 'Zoë Hart' });
  const ben = await employee.post('/leads', { name: 'Ben Costa', phone: '020 7946 0958' });
  const page = await openApp(employee, { path: `/leads/${zoe.id}` });
  await choose(page, 'Status', 'Won');
  await fillIn(page, { 'Value (optional)': '1,250' });
  expect(await accessibilityFaults(page)).toEqual([]);
  await tap(page, 'Mark as won');
  await expect(text(page, 'Status changed from New to Won')).toBeVisible();
  expect((await employee.get(`/leads/${zoe.id}`)).value).toBe(1250);

  await page.goto(`/leads/${ben.id}`);
  await page.evaluate(() => void (window.open = () => null));
  await tap(page, 'Call');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByRole('radio', { name: 'Voicemail' }).waitFor();
  await choose(page, 'Status', 'Won');
  await fillIn(page, { 'Value (optional)': '80.5' });
  await tap(page, 'Save');
  await expect(text(page, 'Status changed from New to Won')).toBeVisible();
  expect((await employee.get(`/leads/${ben.id}`)).value).toBe(80.5);
});

test('winning or losing a lead finishes the reminder that rang for it, and no other', async ({
  openApp,
  company: { employee },
  setTime,
}) => {
  const zoe = await employee.post('/leads', { name: 'Zoë Hart', value: 0 });
  const ben = await employee.post('/leads', { name: 'Ben Costa' });
  for (const [{ id }, note, time] of [
    [zoe, 'Ring her', '09:00'],
    [ben, 'Ring him', '09:01'],
    [zoe, 'Send the invoice', '16:00'],
  ]) {
    await employee.post('/reminders', { leadId: id, note, dueAt: `2027-03-01T${time}:00Z` });
  }
  const stillOpen = async () => (await employee.get('/reminders')).items.map(({ note }) => note);
  await setTime('2027-03-01T09:05:00Z');
  const page = await openApp(employee, { path: `/leads/${zoe.id}` });
  await choose(page, 'Status', 'Contacted');
  await expect(button(page, 'Status: Contacted')).toBeVisible();
  expect(await stillOpen()).toEqual(['Ring her', 'Ring him', 'Send the invoice']);
  await choose(page, 'Status', 'Won');
  await expect.poll(stillOpen).toEqual(['Ring him', 'Send the invoice']);

  await page.goto(`/lead-form/${ben.id}`);
  await choose(page, 'Status', 'Lost');
  await tap(page, 'Save');
  await expect.poll(stillOpen).toEqual(['Send the invoice']);
});

test('notes and a reassignment reach an open lead live, and deleting asks first', async ({
  openApp,
  company,
}) => {
  const { admin, employee } = company;
  const { id } = await employee.post('/leads', { name: 'Zoë Hart' });
  const phone = await openApp(employee, { path: `/leads/${id}` });
  const office = await openApp(admin, { path: '/leads' });
  await openLead(office, 'Zoë Hart');
  await tap(office, 'Add a note');
  await fillIn(office, { Note: 'Otto knows her' });
  await tap(office, 'Save');
  await expect(text(phone, 'Otto knows her')).toBeVisible();
  await expect(button(phone, /^Owner/)).toHaveCount(0);
  expect(await accessibilityFaults(phone)).toEqual([]);

  await choose(office, 'Owner', 'Otto Olsen');
  await expect(text(office, 'Reassigned from Eve Evans to Otto Olsen')).toBeVisible();
  await expect(text(phone, 'Not available')).toBeVisible();

  await tap(office, 'Delete lead');
  await expect(text(office, 'Delete Zoë Hart?')).toBeVisible();
  await tap(office, 'Delete');
  await expect(text(office, 'No leads yet')).toBeVisible();
});
