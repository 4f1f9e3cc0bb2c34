import { isOvernight } from '@punchline/rules/attendance/shifts';

const WEEK = [1, 2, 3, 4, 5, 6, 7];
const SHORTEST_RUN = 3;

export const levelOf = ({ userId, teamId }) =>
  (userId && 'person') || (teamId && 'team') || 'organisation';

export const weekdayOptions = (format, width) =>
  WEEK.map((value) => ({ value, label: format.weekday(value, width) }));

/** "Tue – Sat" for days that follow one another, even over a weekend, and else "Mon, Wed". */
export function describeWorkdays({ workdays }, format) {
  const firsts = workdays.filter((day) => !workdays.includes(day - 1 || 7));
  if (firsts.length > 1 || workdays.length < SHORTEST_RUN)
    return workdays.map((day) => format.weekday(day)).join(', ');
  const [first = 1] = firsts;
  const last = WEEK[(first + workdays.length - 2) % 7];
  return `${format.weekday(first)} – ${format.weekday(last)}`;
}

export const describeTimes = ({ start, end }, format) =>
  `${format.clock(start)} – ${format.clock(end)}`;

/** The props of a `ListRow` that shows a schedule. */
export const scheduleRow = (schedule, format) => ({
  icon: isOvernight(schedule) ? 'moon-outline' : 'sunny-outline',
  title: schedule.name,
  detail: `${describeWorkdays(schedule, format)}\n${describeTimes(schedule, format)}`,
});
