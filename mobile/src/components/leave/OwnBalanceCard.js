import { useTranslation } from 'react-i18next';
import { useLeaveBalance } from '../../api/leave.js';
import Card from '../ui/Card.js';
import QueryState from '../ui/QueryState.js';
import Text from '../ui/Text.js';
import BalanceTiles from './BalanceTiles.js';

/** The signed-in person's balance for this year, above any `children`. */
export default function OwnBalanceCard({ children }) {
  const { t } = useTranslation('leave');
  return (
    <QueryState query={useLeaveBalance()} rows={1}>
      {(balance) => (
        <Card>
          <Text variant="label" color="muted">
            {t('balance.ofYear', { year: balance.year })}
          </Text>
          <BalanceTiles balance={balance} />
          {children}
        </Card>
      )}
    </QueryState>
  );
}
