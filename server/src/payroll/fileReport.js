import { figuresOf, spanOf, toFigures } from '../attendance/figures.js';
import { DAY_COLUMNS, createCells } from '../attendance/sheet.js';
import { isOnRecord, teamAttendance } from '../attendance/team.js';
import { attendanceInTurn } from '../calendar/attendance.js';
import { loadCalendar } from '../calendar/calendar.js';
import { translatorFor } from '../i18n.js';
import { toCsv, toSpreadsheet } from '../reports/spreadsheet.js';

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

/** Each yields its rows in batches, so that a year of everyone's days is never held at once. */
const LAYOUTS = {
  *summary({ team, cells }) {
    yield [cells.header(['staffNumber', 'name', ...Object.keys(FIGURES)])];
    yield team.map(({ staffNumber, name, totals }) =>
      [staffNumber, name].concat(figureCells(toFigures(totals))),
    );
  },
  *days({ team, cells, timesheets }) {
    yield [cells.header(['staffNumber', 'name', 'date', ...DAY_COLUMNS, ...Object.keys(FIGURES)])];
    for (const [userId, days] of timesheets) {
      const { staffNumber, name } = team.find((person) => person.userId === userId);
      const toRow = (day) =>
        [staffNumber, name, day.date].concat(
          cells.day(day.status, spanOf(day)),
          figureCells(figuresOf([day])),
        );
      yield days.filter(isOnRecord).map(toRow);
    }
  },
};

/** A CSV holds the layout that was asked for, and a workbook has a sheet for each. */
const FORMATS = {
  csv: {
    read: (source, { layout }) =>
      Array.from(LAYOUTS[layout](source), (rows, index) => toCsv(rows, { bom: index === 0 })),
    render: (parts) => parts.join(''),
  },
  xlsx: {
    read: (source, { language }) =>
      Object.entries(LAYOUTS).map(([layout, batchesOf]) => ({
        name: translatorFor(language)(`payroll:sheets.${layout}`),
        rows: [...batchesOf(source)].flat(),
      })),
    render: (sheets) => toSpreadsheet('xlsx', sheets),
  },
};

function read(db, query, now) {
  const { actor, from, to, format, language } = query;
  const calendar = loadCalendar(db, actor.orgId, now);
  const team = teamAttendance(db, calendar, { actor, totalsOnly: true, from, to, now });
  const userIds = team.map((person) => person.userId);
  const timesheets = attendanceInTurn(db, calendar, { userIds, from, to, now });
  return FORMATS[format].read({ team, timesheets, cells: createCells(calendar, language) }, query);
}

const render = (content, { format }) => FORMATS[format].render(content);

export default { url: import.meta.url, read, render };
