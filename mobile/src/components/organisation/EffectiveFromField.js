import { EFFECTIVE_WITHIN_DAYS } from '@punchline/rules/schemas/schedules';
import { addDays } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import DateField from '../ui/DateField.js';
import Field from '../ui/Field.js';

/** Left empty it means the server's today, which a form kept open overnight would not know. */
export default function EffectiveFromField({ mayBeAhead }) {
  const { t } = useTranslation('organisation');
  const today = useFormat().today();
  return (
    <Field
      name="effectiveFrom"
      as={DateField}
      label={t('effectiveFrom.label')}
      hint={t('effectiveFrom.hint')}
      placeholder={t('common:days.today')}
      min={addDays(today, -EFFECTIVE_WITHIN_DAYS)}
      max={mayBeAhead ? addDays(today, EFFECTIVE_WITHIN_DAYS) : today}
    />
  );
}
