import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';

/** Follows `words` with a number of days, unless none are left of the request. */
export function withLength(words, days, t) {
  if (!days) return words;
  return `${words} · ${days === 0.5 ? t('leave:fields.halfDay') : t('leave:days', { count: days })}`;
}

/** Gives a function that writes a request's dates and days on one line. */
export function useLeaveLine() {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ start, end, days }) => withLength(format.range(start, end), days, t);
}
