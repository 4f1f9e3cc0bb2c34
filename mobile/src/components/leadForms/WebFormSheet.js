import { leadFormSchema } from '@punchline/rules/schemas/leadForms';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useSaveWebForm } from '../../api/leadForms.js';
import { useTeams } from '../../api/people.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import SelectField from '../ui/SelectField.js';

export default function WebFormSheet({ webForm = {}, onSaved, onClose }) {
  const { t } = useTranslation('leadForms');
  const { id, name = t('defaultName'), teamId = null } = webForm;
  const teams = (useTeams().data ?? []).map((team) => ({ value: team.id, label: team.name }));
  const form = useSchemaForm(leadFormSchema, { name, teamId, clientId: uuid() });
  const hasTeam = useWatch({ control: form.control, name: 'teamId' }) !== null;
  const save = useSaveWebForm(id, {
    form,
    onSuccess(saved) {
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <FormSheet title={t(id ? 'edit' : 'new')} form={form} write={save} onClose={onClose}>
      <Field name="name" label={t('name')} hint={t('nameHint')} />
      <Field
        name="teamId"
        as={SelectField}
        label={t('team')}
        hint={t(hasTeam ? 'teamHint' : 'noTeamHint')}
        options={[...teams, { value: null, label: t('noTeam') }]}
      />
    </FormSheet>
  );
}
