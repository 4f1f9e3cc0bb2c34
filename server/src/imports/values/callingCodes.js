import parsePhoneNumber, { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import { plainText } from '../file/cells.js';

const CALLING_CODES = new Set(getCountries().map((country) => getCountryCallingCode(country)));

/** The 91 in "91", "+91", "0091" or "India (+91)". */
export function callingCodeIn(text) {
  const code = /^\D*(?:00)?(\d{1,3})(?:\.0)?\D*$/.exec(plainText(text))?.[1];
  return CALLING_CODES.has(code) ? code : undefined;
}

/** The phone as it is dialled from abroad, if it can be one of that code's. */
export function withCallingCode(phone, code) {
  const number = code && parsePhoneNumber(phone, { defaultCallingCode: code });
  const fits = number?.isPossible() && number.countryCallingCode === code;
  return fits ? number.formatInternational() : undefined;
}
