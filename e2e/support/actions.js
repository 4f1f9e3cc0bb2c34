// Screens behind the front one stay in the page, so these look only at what can be seen.

export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const tap = (scope, name) => button(scope, name).click();

export const openTab = (page, name) =>
  page.getByRole('navigation').getByRole('tab', { name }).click();

export async function openFromMore(page, name) {
  await openTab(page, 'More');
  await tap(page, name);
}

export async function fillIn(scope, values) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

const openPicker = (page, label) =>
  button(page, new RegExp(`^${label}: `))
    .last()
    .click();

export async function choose(page, label, option) {
  await openPicker(page, label);
  await page
    .getByRole('dialog', { name: label, exact: true })
    .getByRole('radio', { name: option })
    .click();
}

/** `value` is 'YYYY-MM-DD', 'HH:mm' or 'YYYY-MM-DDTHH:mm', to suit the field. */
export async function pickDate(page, label, value) {
  await openPicker(page, label);
  const picker = page.getByRole('alertdialog');
  await picker.locator('input').fill(value);
  await tap(picker, 'Done');
}
