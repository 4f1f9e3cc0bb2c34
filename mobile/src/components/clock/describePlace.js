const KILOMETRE = 1000;

export const describeDistance = (metres, { t, format }) =>
  metres < KILOMETRE
    ? t('clock:place.metres', { distance: format.number(Math.round(metres)) })
    : t('clock:place.kilometres', {
        distance: format.number(metres / KILOMETRE, { maximumFractionDigits: 1 }),
      });

/** Coordinates keep their decimal point in every language, so they can be pasted into a map. */
export function describePosition({ lat, lng, accuracy }, words) {
  const point = `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  return accuracy ? `${point} (±${describeDistance(accuracy, words)})` : point;
}
