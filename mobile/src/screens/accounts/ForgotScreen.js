import { forgotSchema } from '@punchline/rules/schemas/accounts';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestReset, useServerOptions } from '../../api/accounts.js';
import EmailField from '../../components/accounts/EmailField.js';
import EntryPage from '../../components/accounts/EntryPage.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export default function ForgotScreen({ navigation, route }) {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm(forgotSchema, { email: route.params?.email ?? '' });
  const request = useRequestReset({
    form,
    onSuccess: (answer, { email }) => navigation.navigate('Reset', { email }),
  });
  const hasMail = useServerOptions().data?.mailsCodes !== false;
  return (
    <EntryPage
      title={t('forgot.title')}
      subtitle={t(hasMail ? 'forgot.subtitle' : 'forgot.noMail')}
      onBack={navigation.goBack}
    >
      {hasMail && (
        <FormProvider {...form}>
          <EmailField />
          <SubmitButton write={request} label={t('code.send')} />
        </FormProvider>
      )}
    </EntryPage>
  );
}
