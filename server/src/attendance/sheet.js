import { translatorFor } from '../i18n.js';

/** Turns attendance into a sheet's cells, in the reader's language and the organisation's zone. */
export function createCells(calendar, language) {
  const t = translatorFor(language);
  const statusWords = t('attendance:statuses', { returnObjects: true });
  const time = (instant) => (instant ? calendar.wallClock(new Date(instant).getTime()).time : null);
  return {
    header: (columns) => columns.map((column) => t(`attendance:columns.${column}`)),
    /** The cells under `DAY_COLUMNS`. */
    day: (status, { firstIn, lastOut }) => [
      statusWords[status] ?? null,
      time(firstIn),
      time(lastOut),
    ],
  };
}

export const DAY_COLUMNS = ['status', 'firstIn', 'lastOut'];
