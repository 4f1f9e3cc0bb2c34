import { yearOf } from '@punchline/rules/leave/balance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import AdjustmentSheet from './AdjustmentSheet.js';
import AllowanceSheet from './AllowanceSheet.js';

export default function BalanceActions({ balance }) {
  const { t } = useTranslation('leave');
  const [sheet, setSheet] = useState(null);
  const isPast = balance.year < yearOf(useFormat().today());
  const close = () => setSheet(null);
  return (
    <>
      <ListCard>
        <ListRow
          icon="swap-vertical-outline"
          title={t('adjust.title')}
          onPress={() => setSheet('adjust')}
        />
        {!isPast && (
          <ListRow
            icon="create-outline"
            title={t('allowance.title')}
            onPress={() => setSheet('allowance')}
          />
        )}
      </ListCard>
      {sheet === 'adjust' && <AdjustmentSheet balance={balance} onClose={close} />}
      {sheet === 'allowance' && <AllowanceSheet balance={balance} onClose={close} />}
    </>
  );
}
