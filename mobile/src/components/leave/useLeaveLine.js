import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';

/** Gives a function that writes a request's dates and days on one line. */
export function useLeaveLine() {
  const { t } = useTranslation('leave');
  const format = useFormat();
  const lengthOf = (days) => (days === 0.5 ? t('fields.halfDay') : t('days', { count: days }));
  return ({ start, end, days }) =>
    [format.range(start, end), days && lengthOf(days)].filter(Boolean).join(' · ');
}
