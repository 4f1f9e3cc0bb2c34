import { setImmediate } from 'node:timers/promises';

export const uploadFile = (person, content, filename = 'leads.csv') =>
  person.post(`/lead-imports?filename=${encodeURIComponent(filename)}`, Buffer.from(content));

/** Gives the import once it is no longer adding or removing leads. */
export async function settledImport(person, id) {
  for (; ; await setImmediate()) {
    const record = await person.get(`/lead-imports/${id}`);
    if (!['running', 'undoing'].includes(record.state)) return record;
  }
}

/** Uploads and commits a file, with any `changes` to the guessed mapping. */
export async function importFile(person, content, changes) {
  const { id } = await uploadFile(person, content);
  await person.post(`/lead-imports/${id}/commit`, changes);
  return settledImport(person, id);
}
