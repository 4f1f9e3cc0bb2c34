import { rejectionSchema } from '@punchline/rules/schemas/corrections';
import { useTranslation } from 'react-i18next';
import { useDecideRequest } from '../../api/corrections.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';

export default function RejectRequestSheet({ id, onClose }) {
  const { t } = useTranslation('corrections');
  const form = useSchemaForm(rejectionSchema, { reviewNote: '' });
  const reject = useDecideRequest(id, 'reject', { form, onSuccess: onClose });
  return (
    <FormSheet
      title={t('request.reject')}
      form={form}
      write={reject}
      submitLabel={t('request.reject')}
      submitTone="danger"
      onClose={onClose}
    >
      <Field name="reviewNote" label={t('reason')} multiline />
    </FormSheet>
  );
}
