import { attentionSettingsSchema } from '@punchline/rules/schemas/attention';
import { useTranslation } from 'react-i18next';
import { useChangeQuietDays } from '../../api/attention.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';

export default function QuietDaysSheet({ quietDays, onClose }) {
  const { t } = useTranslation('attention');
  const form = useSchemaForm(attentionSettingsSchema, { quietDays });
  const save = useChangeQuietDays({ form, onSuccess: onClose });
  return (
    <FormSheet title={t('quiet.title')} form={form} write={save} onClose={onClose}>
      <Field name="quietDays" label={t('quiet.days')} hint={t('quiet.hint')} kind="integer" />
    </FormSheet>
  );
}
