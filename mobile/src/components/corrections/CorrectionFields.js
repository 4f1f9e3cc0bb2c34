import { eventType } from '@punchline/rules/schemas/clock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../ui/ChoiceChips.js';
import DateField from '../ui/DateField.js';
import Field from '../ui/Field.js';

export default function CorrectionFields({ action }) {
  const { t } = useTranslation('corrections');
  const type = useWatch({ name: 'type' });
  return (
    <>
      {action === 'change' && (
        <Field
          name="type"
          as={ChoiceChips}
          label={t('type')}
          options={eventType.options.map((value) => ({ value, label: t(`clock:types.${value}`) }))}
        />
      )}
      {['add', 'change'].includes(action) && (
        <Field name="at" as={DateField} mode="datetime" label={t(`time.${type}`)} />
      )}
      <Field name="reason" label={t('reason')} selectTextOnFocus />
    </>
  );
}
