import { addDays, monthOf } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import MonthStepper from '../attendance/MonthStepper.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Stepper from '../ui/Stepper.js';

/** A period is a `month` or a `date`. With neither it is today, and moves on at midnight. */
export default function PeriodPicker({ period, onChange, actions }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const today = format.today();
  const { month, date = today } = period;
  const showDay = (day) => onChange({ date: day === today ? undefined : day, month: undefined });
  const showMonth = (chosen) => onChange({ date: undefined, month: chosen });

  function switchTo(unit) {
    if (unit === 'month') showMonth(month ?? monthOf(date));
    else if (month) showDay(month === monthOf(today) ? today : `${month}-01`);
  }

  return (
    <Stack gap="md">
      <Row spread wrap>
        <ChoiceChips
          hideLabel
          label={t('common:range.label')}
          options={['day', 'month'].map((unit) => ({ value: unit, label: t(`units.${unit}`) }))}
          value={month ? 'month' : 'day'}
          onChange={switchTo}
        />
        <Row>{actions}</Row>
      </Row>
      {month ? (
        <MonthStepper month={month} onChange={showMonth} />
      ) : (
        <Stepper label={format.nearDay(date)} onStep={(step) => showDay(addDays(date, step))} />
      )}
    </Stack>
  );
}
