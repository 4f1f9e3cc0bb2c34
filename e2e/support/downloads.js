import { readFile } from 'node:fs/promises';
import { tap } from './actions.js';

/** Taps a button, and gives the `name` and `bytes` of the file that it shares. */
export async function tapForFile(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, label)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
