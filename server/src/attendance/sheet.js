import { translatorFor } from '../i18n.js';

/** The rows of a sheet: a header in the reader's language, then those fields of each record. */
export function toSheetRows(records, columns, language) {
  const t = translatorFor(language);
  const statusWords = t('attendance:statuses', { returnObjects: true });
  const cell = (record, column) =>
    (column === 'status' ? statusWords[record.status] : record[column]) ?? null;
  return [
    columns.map((column) => t(`attendance:columns.${column}`)),
    ...records.map((record) => columns.map((column) => cell(record, column))),
  ];
}

/** An instant as the time of day on the organisation's wall. */
export const timeCell = (calendar, instant) =>
  instant ? calendar.wallClock(new Date(instant).getTime()).time : null;
