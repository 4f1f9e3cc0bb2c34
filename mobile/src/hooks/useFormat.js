import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../locales/format.js';
import { useLanguage } from '../store/LanguageContext.js';
import { useSession } from '../store/SessionContext.js';

/** Dates, times and figures in the reader's language and the organisation's zone and currency. */
export function useFormat() {
  const { locale, uses24hourClock } = useLanguage();
  const { organisation } = useSession();
  const { t } = useTranslation();
  return useMemo(
    () => createFormat({ locale, uses24hourClock, organisation, t }),
    [locale, uses24hourClock, organisation, t],
  );
}
