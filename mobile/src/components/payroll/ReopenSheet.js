import { reopenSchema } from '@punchline/rules/schemas/payroll';
import { useTranslation } from 'react-i18next';
import { useReopenMonth } from '../../api/payroll.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import Text from '../ui/Text.js';

export default function ReopenSheet({ month, onClose }) {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  const form = useSchemaForm(reopenSchema, { reason: '' });
  const reopen = useReopenMonth(month, { form, onSuccess: onClose });
  return (
    <FormSheet
      title={t('reopen.title', { month: format.month(month) })}
      submitLabel={t('reopen.confirm')}
      form={form}
      write={reopen}
      onClose={onClose}
    >
      <Text color="muted">{t('reopen.message')}</Text>
      <Field name="reason" label={t('reopen.reason')} />
    </FormSheet>
  );
}
