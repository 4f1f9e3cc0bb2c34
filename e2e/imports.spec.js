import { readFile } from 'node:fs/promises';
import { accessibilityFaults } from './support/accessibility.js';
import { button, choose, openFromMore, tap, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const FILE = `Stand 14 enquiries

Name;Shop front;Mobile;Value;Stage;Rep
Chloé Baird;Baird & Co;312 555 0140;1.250;Warm;EE
Chloe Baird;;+1 312-555-0140;;;
Tom Frost;Frost Cafe;555;;;
Una Pike;;;300;;
`;

async function chooseFile(page, content) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  const file = { name: 'fair.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

async function download(page, buttonName) {
  const started = page.waitForEvent('download');
  await tap(page, buttonName);
  const file = await started;
  return { name: file.suggestedFilename(), content: await readFile(await file.path(), 'utf8') };
}

const tile = (page, name) => page.getByRole('group', { name, exact: true });

test('an Admin checks a file, settles what is unclear, imports it and undoes it', async ({
  openApp,
  company,
}) => {
  const page = await openApp(company.admin);
  await openFromMore(page, 'Import leads');
  await chooseFile(page, '%PDF-1.7');
  await expect(page.getByText(/This file cannot be read/)).toBeVisible();

  await chooseFile(page, FILE);
  for (const name of ['New: 2', 'Duplicates: 1', 'Invalid: 1'])
    await expect(tile(page, name)).toBeVisible();
  await expect(page.getByText(/Phone “555”: Enter 7 to 20 digits/)).toBeVisible();
  await expect(button(page, 'Answer above to continue')).toBeDisabled();

  await page.getByRole('radio', { name: '$1,250', exact: true }).click();
  await choose(page, 'Shop front', 'Company');
  await choose(page, 'Warm', 'Contacted');
  await choose(page, 'EE', 'Eve Evans');
  await expect(button(page, 'EE: Eve Evans')).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await tap(page, 'Import 2 leads');
  await expect(tile(page, 'Added: 2')).toBeVisible();

  const [lead] = (await company.employee.get('/leads')).items;
  expect(lead).toMatchObject({ name: 'Chloé Baird', company: 'Baird & Co', value: 1250 });
  expect((await download(page, 'Download the rows left out')).content).toContain('Tom Frost');

  await company.employee.post(`/leads/${lead.id}/activities`, { text: 'Booked a visit' });
  await tap(page, 'Undo this import');
  await tap(page, 'Undo');
  await expect(
    text(page, '1 lead was deleted. 1 was left alone, as someone had worked on it.'),
  ).toBeVisible();
  await tap(page, 'Go to leads');
  await expect(text(page, 'Chloé Baird')).toBeVisible();
  await expect(text(page, 'Una Pike')).toHaveCount(0);
});

test("a Supervisor's import reaches its owner as one notification, which opens their leads", async ({
  openApp,
  company,
}) => {
  const employee = await openApp(company.employee);
  const page = await openApp(company.supervisor, { path: '/leads' });
  await tap(page, 'Import a spreadsheet');
  await chooseFile(page, 'Ann Lee\nBo Yang\n');
  const namesColumn = page.getByRole('radio', { name: 'Column 1 (Ann Lee)' });
  await expect(namesColumn).toBeVisible();
  await expect(tile(page, 'Invalid: 2')).toHaveCount(0);
  await namesColumn.click();
  await expect(tile(page, 'New: 2')).toBeVisible();
  await choose(page, 'Leads with no owner go to', 'Eve Evans');
  await tap(page, 'Import 2 leads');

  await tap(employee, 'Notifications, 1 unread');
  await tap(employee, /Sam Super imported 2 leads for you/);
  await expect(text(employee, 'Bo Yang')).toBeVisible();
});

test('a file in an old encoding is shown with a word to check', async ({ openApp, company }) => {
  const page = await openApp(company.admin, { path: '/imports' });
  await chooseFile(page, Buffer.from('Name\nAna Muñoz\n', 'latin1'));
  await expect(text(page, /^Is “Muñoz” written correctly\?/)).toBeVisible();
});

test('an Employee exports the leads that match their search', async ({ openApp, company }) => {
  for (const name of ['Ann Lee', 'Bo Yang']) await company.employee.post('/leads', { name });
  const page = await openApp(company.employee, { path: '/leads' });
  await expect(text(page, 'Ann Lee')).toBeVisible();
  await page.getByLabel(/^Search/).fill('yang');
  await expect(text(page, 'Ann Lee')).toHaveCount(0);

  await tap(page, 'Export leads');
  await expect(button(page, 'Import leads')).toHaveCount(0);
  const { content } = await download(page, 'Export as CSV');
  expect(content).toContain('Bo Yang');
  expect(content).not.toContain('Ann Lee');

  await tap(page, 'Export leads');
  expect((await download(page, 'Export for Excel')).name).toBe('leads.xlsx');
});
