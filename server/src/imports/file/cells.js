// A cell is text, a number, a boolean, a Date or null. A row is `{ line, cells }`.

const PLACEHOLDER = /^(?:[\p{Pd}?._]*|n\/?[ad]|none|nil|null|nan|unknown|tb[acd]|#n\/a|\\n)$/iu;
const DEVANAGARI_ZERO = 0x966;

export function textOf(cell) {
  if (!(cell instanceof Date)) return String(cell ?? '').trim();
  // A workbook's dates have no zone, and fall a hair short of the second.
  const shown = new Date(Math.round(cell / 1000) * 1000).toJSON() ?? '';
  return shown.replace(/(T00:00:00)?\.000Z$/, '').replace('T', ' ');
}

/** Text with ordinary digits, signs and spaces, and no invisible marks. */
export const plainText = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - DEVANAGARI_ZERO)
    .trim();

/** Empty, or one of the ways that people write "nothing here". */
export const isPlaceholder = (text) => PLACEHOLDER.test(text);

export const filledTexts = ({ cells }) => cells.map(textOf).filter(Boolean);

export const isFilled = ({ cells }) => cells.some((cell) => textOf(cell) !== '');

export const looksLikeEmail = (text) => /[^\s@]@[^\s@.]{1,63}\.\p{L}/u.test(text);

export const looksLikePhone = (text) =>
  /^(?:p:)?[+(]{0,2}(?:\d[\s.()\p{Pd}]{0,3}){9,20}$/u.test(plainText(text));

export const hasContact = (row) =>
  filledTexts(row).some((text) => looksLikeEmail(text) || looksLikePhone(text));
