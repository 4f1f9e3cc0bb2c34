import { eventType } from '@punchline/rules/schemas/clock';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../ui/ChoiceChips.js';
import DateField from '../ui/DateField.js';
import Field from '../ui/Field.js';
import Stack from '../ui/Stack.js';

export default function CorrectionFields({ action }) {
  const { t } = useTranslation('corrections');
  const { setValue } = useFormContext();
  const [type, reason] = useWatch({ name: ['type', 'reason'] });
  const usualReason = t(`reasons.${action === 'add' ? type : action}`);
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
      <Stack gap="sm">
        <Field name="reason" label={t('reason')} />
        <ChoiceChips
          hideLabel
          label={t('usualReason')}
          options={[{ value: usualReason, label: usualReason, icon: 'flash-outline' }]}
          value={reason}
          onChange={(value) => setValue('reason', value, { shouldValidate: true })}
        />
      </Stack>
    </>
  );
}
