import { noteSchema } from '@punchline/rules/schemas/leads';
import { useTranslation } from 'react-i18next';
import { leadCalls, useLeadWrite } from '../../api/leadWrites.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';

export default function NoteSheet({ lead, onClose }) {
  const { t } = useTranslation('leads');
  const form = useSchemaForm(noteSchema, { text: '' });
  const write = useLeadWrite({
    form,
    toCalls: (note) => [leadCalls.note(lead, note)],
    onDone: onClose,
  });
  return (
    <FormSheet title={t('timeline.addNote')} form={form} write={write} onClose={onClose}>
      <Field name="text" label={t('fields.text')} multiline />
    </FormSheet>
  );
}
