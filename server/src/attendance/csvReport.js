import { narrowRows } from '@punchline/rules/attendance/reportRows';
import { loadCalendar } from '../calendar/calendar.js';
import { toSpreadsheet } from '../reports/spreadsheet.js';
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

function read(db, query, now) {
  const cells = createCells(loadCalendar(db, query.actor.orgId, now), query.language);
  const toCells = (row) => [
    row.name,
    row.staffNumber,
    ...(query.date ? cells.day(row.status, row) : []),
    ...FIGURES.map((name) => row[name]),
  ];
  return [
    cells.header(['name', 'staffNumber', ...(query.date ? DAY_COLUMNS : []), ...FIGURES]),
    ...narrowRows(teamReport.read(db, query, now).rows, query).map(toCells),
  ];
}

const render = (rows) => toSpreadsheet('csv', [{ rows }]);

export default { url: import.meta.url, read, render };
