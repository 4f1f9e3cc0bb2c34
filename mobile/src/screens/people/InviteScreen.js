import { ROLES, inviteSchema } from '@punchline/rules/schemas/people';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateInvite, useTeams } from '../../api/people.js';
import InviteSheet from '../../components/people/InviteSheet.js';
import ChoiceChips from '../../components/ui/ChoiceChips.js';
import Field from '../../components/ui/Field.js';
import Screen from '../../components/ui/Screen.js';
import SelectField from '../../components/ui/SelectField.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export default function InviteScreen() {
  const { t } = useTranslation('people');
  const form = useSchemaForm(inviteSchema, { role: 'employee', teamId: null });
  const create = useCreateInvite({ form });
  const roles = ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }));
  const teams = (useTeams().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <FormProvider {...form}>
      <Screen
        title={t('invite.title')}
        footer={<SubmitButton write={create} label={t('invite.submit')} />}
      >
        <Field name="role" as={ChoiceChips} label={t('role')} options={roles} />
        <Field
          name="teamId"
          as={SelectField}
          label={t('team')}
          options={[{ value: null, label: t('noTeam') }, ...teams]}
        />
        {create.data && <InviteSheet invite={create.data} onClose={create.reset} />}
      </Screen>
    </FormProvider>
  );
}
