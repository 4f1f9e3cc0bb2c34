import { toHours } from '@punchline/rules/time';
import { translatorFor } from '../i18n.js';
import { spreadsheetReport } from '../reports/spreadsheet.js';
import scorecard from './scorecard.js';

const asIs = (value) => value;
const asPercent = (rate) => Math.round(rate * 1000) / 10;

const COLUMNS = Object.entries({
  name: asIs,
  staffNumber: asIs,
  present: asIs,
  late: asIs,
  absent: asIs,
  leave: asIs,
  hours: asIs,
  attendanceRate: asPercent,
  punctualityRate: asPercent,
  won: asIs,
  lost: asIs,
  conversionRate: asPercent,
  wonValue: asIs,
  newLeads: asIs,
  contacted: asIs,
  firstContactMs: toHours,
  followUpsDue: asIs,
  followUpsOnTime: asIs,
  followUpRate: asPercent,
});

function sheetsOf(db, query, now) {
  const t = translatorFor(query.language);
  const header = COLUMNS.map(([field]) => t(`leadReports:columns.${field}`));
  const cellsOf = (row) =>
    COLUMNS.map(([field, show]) => (row[field] === null ? null : show(row[field])));
  return [{ rows: [header, ...scorecard.read(db, query, now).rows.map(cellsOf)] }];
}

export default spreadsheetReport(import.meta.url, sheetsOf);
