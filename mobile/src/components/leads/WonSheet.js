import { leadChangesSchema } from '@punchline/rules/schemas/leads';
import { useTranslation } from 'react-i18next';
import FormSheet from '../ui/FormSheet.js';
import ValueField from './ValueField.js';
import { withoutEmptyValue } from './leadFormValues.js';
import { useValueForm } from './useValueForm.js';

export default function WonSheet({ statusId, write, onClose }) {
  const { t } = useTranslation('leads');
  const form = useValueForm(leadChangesSchema, { statusId, value: '' });
  return (
    <FormSheet
      title={t('won.title')}
      form={form}
      write={{ ...write, mutate: (change) => write.mutate(withoutEmptyValue(change)) }}
      submitLabel={t('won.confirm')}
      onClose={onClose}
    >
      <ValueField label={t('won.value')} hint={t('won.hint')} />
    </FormSheet>
  );
}
