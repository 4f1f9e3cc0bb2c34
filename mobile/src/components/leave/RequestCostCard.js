import { useTranslation } from 'react-i18next';
import { useLeavePreview } from '../../api/leave.js';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import DetailRow from '../ui/DetailRow.js';
import QueryState from '../ui/QueryState.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import BalanceAfterRow from './BalanceAfterRow.js';

/** The days that a request would take and the balance it would leave, as the server counts them. */
export default function RequestCostCard({ request }) {
  const { t } = useTranslation('leave');
  return (
    <QueryState query={useLeavePreview(request)} rows={1}>
      {({ days, balances, refusal }) => (
        <Card role="status" aria-live="polite">
          <DetailRow
            label={t(request.userId ? 'record.days' : 'request.days')}
            value={t('days', { count: days })}
            color="primary"
          />
          {balances.map((balance) => (
            <Stack key={balance.year} gap="md">
              <DetailRow
                label={t('balance.now', { year: balance.year })}
                value={t('days', { count: balance.remaining })}
              />
              <BalanceAfterRow balance={balance} />
              {balance.pending > 0 && (
                <Text variant="caption" color="warning">
                  {t('request.alsoPending', { count: balance.pending })}
                </Text>
              )}
            </Stack>
          ))}
          {request.type !== 'annual' && (
            <Text variant="caption" color="muted">
              {t(request.userId ? 'record.noBalance' : 'request.noBalance')}
            </Text>
          )}
          {refusal && <Banner tone="danger" icon="alert-circle" message={refusal.message} />}
        </Card>
      )}
    </QueryState>
  );
}
