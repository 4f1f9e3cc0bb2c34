import { resetSchema } from '@punchline/rules/schemas/accounts';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestReset, useResetPassword } from '../../api/accounts.js';
import EntryPage from '../../components/accounts/EntryPage.js';
import MailedCodeField from '../../components/accounts/MailedCodeField.js';
import PasswordField from '../../components/accounts/PasswordField.js';
import ResendButton from '../../components/accounts/ResendButton.js';
import Stack from '../../components/ui/Stack.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export default function ResetScreen({ navigation, route }) {
  const { t } = useTranslation('accounts');
  const { email } = route.params;
  const form = useSchemaForm(resetSchema, { email, code: '', password: '' });
  const reset = useResetPassword(form);
  const resend = useRequestReset();
  return (
    <EntryPage
      title={t('reset.title')}
      subtitle={t('reset.subtitle', { email })}
      onBack={navigation.goBack}
    >
      <FormProvider {...form}>
        <MailedCodeField />
        <PasswordField isNew label={t('fields.newPassword')} />
        <Stack gap="sm">
          <SubmitButton write={reset} label={t('reset.submit')} />
          <ResendButton write={resend} input={{ email }} />
        </Stack>
      </FormProvider>
    </EntryPage>
  );
}
