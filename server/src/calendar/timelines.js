// A timeline is a list of `{ fromDate, value }`, oldest first. Each value holds until the next.

export const valueOn = (timeline, date, otherwise = null) => {
  const entry = timeline?.findLast(({ fromDate }) => fromDate <= date);
  return entry ? entry.value : otherwise;
};

/** Every value that holds on a date or after it. */
export const valuesFrom = (timeline = [], date, otherwise) => [
  valueOn(timeline, date, otherwise),
  ...timeline.filter(({ fromDate }) => fromDate > date).map(({ value }) => value),
];
