import { revocationSchema } from '@punchline/rules/schemas/leave';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useLeaveAction } from '../../api/leave.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import Text from '../ui/Text.js';
import DateSpanFields from './DateSpanFields.js';

export default function RevokeSheet({ request: { id, userName, start, end }, onClose }) {
  const { t } = useTranslation('leave');
  const form = useSchemaForm(revocationSchema, { start, end, reason: '', clientId: uuid() });
  const revoke = useLeaveAction(id, 'revoke', { form, onSuccess: onClose });
  return (
    <FormSheet
      title={t('revoke.title')}
      form={form}
      write={revoke}
      submitLabel={t('revoke.submit')}
      submitTone="danger"
      onClose={onClose}
    >
      <Text color="muted">{t('revoke.message')}</Text>
      {start !== end && <DateSpanFields min={start} max={end} />}
      <Field
        name="reason"
        label={t('fields.reason')}
        hint={t('fields.readBy', { name: userName })}
        multiline
      />
    </FormSheet>
  );
}
