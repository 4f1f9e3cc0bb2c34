/** A clock to hand to the server. It stands still unless `running`, and can be `set` or `advance`d. */
export function createClock(start, { running = false } = {}) {
  const elapsed = () => (running ? Date.now() : 0);
  let base;
  const clock = () => base + elapsed();
  clock.set = (instant) => (base = new Date(instant).getTime() - elapsed());
  clock.advance = (milliseconds) => (base += milliseconds);
  clock.set(start);
  return clock;
}
