import { sumDays } from '@punchline/rules/leave/balance';
import { useTranslation } from 'react-i18next';
import DetailRow from '../ui/DetailRow.js';

/** What a year's balance would be with its `requested` days taken. */
export default function BalanceAfterRow({ balance: { year, remaining, requested } }) {
  const { t } = useTranslation('leave');
  const after = sumDays([remaining, -requested]);
  return (
    <DetailRow
      label={t('balance.after', { year })}
      value={t(after < 0 ? 'balance.short' : 'days', { count: Math.abs(after) })}
      color={after < 0 ? 'danger' : 'text'}
    />
  );
}
