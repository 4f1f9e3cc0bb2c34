import { rejectionSchema } from '@punchline/rules/schemas/leave';
import { useTranslation } from 'react-i18next';
import { useLeaveAction } from '../../api/leave.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import Text from '../ui/Text.js';
import { showToast } from '../ui/toast.js';
import { useLeaveLine } from './useLeaveLine.js';

export default function RejectSheet({ request, onClose }) {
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
    <FormSheet
      title={t('review.reject')}
      form={form}
      write={reject}
      submitLabel={t('common:actions.reject')}
      submitTone="danger"
      onClose={onClose}
    >
      <Text color="muted">{lineOf(request)}</Text>
      <Field
        name="reviewNote"
        label={t('fields.reason')}
        hint={t('fields.readBy', { name: request.userName })}
        multiline
      />
    </FormSheet>
  );
}
