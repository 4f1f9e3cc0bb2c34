import { MINUTE, daysBetween } from '@punchline/rules/time';
import { instantOf, wallClock } from '@punchline/rules/zone';

const DAY_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
};
const NEARBY_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

// Making an Intl formatter is slow on phones, and every row of a list asks for the same few.
const formatters = new Map();
function formatter(kind, locale, options) {
  const key = JSON.stringify([kind, locale, options]);
  if (!formatters.has(key)) formatters.set(key, new Intl[kind](locale, options));
  return formatters.get(key);
}

/** For a date that stands as a title: Spanish writes days and months in lower case. */
export const capitalised = (text) => text.replace(/^./, (first) => first.toUpperCase());

export const keepTimesWhole = (text) => text.replace(/(:\d\d) (?=[ap]\.?\s?m)/gi, '$1\u00a0');

/** An `instant` is ISO text or milliseconds. Days, months and times of day are as in the API. */
export function createFormat({ locale, uses24hourClock, organisation, t }) {
  const show = (text, options) =>
    formatter('DateTimeFormat', locale, { ...options, timeZone: 'UTC' }).format(new Date(text));
  const number = (value, options) => formatter('NumberFormat', locale, options).format(value);
  const hourCycle = { true: 'h23', false: 'h12' }[uses24hourClock];

  const wall = (instant) => wallClock(organisation.utcOffsets, new Date(instant).getTime());
  const today = () => wall(Date.now()).date;
  const day = (date, style = 'medium') => show(date, DAY_STYLES[style]);
  const clock = (time) =>
    keepTimesWhole(
      show(`1970-01-01T${time}:00Z`, { hour: 'numeric', minute: '2-digit', hourCycle }),
    );
  const time = (instant) => clock(wall(instant).time);
  const isThisYear = (date) => date.slice(0, 4) === today().slice(0, 4);

  function nearDay(date) {
    const word = NEARBY_DAYS[daysBetween(today(), date)];
    return word ? t(`common:days.${word}`) : day(date, isThisYear(date) ? 'weekday' : 'medium');
  }

  return {
    wallClock: wall,
    instantOf: (date, timeOfDay) => instantOf(organisation.utcOffsets, date, timeOfDay),
    today,
    day,
    nearDay,
    clock,
    time,
    dateTime: (instant) => `${nearDay(wall(instant).date)}, ${time(instant)}`,
    range(from, to) {
      const style = isThisYear(from) && isThisYear(to) ? 'short' : 'medium';
      return from === to ? day(from, style) : `${day(from, style)} – ${day(to, style)}`;
    },
    month: (month) => show(`${month}-01`, { month: 'long', year: 'numeric' }),
    // 1 January 2001 was a Monday.
    weekday: (weekday, width = 'short') => show(`2001-01-0${weekday}`, { weekday: width }),
    number: (value, options) => number(value, { maximumFractionDigits: 2, ...options }),
    percent: (rate) =>
      rate == null ? '—' : number(rate, { style: 'percent', maximumFractionDigits: 1 }),
    money: (value) =>
      number(value, {
        style: 'currency',
        currency: organisation.currency,
        minimumFractionDigits: Number.isInteger(value) ? 0 : 2,
        maximumFractionDigits: 3,
      }),
    duration(milliseconds) {
      const minutes = Math.round(milliseconds / MINUTE);
      const parts = { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
      if (!parts.hours) return t('common:duration.minutes', parts);
      return t(parts.minutes ? 'common:duration.both' : 'common:duration.hours', parts);
    },
  };
}
