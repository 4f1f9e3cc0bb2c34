import AxeBuilder from '@axe-core/playwright';

/** What axe finds wrong with the page as it stands: one line for each element at fault. */
export async function accessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
