import { narrowRows } from '@punchline/rules/attendance/reportRows';
import { loadCalendar } from '../calendar/calendar.js';
import { spreadsheetReport } from '../reports/spreadsheet.js';
import { DAY_COLUMNS, createCells } from './sheet.js';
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

function sheetsOf(db, query, now) {
  const cells = createCells(loadCalendar(db, query.actor.orgId, now), query.language);
  const toCells = (row) => [
    row.name,
    row.staffNumber,
    ...(query.date ? cells.day(row.status, row) : []),
    ...FIGURES.map((name) => row[name]),
  ];
  const rows = [
    cells.header(['name', 'staffNumber', ...(query.date ? DAY_COLUMNS : []), ...FIGURES]),
    ...narrowRows(teamReport.read(db, query, now).rows, query).map(toCells),
  ];
  return [{ rows }];
}

export default spreadsheetReport(import.meta.url, sheetsOf);
