import { rejectionSchema } from '@punchline/rules/schemas/corrections';
import { useTranslation } from 'react-i18next';
import { useDecideRequest } from '../../api/corrections.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import DetailRow from '../ui/DetailRow.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import { describeChange } from './describeChange.js';

export default function RejectRequestSheet({ request, onClose }) {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  const form = useSchemaForm(rejectionSchema, { reviewNote: '' });
  const reject = useDecideRequest(request.id, 'reject', { form, onSuccess: onClose });
  return (
    <FormSheet
      title={t('request.reject')}
      form={form}
      write={reject}
      submitLabel={t('request.reject')}
      submitTone="danger"
      onClose={onClose}
    >
      <DetailRow label={request.name} value={describeChange(request, { t, format })} />
      <Field name="reviewNote" label={t('reason')} multiline />
    </FormSheet>
  );
}
