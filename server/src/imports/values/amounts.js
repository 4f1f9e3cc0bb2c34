import {
  THREE_DECIMAL_CURRENCY,
  decimalMarkOf,
  fromMilli,
  readMoney,
  toMilli,
} from '@punchline/rules/money';
import { plainText } from '../file/cells.js';

const LONGEST_AMOUNT = 60;
const MULTIPLES = { k: 1e3, m: 1e6, million: 1e6, lakh: 1e5, lac: 1e5, cr: 1e7, crore: 1e7 };
const MULTIPLE = new RegExp(`(?<=\\d) ?(${Object.keys(MULTIPLES).join('|')})s?\\b`, 'i');
const EXPONENT = /^\d(?:[.,]\d+)?e[+-]?\d+$/i;

function partsOf(typed) {
  const text = plainText(typed.slice(0, LONGEST_AMOUNT)).replace(/^'/, '');
  const figure = text.replace(MULTIPLE, '');
  return {
    figure,
    multiple: MULTIPLES[MULTIPLE.exec(text)?.[1].toLowerCase()] ?? 1,
    sign: EXPONENT.test(figure) ? '' : figure.replace(/[\d\s.,'’/-]/g, ''),
  };
}

/** "$1,250" is whole dollars, because a dollar has no third decimal. */
function markImpliedBy({ figure, multiple, sign }) {
  if (!sign || multiple > 1 || THREE_DECIMAL_CURRENCY.test(sign)) return undefined;
  return /\d,\d/.test(figure) ? '.' : ',';
}

export const rounded = (value) => fromMilli(toMilli(value));

/** Gives `{ value, sign }` or `{ problem }`. Beyond what the form takes, it reads "5k" and "1.2E+3". */
export function readAmount(text, decimalMark) {
  const parts = partsOf(text);
  const { value, problem } = EXPONENT.test(parts.figure)
    ? { value: Number(parts.figure.replace(',', '.')) }
    : readMoney(parts.figure, decimalMark ?? markImpliedBy(parts));
  return problem ? { problem } : { value: rounded(value * parts.multiple), sign: parts.sign };
}

export const provenDecimalMark = (text) => decimalMarkOf(partsOf(text).figure);

export const isAmbiguousAmount = (text) => readAmount(text).problem === 'ambiguous';

/** The ways that a currency is marked, such as USD and $. */
export const signsOf = (currency) =>
  ['code', 'symbol', 'narrowSymbol'].map(
    (currencyDisplay) =>
      new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
        .formatToParts(0)
        .find(({ type }) => type === 'currency').value,
  );
