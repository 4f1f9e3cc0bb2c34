import { inviteSchema } from '@punchline/rules/schemas/people';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useCreateInvite, useOpenInvites } from '../../api/invites.js';
import InviteRow from '../../components/people/InviteRow.js';
import InviteSheet from '../../components/people/InviteSheet.js';
import PlaceFields from '../../components/people/PlaceFields.js';
import Field from '../../components/ui/Field.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import Section from '../../components/ui/Section.js';
import Stack from '../../components/ui/Stack.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import Text from '../../components/ui/Text.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export default function InviteScreen({ route }) {
  const { t } = useTranslation('people');
  const invites = useOpenInvites();
  const [shown, setShown] = useState(null);
  const form = useSchemaForm(inviteSchema, {
    meantFor: '',
    role: 'employee',
    teamId: route.params?.teamId ?? null,
    clientId: uuid(),
  });
  const create = useCreateInvite({
    form,
    onSuccess(invite) {
      form.setValue('clientId', uuid());
      form.setValue('meantFor', '');
      setShown(invite);
    },
  });
  return (
    <FormProvider {...form}>
      <Screen
        title={t('invite.title')}
        scroll={false}
        footer={<SubmitButton write={create} label={t('invite.submit')} />}
      >
        <PagedList
          query={invites}
          header={
            <Stack gap="edge">
              <Field
                name="meantFor"
                label={t('invite.meantFor')}
                hint={t('invite.meantForHint')}
                kind="name"
              />
              <PlaceFields />
              <Section title={t('invite.open')} />
            </Stack>
          }
          empty={<Text color="muted">{t('invite.noneOpen')}</Text>}
          renderItem={(invite) => <InviteRow invite={invite} onPress={() => setShown(invite)} />}
        />
        {shown && <InviteSheet invite={shown} onClose={() => setShown(null)} />}
      </Screen>
    </FormProvider>
  );
}
