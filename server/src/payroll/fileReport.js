import { figuresOf, spanOf, toFigures } from '../attendance/figures.js';
import { timeCell, toSheetRows } from '../attendance/sheet.js';
import { isOnRecord, teamAttendance } from '../attendance/team.js';
import { loadCalendar } from '../calendar/calendar.js';
import { translatorFor } from '../i18n.js';
import { toSpreadsheet } from '../reports/spreadsheet.js';

const FIGURES = [
  ...['daysWorked', 'lateDays', 'lateMinutes', 'absences', 'annual', 'sick', 'unpaid', 'holidays'],
  ...['hours', 'overtimeHours', 'seconds', 'overtimeSeconds', 'unresolved'],
];

const toRecord = ({ staffNumber, name }, figures) => ({
  ...figures,
  ...figures.leaveByType,
  staffNumber,
  name,
  daysWorked: figures.present,
  lateDays: figures.late,
  absences: figures.absent,
});

const toDayRecords = (person, calendar) =>
  person.days.filter(isOnRecord).map((day) => {
    const { firstIn, lastOut } = spanOf(day);
    return {
      date: day.date,
      status: day.status,
      firstIn: timeCell(calendar, firstIn),
      lastOut: timeCell(calendar, lastOut),
      ...toRecord(person, figuresOf([day])),
    };
  });

const LAYOUTS = {
  summary: {
    columns: ['staffNumber', 'name', ...FIGURES],
    recordsOf: (person) => toRecord(person, toFigures(person.totals)),
  },
  days: {
    columns: ['staffNumber', 'name', 'date', 'status', 'firstIn', 'lastOut', ...FIGURES],
    recordsOf: toDayRecords,
  },
};

/** A workbook has a sheet for each layout, and a CSV the one that was asked for. */
function read(db, { actor, from, to, format, layout, language }, now) {
  const calendar = loadCalendar(db, actor.orgId, now);
  const team = teamAttendance(db, calendar, { actor, from, to, now });
  return (format === 'xlsx' ? Object.keys(LAYOUTS) : [layout]).map((name) => {
    const { columns, recordsOf } = LAYOUTS[name];
    const records = team.flatMap((person) => recordsOf(person, calendar));
    return {
      name: translatorFor(language)(`payroll:sheets.${name}`),
      rows: toSheetRows(records, columns, language),
    };
  });
}

const render = (sheets, { format }) => toSpreadsheet(format, sheets);

export default { url: import.meta.url, read, render };
