import { button, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('check 5: clocking in at 09:20 against 09:00 with 10 minutes of grace shows late', async ({
  openApp,
  company,
  setTime,
}) => {
  await setTime('2027-03-01T09:20:00Z');
  const page = await openApp(company.employee);
  await tap(page, 'Clock in');
  await expect(text(page, 'Late')).toBeVisible();
  await expect(button(page, 'Clock out')).toBeVisible();
});
