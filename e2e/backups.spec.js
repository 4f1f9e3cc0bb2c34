import { openFromMore, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('an Admin sees that no backup exists, and downloads all data', async ({
  openApp,
  company,
  server,
}) => {
  const page = await openApp(company.admin);
  await openFromMore(page, 'Backups and data');
  await expect(text(page, 'No backup yet')).toBeVisible();

  server.faults.add({ path: '/organisation/export', status: 503, message: 'Not now', times: 1 });
  await tap(page, 'Download all data');
  await expect(page.getByRole('alert')).toContainText('Not now');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Retry')]);
  expect(download.suggestedFilename()).toBe('punchline-data.zip');
});
