import { DEFAULT_LANGUAGE, LANGUAGES } from '@punchline/rules/languages';
import { createInstance } from 'i18next';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useOnResume } from '../hooks/useOnResume.js';
import { resources } from '../locales/index.js';
import { useServices } from './ServicesContext.js';

const STORAGE_KEY = 'punchline.language';
const LanguageContext = createContext(null);

const languageOf = (tag) => tag.split('-')[0];

/** The phone's own variant of the language, such as en-GB, decides how dates and numbers look. */
function pickLocale(chosen, languageTags) {
  const accepted = chosen ? [chosen] : LANGUAGES;
  return (
    languageTags.find((tag) => accepted.includes(languageOf(tag))) ?? chosen ?? DEFAULT_LANGUAGE
  );
}

function createTranslations() {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function LanguageProvider({ children }) {
  const { storage, readLocale } = useServices();
  const [i18n] = useState(createTranslations);
  const [state, setState] = useState(null);

  const actions = useMemo(() => {
    async function load() {
      const chosen = await storage.getItem(STORAGE_KEY);
      const { languageTags, uses24hourClock } = readLocale();
      const locale = pickLocale(chosen, languageTags);
      await i18n.changeLanguage(languageOf(locale));
      setState({ chosen, locale, language: languageOf(locale), uses24hourClock });
    }
    async function choose(language) {
      await (language ? storage.setItem(STORAGE_KEY, language) : storage.removeItem(STORAGE_KEY));
      await load();
    }
    return { load, choose };
  }, [i18n, readLocale, storage]);

  useEffect(() => {
    actions.load();
  }, [actions]);
  useOnResume(actions.load);

  const value = useMemo(() => ({ ...state, choose: actions.choose }), [state, actions]);
  if (!state) return null;
  return (
    <LanguageContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

/** `{ language, locale, chosen, choose }`. `choose(null)` follows the phone again. */
export const useLanguage = () => use(LanguageContext);
