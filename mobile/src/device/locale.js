import { getCalendars, getLocales } from 'expo-localization';

export function readLocale() {
  const locales = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    country: locales[0].regionCode,
    currency: locales[0].currencyCode,
    timeZone,
    uses24hourClock,
  };
}
