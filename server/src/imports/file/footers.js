import { fold } from '@punchline/rules/text';
import { filledTexts, hasContact } from './cells.js';

const LONGEST_FOOTER = 10;
const TOTAL =
  /^(?:(?:grand |sub-?)?total(?:e?s| general| leads| records| rows)?|sum|कुल|योग) ?(?:$|[:(]|\d+$)/;
const SMALL_PRINT = new RegExp(
  [
    '^(?:report )?(?:generated|exported|printed|downloaded|generado|exportado)(?::| \\d| (?:on|at|by|from|el|por)\\b)',
    '^(?:copyright [(©\\d]|©|confidential(?:$| information)|end of (?:report|file|list)|# )',
    '^(?:source|notes?|fuente|nota): ',
    '^(?:page|pagina) \\d+(?:$| ?(?:of|de|/) ?\\d)',
    '^\\(?[\\d,.]+ (?:rows?|records?|leads|registros|filas)\\b',
  ].join('|'),
);
const HAS_WORD = /[\p{L}\p{M}]{2}/u;
const CURRENCY_CODE = /\b(?:[A-Z]{3}|Rs)\b(?=.*\d)|(?<=\d) ?[A-Z]{3}$/;

/** A ruled line, a total beside its figures, or a line of a report's small print. */
export function isRemark(row) {
  const texts = filledTexts(row);
  if (!texts.some((text) => /[\p{L}\p{N}]/u.test(text))) return true;
  const worded = texts.filter((text) =>
    HAS_WORD.test(text.slice(0, 40).replace(CURRENCY_CODE, '')),
  );
  if (worded.length === 0 || worded.length > 2) return false;
  const opening = fold(worded[0]);
  const isTotal = worded.length === 1 && TOTAL.test(opening);
  return (isTotal || SMALL_PRINT.test(opening)) && !hasContact(row);
}

/** The closing lines of a report: single cells that stand apart, with a remark among them. */
export function footerOf(rows) {
  const start = rows.findLastIndex((row, index) => row.line > rows[index - 1]?.line + 1);
  const block = start > 0 && rows.length - start <= LONGEST_FOOTER ? rows.slice(start) : [];
  return block.every((row) => filledTexts(row).length === 1) && block.some(isRemark) ? block : [];
}
