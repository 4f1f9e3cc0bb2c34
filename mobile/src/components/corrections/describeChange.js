/** A correction or request in a line, such as "Clock-out · 4:00 PM → 5:30 PM". */
export function describeChange({ date, type, at, oldType, oldAt }, { t, format }) {
  const when = (instant) =>
    format.wallClock(instant).date === date ? format.time(instant) : format.dateTime(instant);
  const named = (kind, instant) => `${t(`clock:types.${kind}`)} · ${when(instant)}`;
  if (oldType && oldType !== type) return `${named(oldType, oldAt)} → ${named(type, at)}`;
  return oldAt && oldAt !== at ? `${named(type, oldAt)} → ${when(at)}` : named(type, at);
}
