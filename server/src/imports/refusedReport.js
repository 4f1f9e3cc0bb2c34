import { translatorFor } from '../i18n.js';
import { spreadsheetReport } from '../reports/spreadsheet.js';
import { describeCauses } from './present.js';
import { refusalsOf } from './queries.js';

/** The rows that were left out, in the file's own columns, so they can be corrected and imported. */
function sheetsOf(db, { id, language }) {
  const [headings, ...refused] = refusalsOf(db, id);
  const t = translatorFor(language);
  const rows = [
    [t('imports:refused.line'), t('imports:refused.cause'), ...headings.cells],
    ...refused.map(({ line, causes, cells }) => [line, describeCauses(causes, t), ...cells]),
  ];
  return [{ rows }];
}

export default spreadsheetReport(import.meta.url, sheetsOf);
