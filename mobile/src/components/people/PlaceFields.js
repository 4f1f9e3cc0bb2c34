import { ROLES } from '@punchline/rules/schemas/people';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../ui/ChoiceChips.js';
import Field from '../ui/Field.js';
import TeamField from './TeamField.js';

/** A form's `role` and `teamId`. */
export default function PlaceFields({ teamName }) {
  const { t } = useTranslation('people');
  const role = useWatch({ name: 'role' });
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
      <Field name="teamId" as={TeamField} label={t('team')} fallback={teamName} />
    </>
  );
}
