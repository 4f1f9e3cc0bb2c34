import { fromMilli } from '@punchline/rules/money';
import { addDays } from '@punchline/rules/time';

export const shareOf = (part, whole) => (whole > 0 ? part / whole : null);

export const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** The instants of a range of days, both ends included. Either end may be left open. */
export const periodOf = (calendar, { from, to }) => ({
  startsAt: from ? calendar.startOf(from) : Number.MIN_SAFE_INTEGER,
  endsAt: to ? calendar.startOf(addDays(to, 1)) : Number.MAX_SAFE_INTEGER,
});

/**
 * Adds up, by key, the `{ key, label?, count, valueMilli? }` rows that `read(slice)` gives for each
 * won or lost status. Leads count in the period in which they were closed.
 */
export function outcomesBy(read, statuses, slice) {
  const totals = new Map();
  for (const { id: statusId, kind } of statuses.filter((status) => status.kind !== 'open')) {
    for (const { key, label, count, valueMilli = 0 } of read({
      ...slice,
      statusId,
      basis: 'closedAt',
    })) {
      if (!totals.has(key)) totals.set(key, { key, label, won: 0, lost: 0, wonMilli: 0 });
      totals.get(key)[kind] += count;
      if (kind === 'won') totals.get(key).wonMilli += valueMilli;
    }
  }
  return [...totals.values()].filter(({ won, lost }) => won + lost > 0);
}

export const presentOutcome = ({ won, lost }) => ({
  won,
  lost,
  conversionRate: shareOf(won, won + lost),
});

export const presentTotalOutcome = (rows) => ({
  ...presentOutcome({ won: sumOf(rows, 'won'), lost: sumOf(rows, 'lost') }),
  wonValue: fromMilli(sumOf(rows, 'wonMilli')),
});
