/** Pairs one day's events, oldest first. A session that is still open has no `out`. */
export function pairSessions(events) {
  const sessions = [];
  for (const event of events) {
    const last = sessions.at(-1);
    const isOpen = last?.out === null;
    if (event.type === 'in' && !isOpen) sessions.push({ in: event, out: null });
    if (event.type === 'out' && isOpen) last.out = event;
  }
  return sessions;
}
