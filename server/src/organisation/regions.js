import { getCountries } from 'libphonenumber-js';

function named(codes, type, language) {
  const names = new Intl.DisplayNames(language, { type });
  const { compare } = new Intl.Collator(language);
  return codes
    .map((code) => ({ code, name: names.of(code) }))
    .sort((a, b) => compare(a.name, b.name));
}

/** The choices for an organisation's place. Phones cannot list these themselves. */
export const listRegions = (language) => ({
  timeZones: ['UTC', ...Intl.supportedValuesOf('timeZone')],
  countries: named(getCountries(), 'region', language),
  currencies: named(Intl.supportedValuesOf('currency'), 'currency', language),
});
