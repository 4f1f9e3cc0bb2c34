import { newReminderSchema } from '@punchline/rules/schemas/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useDeleteReminder, useSaveReminder } from '../../api/reminders.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from '../ui/Button.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import FollowUpField from './FollowUpField.js';

/** Changes a `reminder`, or makes one when given only its `leadId`. */
export default function ReminderSheet({ reminder, onClose }) {
  const { t } = useTranslation('reminders');
  const confirm = useConfirm();
  const { id, leadId, dueAt = null, note = '' } = reminder;
  const [clientId] = useState(() => uuid());
  const form = useSchemaForm(newReminderSchema, { leadId, dueAt, note, clientId });
  const save = useSaveReminder(id, { form, onSuccess: onClose });
  const remove = useDeleteReminder({ onSuccess: onClose });

  async function askToDelete() {
    const question = { title: t('deleteQuestion'), confirmLabel: t('common:actions.delete') };
    if (await confirm(question)) remove.mutate(id);
  }

  return (
    <FormSheet title={t(id ? 'edit' : 'new')} form={form} write={save} onClose={onClose}>
      <Field name="dueAt" as={FollowUpField} required />
      <Field name="note" label={t('fields.note')} placeholder={t('fields.noteExample')} />
      {id && (
        <Button
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t('delete')}
          busy={remove.isPending}
          onPress={askToDelete}
        />
      )}
    </FormSheet>
  );
}
