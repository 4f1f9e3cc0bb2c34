/** The settings that shape days. A change to one holds from a date, and earlier days keep theirs. */
export const TIME_RULES = [
  'timeZone',
  'workStart',
  'lateGraceMin',
  'dailyOvertimeHours',
  'weeklyOvertimeHours',
  'weekStartsOn',
];
