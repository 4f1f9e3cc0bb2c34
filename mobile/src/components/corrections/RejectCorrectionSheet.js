import { rejectionSchema } from '@punchline/rules/schemas/corrections';
import { useTranslation } from 'react-i18next';
import { useDecideRequest } from '../../api/corrections.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import RejectionSheet from '../leave/RejectionSheet.js';
import { describeRequest } from './describeChange.js';

export default function RejectCorrectionSheet({ request, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(rejectionSchema, { reviewNote: '' });
  const reject = useDecideRequest(request.id, 'reject', { form, onSuccess: onClose });
  return (
    <RejectionSheet
      name={request.name}
      summary={describeRequest(request, { t, format })}
      form={form}
      write={reject}
      onClose={onClose}
    />
  );
}
