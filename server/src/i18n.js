import { readFileSync, readdirSync } from 'node:fs';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@punchline/rules/languages';
import i18next from 'i18next';

const FOLDER = new URL('../locales/', import.meta.url);
const PHONE_LOCALE = /^[a-z]{2}(-[A-Z]{2}|-\d{3})?(-u-hc-h(12|23))?/;
const MOST_LOCALES_KEPT = 50;

const readJson = (url) => JSON.parse(readFileSync(new URL(url, FOLDER), 'utf8'));

function messagesIn(language) {
  const namespaces = readdirSync(FOLDER, { withFileTypes: true }).filter((entry) =>
    entry.isDirectory(),
  );
  return {
    validation: readJson(import.meta.resolve(`@punchline/rules/locales/${language}.json`)),
    ...Object.fromEntries(
      namespaces.map(({ name }) => [name, readJson(`${name}/${language}.json`)]),
    ),
  };
}

const i18n = i18next.createInstance();
await i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, messagesIn(language)])),
  fallbackLng: DEFAULT_LANGUAGE,
  interpolation: { escapeValue: false },
});

// The library's own cache keeps a formatter for every set of values that it has ever seen.
function addFormat(name, makeFormat) {
  const byLocale = new Map();
  i18n.services.formatter.add(name, (value, locale) => {
    if (byLocale.size > MOST_LOCALES_KEPT) byLocale.clear();
    if (!byLocale.has(locale)) byLocale.set(locale, makeFormat(locale));
    return byLocale.get(locale)(value);
  });
}

const addDateFormat = (name, options, toTimestamp) =>
  addFormat(name, (locale) => {
    const { format } = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (value) => format(new Date(toTimestamp(value)));
  });

// Stored texts keep plain values, which become words in the reader's language:
// {{date, day}}, {{month, month}}, {{time, clock}}, {{count, number}}, {{key, term}} and {{keys, terms}}.
addDateFormat('day', { day: 'numeric', month: 'short', year: 'numeric' }, (date) => date);
addDateFormat('month', { month: 'long', year: 'numeric' }, (month) => month);
addDateFormat('clock', { hour: 'numeric', minute: '2-digit' }, (time) => `1970-01-01T${time}Z`);
addFormat('number', (locale) => new Intl.NumberFormat(locale).format);
const termIn = (locale) => (key) => i18n.t(key, { lng: locale.split('-')[0] });
addFormat('term', termIn);
addFormat(
  'terms',
  (locale) => (keys) => new Intl.ListFormat(locale).format(keys.map(termIn(locale))),
);

const translators = Object.fromEntries(
  LANGUAGES.map((language) => [language, i18n.getFixedT(language)]),
);

export const translatorFor = (language) => translators[language];

export const languageOf = (request) => request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;

/** Speaks the caller's language, with the dates of their region and their 12 or 24-hour clock. */
export function translatorOf(request, language = languageOf(request)) {
  const t = translatorFor(language);
  const [locale] = PHONE_LOCALE.exec(request.headers['accept-language']) ?? [];
  return locale?.startsWith(`${language}-`) ? (key, options) => t(key, { ...options, locale }) : t;
}
