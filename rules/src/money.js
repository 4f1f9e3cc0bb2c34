// Amounts as people type them and spreadsheets write them, for the lead form and the importer.

const SIGN = String.raw`(?:[A-Z]{0,3}\p{Sc}(?:[A-Z]{2})?|(?!MIL|MIO|MLN|BIL|LAC)[A-Z]{3}|[Rr]s\.?|Rp|kr\.?|zł)`;
const CURRENCY = new RegExp(String.raw`^${SIGN}\s*|\s*(?:${SIGN}|/-)$`, 'gu');
// Threes, or India's twos before the last three.
const GROUPED = /^[1-9]\d{0,2}([., '’])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

function readWith(decimalMark, typed) {
  const figures = typed
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY, '');
  const [whole, fraction = '', extra] = figures.replace(/^-/, '').split(decimalMark);
  const isWhole = /^\d*$/.test(whole) || GROUPED.test(whole);
  if (!isWhole || !/^\d*$/.test(fraction) || extra !== undefined || !(whole || fraction))
    return null;
  const size = Number(`${whole.replace(/\D/g, '')}.${fraction}0`);
  return figures.startsWith('-') ? -size : size;
}

/** The decimal mark, '.' or ',', that an amount proves its writer uses. Null if it proves neither. */
export function decimalMarkOf(typed) {
  const possible = ['.', ','].filter((mark) => readWith(mark, typed) !== null);
  return possible.length === 1 ? possible[0] : null;
}

/**
 * Gives `{ value }`, or `{ problem }`: `invalid`, or `ambiguous` for an amount like "1,250", which
 * is 1250 or 1.25. A `decimalMark`, such as the one the rest of a column proves, settles that.
 */
export function readMoney(typed, decimalMark) {
  const [withPoint, withComma] = [readWith('.', typed), readWith(',', typed)];
  if (withPoint === null && withComma === null) return { problem: 'invalid' };
  if (withPoint === null || withComma === null || withPoint === withComma)
    return { value: withPoint ?? withComma };
  return decimalMark ? { value: readWith(decimalMark, typed) } : { problem: 'ambiguous' };
}

export const THREE_DECIMAL_CURRENCY = /BHD|IQD|JOD|KWD|LYD|OMR|TND/;

/**
 * Reads an amount typed on a phone whose numbers use `decimalMark`. That settles "1,250" only where
 * the `currency` agrees: as thousands if it has no third decimal, and as decimals if it has.
 */
export function readTypedMoney(typed, { decimalMark, currency } = {}) {
  const looksDecimal = typed.match(/\d([.,])\d/)?.[1] === decimalMark;
  const isPlain = looksDecimal === THREE_DECIMAL_CURRENCY.test(currency);
  return readMoney(typed, isPlain ? decimalMark : undefined);
}

/** An amount as text that `readMoney` reads back unchanged. */
export const writeMoney = (value) => (readMoney(`${value}`).problem ? `${value}0` : `${value}`);

/** Amounts are stored as whole thousandths, so that sums are exact. */
export const toMilli = (value) => (value == null ? null : Math.round(value * 1000));
export const fromMilli = (milli) => (milli === null ? null : milli / 1000);

/** Whether an amount has at most three decimals, binary noise such as 0.1 + 0.2's aside. */
export const fitsMilli = (value) => Number(value.toPrecision(15)) === fromMilli(toMilli(value));
