/** What a day asks of someone: its hours, or why it has none. */
export function describeShift({ holidayName, isWorkday, workStartsAt, workEndsAt }, { t, format }) {
  if (!isWorkday) return holidayName ?? t('clock:dayOff');
  const start = format.time(workStartsAt);
  return workEndsAt
    ? t('clock:shift', { start, end: format.time(workEndsAt) })
    : t('clock:face.startsAt', { time: start });
}
