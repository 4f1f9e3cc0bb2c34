import { MANAGERS } from '@punchline/rules/roles';
import { teamSchema } from '@punchline/rules/schemas/people';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { usePeople, useSaveTeam } from '../../api/people.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import SelectField from '../ui/SelectField.js';

/** Edits `team`, or adds one. */
export default function TeamSheet({ team, nameOnly, onSaved, onClose }) {
  const { t } = useTranslation('people');
  const { id, name = '', supervisorId = null, supervisorName } = team ?? {};
  const form = useSchemaForm(teamSchema, { name, supervisorId, clientId: uuid() });
  const save = useSaveTeam(id, {
    form,
    onSuccess(saved) {
      onSaved?.(saved);
      onClose();
    },
  });
  const candidates = (usePeople().data ?? [])
    .filter((person) => person.active && MANAGERS.includes(person.role))
    .map((person) => ({ value: person.id, label: person.name }));
  return (
    <FormSheet
      title={t(team ? 'teams.edit' : 'teams.new')}
      form={form}
      write={save}
      onClose={onClose}
    >
      <Field name="name" label={t('teams.name')} kind="name" />
      {!nameOnly && (
        <Field
          name="supervisorId"
          as={SelectField}
          label={t('common:roles.supervisor')}
          hint={t('teams.supervisorHint')}
          options={[{ value: null, label: t('teams.noSupervisor') }, ...candidates]}
          fallback={supervisorName}
        />
      )}
    </FormSheet>
  );
}
