import { rejectionSchema } from '@punchline/rules/schemas/leave';
import { useTranslation } from 'react-i18next';
import { useLeaveAction } from '../../api/leave.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { showToast } from '../ui/toast.js';
import RejectionSheet from './RejectionSheet.js';
import { useLeaveLine } from './useLeaveLine.js';

export default function RejectLeaveSheet({ request, onClose }) {
  const { t } = useTranslation('leave');
  const lineOf = useLeaveLine();
  const form = useSchemaForm(rejectionSchema, { reviewNote: '' });
  const reject = useLeaveAction(request.id, 'reject', {
    form,
    onSuccess() {
      onClose();
      showToast({ message: t('review.rejected', { name: request.userName }) });
    },
  });
  return (
    <RejectionSheet
      name={request.userName}
      summary={lineOf(request)}
      form={form}
      write={reject}
      onClose={onClose}
    />
  );
}
