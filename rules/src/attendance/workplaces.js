const EARTH_RADIUS = 6_371_000;

const radians = (degrees) => (degrees * Math.PI) / 180;
const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

function metresBetween(a, b) {
  const narrowing = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  const span = haversine(b.lat - a.lat) + narrowing * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS * Math.asin(Math.sqrt(Math.min(span, 1)));
}

/** The workplace a position is at, allowing for its accuracy, or the nearest and how far it is. */
export function matchWorkplace(workplaces, { lat, lng, accuracy }) {
  if (lat == null || workplaces.length === 0) return { workplace: null, metresAway: null };
  const nearestFirst = workplaces
    .map((place) => ({ ...place, distance: metresBetween(place, { lat, lng }) }))
    .sort((a, b) => a.distance - b.distance);
  const inside = nearestFirst.find(({ distance, radius }) => distance <= radius + (accuracy ?? 0));
  if (inside) return { workplace: inside.name, metresAway: null };
  return { workplace: nearestFirst[0].name, metresAway: Math.round(nearestFirst[0].distance) };
}
