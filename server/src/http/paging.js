import { ruleBroken } from './errors.js';

const badCursor = () => ruleBroken('common:errors.bad_cursor', { field: 'cursor' });

function decode(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw badCursor();
  }
}

/** Sorts after any `seq` or instant: where a newest-first list starts. */
export const NEWEST = Number.MAX_SAFE_INTEGER;

/** The sort key that a page starts after. `start` is the first page's, and sets the key's shape. */
export function positionOf(cursor, start) {
  if (!cursor) return start;
  const position = decode(cursor);
  const fits =
    Array.isArray(position) && start.every((part, index) => typeof part === typeof position[index]);
  if (!fits || position.length !== start.length) throw badCursor();
  return position;
}

/** Makes a page of `rows`, which were read with `LIMIT limit + 1`. */
export function toPage(rows, { limit, keyOf, present = (row) => row }) {
  const shown = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(keyOf(shown.at(-1)))).toString('base64url')
      : null;
  return { items: shown.map((row) => present(row)), nextCursor };
}

/** Pages a short list that is read whole, such as teams or statuses. */
export function pageOfAll(records, { limit, cursor }) {
  const [offset] = positionOf(cursor, [0]);
  return toPage(records.slice(offset), { limit, keyOf: () => [offset + limit] });
}
