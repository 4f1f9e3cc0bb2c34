import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';

/** Gives a function that writes a request's dates and days on one line. */
export function useLeaveLine() {
  const { t } = useTranslation('leave');
  const format = useFormat();
  return ({ start, end, days }) =>
    days ? `${format.range(start, end)} · ${t('days', { count: days })}` : format.range(start, end);
}
