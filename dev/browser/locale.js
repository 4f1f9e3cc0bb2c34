// A browser does not tell its region's currency.
const CURRENCIES = { US: 'USD', GB: 'GBP', IN: 'INR', ES: 'EUR', MX: 'MXN' };

export function readLocale() {
  const { region } = new Intl.Locale(navigator.language).maximize();
  return {
    languageTags: navigator.languages,
    country: region,
    currency: CURRENCIES[region] ?? null,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24hourClock: null,
  };
}
