/** A session that is still open counts nothing. */
export function clockedTime(sessions) {
  let total = 0;
  for (const session of sessions) if (session.out) total += session.out.at - session.in.at;
  return total;
}

/** What is still owed of a long day's unpaid break, after the time already spent clocked out. */
export function unpaidBreak(day, sessions, clockedMs) {
  if (day.unpaidBreakMs === 0 || clockedMs <= day.breakAfterMs) return 0;
  const last = sessions.at(-1);
  const clockedOutMs = (last.out ?? last.in).at - sessions[0].in.at - clockedMs;
  return Math.min(clockedMs, Math.max(0, day.unpaidBreakMs - clockedOutMs));
}

const beyond = (threshold, duration) =>
  threshold === null ? 0 : Math.max(0, duration - threshold);

/**
 * Gives a function to call for each of a person's days in turn, which answers that day's overtime.
 * The daily threshold comes first, and the weekly one sees only the hours that remain.
 */
export function createOvertimeCounter() {
  const remainingBefore = [0];
  return (day, workedMs) => {
    const daily = beyond(day.dailyOvertimeAfterMs, workedMs);
    const remaining = workedMs - daily;
    const index = remainingBefore.length - 1;
    const remainingSoFar = remainingBefore[index] + remaining;
    remainingBefore.push(remainingSoFar);
    const inWeek = remainingSoFar - remainingBefore[Math.max(0, index - day.daysIntoWeek)];
    return daily + Math.min(remaining, beyond(day.weeklyOvertimeAfterMs, inWeek));
  };
}
