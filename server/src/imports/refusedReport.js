import { translatorFor } from '../i18n.js';
import { toSpreadsheet } from '../reports/spreadsheet.js';
import { describeCauses } from './present.js';
import { refusalsOf } from './queries.js';

/** The rows that were left out, in the file's own columns, so they can be corrected and imported. */
export default {
  url: import.meta.url,
  read: (db, { id }) => refusalsOf(db, id),
  render([headings, ...refused], { language }) {
    const t = translatorFor(language);
    const rows = [
      [t('imports:refused.line'), t('imports:refused.cause'), ...headings.cells],
      ...refused.map(({ line, causes, cells }) => [line, describeCauses(causes, t), ...cells]),
    ];
    return toSpreadsheet('csv', [{ rows }]);
  },
};
