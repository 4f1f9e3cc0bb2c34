import { signInSchema } from '@punchline/rules/schemas/accounts';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../api/accounts.js';
import EmailField from '../../components/accounts/EmailField.js';
import EntryPage from '../../components/accounts/EntryPage.js';
import NewHereCard from '../../components/accounts/NewHereCard.js';
import PasswordField from '../../components/accounts/PasswordField.js';
import Button from '../../components/ui/Button.js';
import Stack from '../../components/ui/Stack.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const email = useSession().carriedOver?.email ?? '';
  const form = useSchemaForm(signInSchema, { email, password: '' });
  const signIn = useSignIn(form);
  return (
    <EntryPage
      title={t('signIn.title')}
      subtitle={t(email ? 'signIn.signedOut' : 'signIn.subtitle')}
      below={<NewHereCard />}
    >
      <FormProvider {...form}>
        <EmailField next="password" />
        <PasswordField
          enterKeyHint="go"
          onSubmitEditing={form.handleSubmit((values) => signIn.mutate(values))}
        />
        <Stack gap="sm">
          <SubmitButton write={signIn} label={t('signIn.submit')} />
          <Button
            variant="plain"
            label={t('signIn.forgot')}
            onPress={() => navigation.navigate('Forgot', { email: form.getValues('email') })}
          />
        </Stack>
      </FormProvider>
    </EntryPage>
  );
}
