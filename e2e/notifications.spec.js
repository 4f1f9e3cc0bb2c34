import { tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a tap on a notification opens its record, or says that it is gone', async ({
  openApp,
  company,
}) => {
  const { admin, supervisor, employee } = company;
  await admin.post('/leads', {
    name: 'Zoë Hart',
    notes: 'Two bay windows',
    ownerId: supervisor.id,
  });
  const gone = await admin.post('/leads', { name: 'Bo Yang', ownerId: supervisor.id });
  await admin.delete(`/leads/${gone.id}`);
  await employee.post('/clock-events', { type: 'in', clientId: 'tap', source: 'online' });
  await employee.post('/leave-requests', {
    type: 'annual',
    start: '2027-03-08',
    end: '2027-03-09',
    reason: 'Moving house',
  });

  const page = await openApp(supervisor, { path: '/notifications' });
  for (const [notice, shown] of [
    [/gave you the lead Zoë Hart/, 'Two bay windows'],
    [/gave you the lead Bo Yang/, 'Not available'],
    [/Eve Evans.* clocked in/, 'Present'],
    [/Eve Evans.* leave/, 'Moving house'],
  ]) {
    await tap(page, notice);
    await expect(text(page, shown)).toBeVisible();
    await tap(page, 'Back');
  }
});

test('notifications are listed under the business’s days', async ({
  openApp,
  company,
  setTime,
}) => {
  const postedAt = {
    Parking: '2027-03-08T23:50Z',
    Uniforms: '2027-03-09T00:10Z',
    Party: '2027-03-09T10:00Z',
  };
  for (const [title, instant] of Object.entries(postedAt)) {
    await setTime(instant);
    await company.admin.post('/announcements', { title, body: 'News' });
  }
  const page = await openApp(company.employee, { path: '/notifications' });
  await expect(page.getByRole('main')).toContainText(/Today.*Party.*Uniforms.*Yesterday.*Parking/);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Today', 'Yesterday']);
});

test('a notice tells the time as the phone that reads it does', async ({
  openApp,
  company,
  setTime,
}) => {
  await setTime('2027-03-06T13:05Z');
  await company.employee.post('/clock-events', { type: 'in', clientId: 'tap', source: 'online' });
  for (const [locale, time] of Object.entries({ 'en-GB': '13:05', 'en-US': '1:05 PM' })) {
    const page = await openApp(company.supervisor, { path: '/notifications', locale });
    await expect(text(page, `Eve Evans clocked in at ${time}.`)).toBeVisible();
  }
});
