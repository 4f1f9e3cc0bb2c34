import { DAY, HOUR, addDays, datesIn, monthOf } from '@punchline/rules/time';
import { ruleBroken } from '../http/errors.js';
import { isMonthLocked } from '../monthLocks/guard.js';
import { findOrganisation } from '../organisation/queries.js';
import { listHolidays } from './service.js';

const TYPES = ['public', 'bank', 'optional'];

/** One entry for each whole date of a holiday. One that starts in the afternoon has none. */
function wholeDaysOf({ date, start, end, name, type }) {
  const [first, time] = date.split(' ');
  if (time !== '00:00:00') return [];
  // The extra hour keeps a day on which clocks go forward.
  const length = Math.floor((end - start + HOUR) / DAY);
  const isPublic = type === 'public';
  return datesIn(first, addDays(first, length - 1)).map((day) => ({ date: day, name, isPublic }));
}

/** A year's holidays in the organisation's country, or in one of its `regions`, one for each date. */
export async function suggestHolidays({ db }, orgId, { year, region }, language) {
  // Its data takes 11 MB, and most servers never need it.
  const { default: Holidays } = await import('date-holidays');
  const { country } = findOrganisation(db, orgId);
  const source = new Holidays();
  const regions = Object.entries(source.getStates(country, language) ?? {})
    .map(([code, name]) => ({ code, name }))
    .sort((a, b) => a.name.localeCompare(b.name, language));
  if (region && !regions.some(({ code }) => code === region))
    throw ruleBroken('schedules:errors.unknown_choice', { field: 'region' });

  source.init({ country, state: region || undefined }, { types: TYPES });
  const added = new Set(listHolidays(db, orgId, year).map(({ date }) => date));
  const offered = [year - 1, year]
    .flatMap((each) => source.getHolidays(each, language))
    .flatMap(wholeDaysOf)
    .filter(({ date }) => date.startsWith(year))
    .sort((a, b) => a.date.localeCompare(b.date) || b.isPublic - a.isPublic);
  const holidays = offered
    .filter(({ date }, index) => date !== offered[index - 1]?.date)
    .map((holiday) => ({
      ...holiday,
      isAdded: added.has(holiday.date),
      isLocked: isMonthLocked(db, orgId, monthOf(holiday.date)),
    }));
  const countryName = new Intl.DisplayNames(language, { type: 'region' }).of(country);
  return { countryName, regions, holidays };
}
