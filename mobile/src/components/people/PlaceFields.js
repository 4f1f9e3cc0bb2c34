import { ROLES } from '@punchline/rules/roles';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../api/people.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import Field from '../ui/Field.js';
import TeamField from './TeamField.js';

/** A form's `role` and `teamId`. */
export default function PlaceFields({ teamName }) {
  const { t } = useTranslation('people');
  const [role, teamId] = useWatch({ name: ['role', 'teamId'] });
  const { dirtyFields } = useFormState();
  const isVacant = useTeams().data?.some((team) => team.id === teamId && !team.supervisorId);
  const takesTeamOn = role === 'supervisor' && isVacant && (dirtyFields.role || dirtyFields.teamId);
  const roles = ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }));
  return (
    <>
      <Field
        name="role"
        as={ChoiceChips}
        label={t('role')}
        hint={t(`roleHints.${role}`)}
        options={roles}
      />
      <Field
        name="teamId"
        as={TeamField}
        label={t('team')}
        hint={takesTeamOn ? t('teams.takenOn') : undefined}
        fallback={teamName}
      />
    </>
  );
}
