import { MINUTE } from '@punchline/rules/time';

const RECENT = 2 * MINUTE;

/** Gives `{ lat, lng, accuracy }` within `patience`: a fresh fix, else a recent one, else null. */
export async function findPosition(location, patience) {
  let best = null;
  let timer;

  async function look() {
    if (!(await location.askPermission())) return;
    best = await location.lastKnown(RECENT);
    best = await location.current();
  }

  await new Promise((resolve) => {
    timer = setTimeout(resolve, patience);
    look().then(resolve, resolve);
  });
  clearTimeout(timer);
  if (!best) return null;
  const { latitude, longitude, accuracy } = best.coords;
  // iOS gives a negative accuracy for a position that means nothing.
  return accuracy < 0 ? null : { lat: latitude, lng: longitude, accuracy };
}
