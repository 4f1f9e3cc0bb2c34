const VERSION = 1;

const keyOf = (accountKey) => `punchline.outbox.${accountKey}`;

export const saveEntries = (storage, accountKey, entries) =>
  storage.setItem(keyOf(accountKey), JSON.stringify({ version: VERSION, entries }));

export async function loadEntries(storage, accountKey) {
  const text = await storage.getItem(keyOf(accountKey));
  const { version = VERSION, entries = [] } = JSON.parse(text) ?? {};
  if (version === VERSION) return entries;
  // Another release wrote these. They are set aside, so that the next write does not erase them.
  await storage.setItem(`${keyOf(accountKey)}.v${version}`, text);
  return [];
}
