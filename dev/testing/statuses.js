/** The ids of an organisation's statuses, by name. */
export async function statusIdsOf(person) {
  const { items } = await person.get('/statuses');
  return Object.fromEntries(items.map(({ id, name }) => [name, id]));
}
