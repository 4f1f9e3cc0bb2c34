import { monthOf } from '@punchline/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePayroll } from '../../api/payroll.js';
import { useFormat } from '../../hooks/useFormat.js';
import TotalsCard from '../attendance/TotalsCard.js';
import Banner from '../ui/Banner.js';
import QueryState from '../ui/QueryState.js';
import Section from '../ui/Section.js';
import NobodyToPay from './NobodyToPay.js';
import StillInBanner from './StillInBanner.js';

/** What the file will add up to, and whether that can still change. */
export default function PayrollPreview({ range }) {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  const navigation = useNavigation();
  const today = format.today();
  const payroll = usePayroll(range);
  const month = monthOf(range.to);
  const settle = {
    label: t('corrections:title'),
    onPress: () => navigation.navigate('Corrections'),
  };
  const lockMonth = {
    label: t('close.title'),
    onPress: () => navigation.navigate('MonthClose', { month }),
  };
  return (
    <Section title={format.range(range.from, range.to)}>
      <QueryState query={payroll} rows={2}>
        {({ totals, rows, locked }) =>
          rows.length === 0 ? (
            <NobodyToPay />
          ) : (
            <>
              {totals.unresolved > 0 && (
                <Banner
                  tone="danger"
                  icon="alert-circle"
                  message={t('export.unresolved', { count: totals.unresolved })}
                  action={settle}
                />
              )}
              {range.from <= today && today <= range.to && <StillInBanner />}
              <TotalsCard totals={totals} people={rows.length} />
              <Banner
                tone={locked ? 'success' : 'warning'}
                icon={locked ? 'lock-closed' : 'lock-open'}
                message={t(locked ? 'export.final' : 'export.mayChange')}
                action={!locked && month < monthOf(today) && lockMonth}
              />
            </>
          )
        }
      </QueryState>
    </Section>
  );
}
