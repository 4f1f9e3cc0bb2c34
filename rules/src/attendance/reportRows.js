import { fold } from '../text.js';

/** The rows that have the figure `only` and whose name holds `q`, for the screen and its CSV. */
export function narrowRows(rows, { only, q = '' }) {
  const wanted = fold(q);
  return rows.filter((row) => (!only || row[only]) && (!wanted || fold(row.name).includes(wanted)));
}
