import { leadChangesSchema } from '@punchline/rules/schemas/leads';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import LostReasonField from './LostReasonField.js';

export default function LostSheet({ statusId, write, onClose }) {
  const { t } = useTranslation('leads');
  const form = useSchemaForm(leadChangesSchema, { statusId, lostReason: '' });
  return (
    <FormSheet
      title={t('lost.title')}
      form={form}
      write={write}
      submitLabel={t('lost.confirm')}
      onClose={onClose}
    >
      <Field name="lostReason" as={LostReasonField} />
    </FormSheet>
  );
}
