import { getCountries } from 'libphonenumber-js';
import { IANAZone } from 'luxon';
import { ruleBroken } from '../http/errors.js';

// Node lists these zones by the names that they once had, though it accepts today's.
const RENAMED_ZONES = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Buenos_Aires': 'America/Argentina/Buenos_Aires',
  'America/Catamarca': 'America/Argentina/Catamarca',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Cordoba': 'America/Argentina/Cordoba',
  'America/Godthab': 'America/Nuuk',
  'America/Indianapolis': 'America/Indiana/Indianapolis',
  'America/Jujuy': 'America/Argentina/Jujuy',
  'America/Louisville': 'America/Kentucky/Louisville',
  'America/Mendoza': 'America/Argentina/Mendoza',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

export function requireTimeZone(timeZone, field) {
  if (!IANAZone.isValidZone(timeZone))
    throw ruleBroken('common:errors.unknown_time_zone', { field });
}

function named(codes, type, language) {
  const names = new Intl.DisplayNames(language, { type });
  const { compare } = new Intl.Collator(language);
  return codes
    .map((code) => ({ code, name: names.of(code) }))
    .sort((a, b) => compare(a.name, b.name));
}

const listTimeZones = () =>
  Intl.supportedValuesOf('timeZone')
    .map((zone) => RENAMED_ZONES[zone] ?? zone)
    .sort();

/** The choices for an organisation's place. Phones cannot list these themselves. */
export const listRegions = (language) => ({
  timeZones: [...new Set(['UTC', ...listTimeZones()])],
  countries: named(getCountries(), 'region', language),
  currencies: named(Intl.supportedValuesOf('currency'), 'currency', language),
});
