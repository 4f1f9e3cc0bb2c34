import { verifySchema } from '@punchline/rules/schemas/accounts';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestVerification, useVerifyEmail } from '../../api/profile.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';
import MailedCodeField from '../accounts/MailedCodeField.js';
import ResendButton from '../accounts/ResendButton.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import Sheet from '../ui/Sheet.js';
import SubmitButton from '../ui/SubmitButton.js';
import Text from '../ui/Text.js';
import { showToast } from '../ui/toast.js';

/** `reason` says why it is asked for, when the person came to do something else. */
export default function VerifySheet({ reason, onVerified, onClose }) {
  const { t } = useTranslation('accounts');
  const { user, updateProfile } = useSession();
  const [sent, setSent] = useState(false);
  const form = useSchemaForm(verifySchema, { code: '' });
  const request = useRequestVerification({ onSuccess: () => setSent(true) });
  const verify = useVerifyEmail({
    form,
    onSuccess(profile) {
      updateProfile(profile);
      onVerified?.();
      showToast({ message: t('verify.done') });
    },
  });
  return (
    <Sheet title={t('verify.title')} onClose={onClose}>
      {reason && <Banner message={reason} />}
      <Text color="muted">
        {t(sent ? 'verify.sent' : 'verify.willSend', { email: user.email })}
      </Text>
      {sent ? (
        <FormProvider {...form}>
          <MailedCodeField />
          <SubmitButton write={verify} label={t('verify.submit')} />
          <ResendButton write={request} />
        </FormProvider>
      ) : (
        <Button label={t('code.send')} busy={request.isPending} onPress={() => request.mutate()} />
      )}
    </Sheet>
  );
}
