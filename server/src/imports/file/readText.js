import { IMPORT_LIMITS } from '@punchline/rules/schemas/imports';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { ruleBroken } from '../../http/errors.js';
import { isFilled } from './cells.js';
import { headingScore, highest } from './headingRow.js';
import { MARGIN_ROWS, tooLarge } from './limits.js';

const SEPARATORS = ['\t', ';', ',', '|'];
const OPENING_CHARACTERS = 100_000;
const MOST_ROWS = IMPORT_LIMITS.rows + 2 * MARGIN_ROWS;

/** Undoes what programs add so that a spreadsheet leaves a cell alone: '+44… and ="0123". */
const unguarded = (cell) => cell.replace(/^(?:=| +)"([^"]*)"\s*$|^'(?='*[=+\-@＝＋－＠])/, '$1');

/** The separator that reveals the most headings, or else the one that splits most rows alike. */
function separatorOf(text) {
  return highest(SEPARATORS, (delimiter) => {
    const { data } = Papa.parse(text, { delimiter, newline: '\n', preview: MARGIN_ROWS });
    const rows = data.map((cells) => ({ cells })).filter(isFilled);
    const known = Math.max(0, ...rows.map(headingScore));
    const width = highest(rows, headingScore)?.cells.length;
    const alike = rows.filter(({ cells }) => cells.length === width).length / rows.length;
    return 4 * known + alike * (width > 1 ? 2 : 1);
  });
}

// Names are too unlike prose to tell code pages apart: offered more, the detector reads Muñoz as
// Cyrillic. These are the ones in which the app's languages are saved.
const ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'cp1252'];

/** The last word that another code page would spell differently. The first may be a heading. */
function accentedWordOf(rows) {
  const isAccented = (text) => /\P{ASCII}/u.test(text);
  const cell = rows.findLast(({ cells }) => cells.some(isAccented))?.cells.find(isAccented);
  return cell?.match(/\S{0,20}\P{ASCII}\S{0,20}/u)[0];
}

/**
 * The `rows` of a CSV or TSV file that have something in them. A file that is not Unicode does not
 * say what it is, so it also gives a `wordToCheck`.
 */
export function readText(bytes) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
  });
  const text = iconv.decode(bytes, encoding).replace(/\r(?!\r?\n)/g, '\n');
  if (text.includes('\0') || /^\s*(?:%PDF|<[?!a-z]|BEGIN:VCARD|\[?\s*\{)/i.test(text.slice(0, 99)))
    throw ruleBroken('imports:errors.unreadable');

  const rows = [];
  let line = 0;
  Papa.parse(text, {
    delimiter: separatorOf(text.slice(0, OPENING_CHARACTERS)),
    newline: '\n',
    step({ data, errors }) {
      const row = { line: ++line, cells: data.map(unguarded) };
      // A stray quote swallows the rows after it.
      if (errors.length > 0) throw ruleBroken('imports:errors.stray_quote', { params: { line } });
      if (isFilled(row) && rows.push(row) > MOST_ROWS) throw tooLarge('too_many_rows');
    },
  });
  return { rows, wordToCheck: /^utf/i.test(encoding) ? undefined : accentedWordOf(rows) };
}
