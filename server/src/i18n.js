import { readFileSync, readdirSync } from 'node:fs';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@punchline/rules/languages';
import i18next from 'i18next';

const FOLDER = new URL('../locales/', import.meta.url);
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

function addDateFormat(name, options, toTimestamp) {
  i18n.services.formatter.addCached(name, (language) => {
    const { format } = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return (value) => format(new Date(toTimestamp(value)));
  });
}

// Stored texts keep plain values, which become words in the reader's language:
// {{date, day}}, {{month, month}}, {{time, clock}}, and {{key, term}} or {{keys, terms}} for messages.
addDateFormat('day', { dateStyle: 'medium' }, (date) => date);
addDateFormat('month', { month: 'long', year: 'numeric' }, (month) => month);
addDateFormat('clock', { timeStyle: 'short' }, (time) => `1970-01-01T${time}Z`);
i18n.services.formatter.add('term', (key, language) => i18n.t(key, { lng: language }));
i18n.services.formatter.add('terms', (keys, language) =>
  new Intl.ListFormat(language).format(keys.map((key) => i18n.t(key, { lng: language }))),
);

const translators = Object.fromEntries(
  LANGUAGES.map((language) => [language, i18n.getFixedT(language)]),
);

export const translatorFor = (language) => translators[language];

export const languageOf = (request) => request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;
