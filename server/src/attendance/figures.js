import { totalDays } from '@punchline/rules/attendance/days';
import { MINUTE, SECOND, toHours } from '@punchline/rules/time';

/** Exact totals as every calendar, report and export shows them: this is their one rounding. */
export function toFigures(totals) {
  return {
    present: totals.present,
    late: totals.late,
    lateMinutes: Math.round(totals.lateMs / (MINUTE / 100)) / 100,
    absent: totals.absent,
    leave: totals.leave,
    leaveByType: totals.leaveByType,
    holidays: totals.holiday,
    hours: toHours(totals.workedMs),
    seconds: totals.workedMs / SECOND,
    overtimeHours: toHours(totals.overtimeMs),
    overtimeSeconds: totals.overtimeMs / SECOND,
    unresolved: totals.unresolved,
  };
}

export const figuresOf = (days) => toFigures(totalDays(days));

export const figuresOfTeam = (team) => figuresOf(team.map((person) => person.totals));

export const toPersonRow = ({ userId, name, staffNumber, totals }) => ({
  userId,
  name,
  staffNumber,
  ...toFigures(totals),
});

/** When a day's work began and, if it has, ended. */
export const spanOf = ({ sessions }) => ({
  firstIn: sessions[0]?.in.at,
  lastOut: sessions.at(-1)?.out?.at,
});
