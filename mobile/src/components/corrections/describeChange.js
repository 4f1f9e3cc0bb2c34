/** The time alone if it falls on the `date` that it belongs to, and else with its own day. */
const timeOn = (date, instant, format) =>
  format.wallClock(instant).date === date ? format.time(instant) : format.dateTime(instant);

/** A clock time or its correction in a line, such as "Clock-out · 4:00 PM → 5:30 PM". */
export function describeChange({ date, type, at, oldType, oldAt }, { t, format }) {
  const when = (instant) => timeOn(date, instant, format);
  const named = (kind, instant) => `${t(`clock:types.${kind}`)} · ${when(instant)}`;
  if (oldType && oldType !== type) return `${named(oldType, oldAt)} → ${named(type, at)}`;
  return oldAt && oldAt !== at ? `${named(type, oldAt)} → ${when(at)}` : named(type, at);
}

/** A request for a new time says so, or it would read as one already recorded. */
export const describeRequest = (request, { t, format }) =>
  request.eventId
    ? describeChange(request, { t, format })
    : `${t(`corrections:add.${request.type}`)} · ${timeOn(request.date, request.at, format)}`;
