import { teamSchema } from '@punchline/rules/schemas/people';
import { useTranslation } from 'react-i18next';
import { useCreateTeam } from '../../api/people.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';

export default function TeamSheet({ onClose }) {
  const { t } = useTranslation('people');
  const form = useSchemaForm(teamSchema, { name: '' });
  const create = useCreateTeam({ form, onSuccess: onClose });
  return (
    <FormSheet title={t('teams.new')} form={form} write={create} onClose={onClose}>
      <Field name="name" label={t('teams.name')} kind="name" />
    </FormSheet>
  );
}
