import { AUTO_OWNER, teamsToRouteTo } from '@punchline/rules/leads';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../api/people.js';
import { useSession } from '../../store/SessionContext.js';
import Field from '../ui/Field.js';
import IconBadge from '../ui/IconBadge.js';
import SelectField from '../ui/SelectField.js';
import { useAssigneeOptions } from './useLeadOptions.js';

/** A person, or "Assign automatically", which asks for the team only when there are several. */
export default function OwnerFields({ ownerName }) {
  const { t } = useTranslation('leads');
  const { user } = useSession();
  const { setValue } = useFormContext();
  const [ownerId, teamId] = useWatch({ name: ['ownerId', 'teamId'] });
  const people = useAssigneeOptions();
  const teams = teamsToRouteTo(user, useTeams().data ?? []);
  const automatic = {
    value: AUTO_OWNER,
    label: t('auto.label'),
    detail: t('auto.detail'),
    leading: <IconBadge icon="shuffle" size={36} />,
  };

  function chooseOwner(value) {
    setValue('ownerId', value, { shouldValidate: true });
    if (value !== AUTO_OWNER) setValue('teamId', null);
    else if (!teamId)
      setValue('teamId', (teams.find(({ id }) => id === user.teamId) ?? teams[0]).id);
  }

  return (
    <>
      <Field
        name="ownerId"
        as={SelectField}
        label={t('fields.ownerId')}
        options={teams.length > 0 ? [automatic, ...people] : people}
        fallback={ownerId === AUTO_OWNER ? automatic.label : ownerName}
        onChange={chooseOwner}
      />
      {ownerId === AUTO_OWNER && teams.length > 1 && (
        <Field
          name="teamId"
          as={SelectField}
          label={t('auto.team')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  );
}
