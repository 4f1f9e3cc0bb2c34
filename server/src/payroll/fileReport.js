import { figuresOf, spanOf, toFigures } from '../attendance/figures.js';
import { DAY_COLUMNS, createCells } from '../attendance/sheet.js';
import { isOnRecord, teamAttendance } from '../attendance/team.js';
import { loadCalendar } from '../calendar/calendar.js';
import { translatorFor } from '../i18n.js';
import { toSpreadsheet } from '../reports/spreadsheet.js';

const FIGURES = {
  daysWorked: (figures) => figures.present,
  lateDays: (figures) => figures.late,
  lateMinutes: (figures) => figures.lateMinutes,
  absences: (figures) => figures.absent,
  annual: (figures) => figures.leaveByType.annual,
  sick: (figures) => figures.leaveByType.sick,
  unpaid: (figures) => figures.leaveByType.unpaid,
  holidays: (figures) => figures.holidays,
  hours: (figures) => figures.hours,
  overtimeHours: (figures) => figures.overtimeHours,
  seconds: (figures) => figures.seconds,
  overtimeSeconds: (figures) => figures.overtimeSeconds,
  unresolved: (figures) => figures.unresolved,
};
const FIGURE_READERS = Object.values(FIGURES);

const figureCells = (figures) => FIGURE_READERS.map((readFigure) => readFigure(figures));

const LAYOUTS = {
  summary: (team, cells) => [
    cells.header(['staffNumber', 'name', ...Object.keys(FIGURES)]),
    ...team.map(({ staffNumber, name, totals }) => [
      staffNumber,
      name,
      ...figureCells(toFigures(totals)),
    ]),
  ],
  days: (team, cells) => [
    cells.header(['staffNumber', 'name', 'date', ...DAY_COLUMNS, ...Object.keys(FIGURES)]),
    ...team.flatMap(({ staffNumber, name, days }) =>
      days
        .filter(isOnRecord)
        .map((day) =>
          [staffNumber, name, day.date].concat(
            cells.day(day.status, spanOf(day)),
            figureCells(figuresOf([day])),
          ),
        ),
    ),
  ],
};

/** A workbook has a sheet for each layout, and a CSV the one that was asked for. */
function read(db, { actor, from, to, format, layout, language }, now) {
  const layouts = format === 'xlsx' ? Object.keys(LAYOUTS) : [layout];
  const calendar = loadCalendar(db, actor.orgId, now);
  const totalsOnly = !layouts.includes('days');
  const team = teamAttendance(db, calendar, { actor, totalsOnly, from, to, now });
  return layouts.map((name) => ({
    name: translatorFor(language)(`payroll:sheets.${name}`),
    rows: LAYOUTS[name](team, createCells(calendar, language)),
  }));
}

const render = (sheets, { format }) => toSpreadsheet(format, sheets);

export default { url: import.meta.url, read, render };
