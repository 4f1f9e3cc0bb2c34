import { figuresOf, spanOf, toFigures } from '../attendance/figures.js';
import { DAY_COLUMNS, createCells } from '../attendance/sheet.js';
import { teamAttendance } from '../attendance/team.js';
import { isOnRecord } from '../attendance/totals.js';
import { loadCalendar } from '../calendar/calendar.js';
import { translatorFor } from '../i18n.js';
import { spreadsheetReport } from '../reports/spreadsheet.js';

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
  *summary(team, cells) {
    yield cells.header(['staffNumber', 'name', ...Object.keys(FIGURES)]);
    for (const { staffNumber, name, totals } of team)
      yield [staffNumber, name].concat(figureCells(toFigures(totals)));
  },
  *days(team, cells) {
    yield cells.header(['staffNumber', 'name', 'date', ...DAY_COLUMNS, ...Object.keys(FIGURES)]);
    for (const { staffNumber, name, toDays } of team) {
      const toRow = (day) =>
        [staffNumber, name, day.date].concat(
          cells.day(day.status, spanOf(day)),
          figureCells(figuresOf([day])),
        );
      yield* toDays().filter(isOnRecord).map(toRow);
    }
  },
};

/** A CSV holds the layout that was asked for, and a workbook has a sheet for each. */
function sheetsOf(db, { actor, from, to, format, layout, language }, now) {
  const calendar = loadCalendar(db, actor.orgId, now);
  const team = teamAttendance(db, calendar, { actor, totalsOnly: true, from, to, now });
  const cells = createCells(calendar, language);
  return (format === 'csv' ? [layout] : Object.keys(LAYOUTS)).map((sheet) => ({
    name: translatorFor(language)(`payroll:sheets.${sheet}`),
    rows: LAYOUTS[sheet](team, cells),
  }));
}

export default spreadsheetReport(import.meta.url, sheetsOf);
