/**
 * Pairs a person's events into sessions. Both lists are oldest first, the days follow one another
 * and hold every event, and no event is void. Gives `{ sessions, flagged }` for each day: a session
 * still open has no `out`, and `flagged` lists `{ event, cause }` for events that do not count.
 */
export function pairEvents(calendarDays, events) {
  const days = calendarDays.map(() => ({ sessions: [], flagged: [] }));
  let current = 0;
  let open = null;
  let openedOn = null;

  for (const event of events) {
    while (event.at >= calendarDays[current].endsAt) current += 1;
    if (open && current - openedOn > 1) open = null;
    const isOpenToday = open !== null && openedOn === current;

    if (event.held) {
      days[current].flagged.push({ event, cause: event.held });
    } else if (event.type === 'in' ? isOpenToday : !open) {
      days[current].flagged.push({ event, cause: 'out_of_order' });
    } else if (event.type === 'in') {
      open = { in: event, out: null };
      openedOn = current;
      days[current].sessions.push(open);
    } else {
      const isInTime = isOpenToday || event.at < calendarDays[openedOn].outCountsUntil;
      if (isInTime || event.confirmed) open.out = event;
      else days[openedOn].flagged.push({ event, cause: 'after_day_end' });
      open = null;
    }
  }
  return days;
}

/** Whether the clock-out that a paired day lacks is there, and only waits to be confirmed. */
export const hasOutToConfirm = ({ flagged }) =>
  flagged.some(({ cause }) => cause === 'after_day_end');
