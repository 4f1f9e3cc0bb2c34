import { narrowRows } from '@punchline/rules/attendance/reportRows';
import { loadCalendar } from '../calendar/calendar.js';
import { toSpreadsheet } from '../reports/spreadsheet.js';
import { timeCell, toSheetRows } from './sheet.js';
import teamReport from './teamReport.js';

const FIGURES = [
  'present',
  'late',
  'absent',
  'leave',
  'hours',
  'seconds',
  'overtimeHours',
  'unresolved',
];
const MONTH_COLUMNS = ['name', 'staffNumber', ...FIGURES];
const DAY_COLUMNS = ['name', 'staffNumber', 'status', 'firstIn', 'lastOut', ...FIGURES];

function read(db, query, now) {
  const calendar = loadCalendar(db, query.actor.orgId, now);
  return narrowRows(teamReport.read(db, query, now).rows, query).map((row) => ({
    ...row,
    firstIn: timeCell(calendar, row.firstIn),
    lastOut: timeCell(calendar, row.lastOut),
  }));
}

const render = (records, { month, language }) =>
  toSpreadsheet('csv', [
    { rows: toSheetRows(records, month ? MONTH_COLUMNS : DAY_COLUMNS, language) },
  ]);

export default { url: import.meta.url, read, render };
