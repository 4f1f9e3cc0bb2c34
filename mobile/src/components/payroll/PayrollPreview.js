import { useTranslation } from 'react-i18next';
import { usePayroll } from '../../api/payroll.js';
import TotalsCard from '../attendance/TotalsCard.js';
import Banner from '../ui/Banner.js';
import QueryState from '../ui/QueryState.js';
import Section from '../ui/Section.js';

/** What the file will add up to, and whether that can still change. */
export default function PayrollPreview({ range }) {
  const { t } = useTranslation('payroll');
  const payroll = usePayroll(range);
  return (
    <Section title={t('totals')}>
      <QueryState query={payroll} rows={2}>
        {({ totals, rows, locked }) => (
          <>
            <TotalsCard totals={totals} people={rows.length} />
            <Banner
              tone={locked ? 'success' : 'warning'}
              icon={locked ? 'lock-closed' : 'lock-open'}
              message={t(locked ? 'export.final' : 'export.mayChange')}
            />
          </>
        )}
      </QueryState>
    </Section>
  );
}
