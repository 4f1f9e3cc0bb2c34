import { meaningOf } from '../columns/headings.js';
import { filledTexts, hasContact } from './cells.js';
import { MARGIN_ROWS } from './limits.js';

/** The first of the items with the highest score. */
export function highest(items, scoreOf) {
  const scores = items.map((item) => scoreOf(item) || 0);
  return items[scores.indexOf(Math.max(...scores))];
}

/** How many different fields a row names. */
export function headingScore(row) {
  if (hasContact(row)) return 0;
  return new Set(filledTexts(row).flatMap((text) => meaningOf(text)?.field ?? [])).size;
}

/**
 * The row that names the columns, if one can be recognised. It never lies below a lead, whose
 * source or notes may well say "Phone".
 */
export function knownHeadingRow(rows) {
  const top = rows.slice(0, MARGIN_ROWS);
  const best = highest(top, headingScore);
  if (!best || headingScore(best) === 0) return undefined;
  const above = top.slice(0, top.indexOf(best));
  const isBelowLead = above.some((row) => hasContact(row) && filledTexts(row).length > 1);
  const isMostlyKnown = headingScore(best) > Math.max(1, filledTexts(best).length / 2);
  return isBelowLead && !isMostlyKnown ? undefined : best;
}
