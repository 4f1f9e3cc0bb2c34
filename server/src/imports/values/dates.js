import { LANGUAGES } from '@punchline/rules/languages';
import { fold } from '@punchline/rules/text';
import { DAY } from '@punchline/rules/time';
import { DateTime, Info } from 'luxon';
import { plainText, textOf } from '../file/cells.js';

const LONGEST_DATE = 60;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const TIME =
  /(?:t|,? (?:at )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)? ?(?:([+-]\d\d?):?(\d\d)?)?$/;
const MONTHS = LANGUAGES.map((locale) => Info.months('long', { locale }).map(fold));
const WEEKDAY = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?|\p{L}+,) /u;

const monthOf = (word) =>
  Math.max(...MONTHS.map((names) => names.findIndex((name) => name.startsWith(word)))) + 1;

const fullYear = (year) => Number(year) + (year.length > 2 ? 0 : year < 70 ? 2000 : 1900);

/** The day as `{ dayFirst, monthFirst }`, which differ only where the order is open. */
function daysIn(text) {
  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const words = text.match(/[\p{L}\p{M}]{3,}|मई/gu) ?? [];
  const dayOf = (year, month, day) => ({ year: fullYear(year), month: +month, day: +day });
  const always = (day) => ({ dayFirst: day, monthFirst: day });
  const [first, second, third] = numbers;
  if (words.length === 1 && numbers.length === 2) {
    const [year, day] = first.length === 4 ? numbers : [second, first];
    return always(dayOf(year, monthOf(words[0]), day));
  }
  if (words.length > 0 || numbers.length !== 3) return {};
  if (first.length === 4) return always(dayOf(first, second, third));
  return { dayFirst: dayOf(third, second, first), monthFirst: dayOf(third, first, second) };
}

function timeIn(text) {
  const [, hour = 0, minute = 0, second = 0, fraction = 0, half, utc, hours, minutes = '00'] =
    TIME.exec(text) ?? [];
  return {
    hour: half ? (hour % 12) + (half === 'p' ? 12 : 0) : +hour,
    minute: +minute,
    second: +second,
    millisecond: Number(`${fraction}00`.slice(0, 3)),
    zone: hours ? `UTC${hours}:${minutes}` : utc && 'UTC',
  };
}

/** A date that lost its format in a spreadsheet is a count of days, and a database's of seconds. */
function spelledOut(text) {
  if (/^[3-6]\d{4}(?:[.,]\d+)?$/.test(text))
    return textOf(new Date(SPREADSHEET_EPOCH + text.replace(',', '.') * DAY));
  return /^1\d{9}(?:\d{3})?$/.test(text) ? new Date(+text.padEnd(13, '0')).toISOString() : text;
}

/** `[order, parts]` for each order in which the text could be a date. */
function readingsOf(typed) {
  if (typed.length > LONGEST_DATE) return [];
  const text = fold(spelledOut(plainText(typed))).replace(WEEKDAY, '');
  return Object.entries(daysIn(text.replace(TIME, '')))
    .filter(([, { year, month }]) => year >= 1970 && month >= 1 && month <= 12)
    .map(([order, day]) => [order, { ...day, ...timeIn(text) }]);
}

export const looksLikeDate = (text) => readingsOf(text).length > 0;

/** The order, `dayFirst` or `monthFirst`, that a date proves its writer uses. */
export function dateOrderOf(text) {
  const readings = readingsOf(text);
  return readings.length === 1 ? readings[0][0] : null;
}

export const isAmbiguousDate = (text) =>
  new Set(readingsOf(text).map(([, parts]) => parts.day)).size > 1;

/** The instant, or null. A time with no zone of its own is in `timeZone`. */
export function readDate(text, order, timeZone) {
  const readings = readingsOf(text);
  const [, reading] = readings.find(([name]) => name === order) ?? readings[0] ?? [];
  if (!reading) return null;
  const { zone = timeZone, ...parts } = reading;
  const time = DateTime.fromObject(parts, { zone });
  return time.isValid ? time.toMillis() : null;
}
