import { monthOf } from '@punchline/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMonthClose } from '../../api/payroll.js';
import MonthStepper from '../../components/attendance/MonthStepper.js';
import TotalsCard from '../../components/attendance/TotalsCard.js';
import LockButton from '../../components/payroll/LockButton.js';
import MonthStateCard from '../../components/payroll/MonthStateCard.js';
import NobodyToPay from '../../components/payroll/NobodyToPay.js';
import ReopenSheet from '../../components/payroll/ReopenSheet.js';
import UnresolvedCard from '../../components/payroll/UnresolvedCard.js';
import { useMonthToPay } from '../../components/payroll/useMonthToPay.js';
import Button from '../../components/ui/Button.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import Section from '../../components/ui/Section.js';
import { useFormat } from '../../hooks/useFormat.js';

export default function MonthCloseScreen({ navigation, route }) {
  const { t } = useTranslation('payroll');
  const thisMonth = monthOf(useFormat().today());
  const [month, setMonth] = useState(useMonthToPay(route.params));
  const [reopening, setReopening] = useState(false);
  const review = useMonthClose(month);

  const isEmpty = review.data?.people === 0 && !review.data.lock;
  const footers = {
    open: <LockButton review={review.data} />,
    locked: (
      <>
        <Button
          icon="share-outline"
          label={t('export.open')}
          onPress={() => navigation.navigate('PayrollExport', { month })}
        />
        <Button variant="plain" label={t('reopen.button')} onPress={() => setReopening(true)} />
      </>
    ),
  };

  return (
    <Screen title={t('close.title')} footer={!isEmpty && footers[review.data?.state]}>
      <MonthStepper month={month} last={thisMonth} onChange={setMonth} />
      <QueryState query={review}>
        {(data) =>
          isEmpty ? (
            <NobodyToPay />
          ) : (
            <>
              <MonthStateCard review={data} />
              <UnresolvedCard review={data} />
              <Section title={t('totals')}>
                <TotalsCard totals={data.totals} people={data.people} />
              </Section>
            </>
          )
        }
      </QueryState>
      {reopening && <ReopenSheet month={month} onClose={() => setReopening(false)} />}
    </Screen>
  );
}
