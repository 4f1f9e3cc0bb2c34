import { inviteMailSchema } from '@punchline/rules/schemas/people';
import { useTranslation } from 'react-i18next';
import { useMailInvite } from '../../api/invites.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';
import EmailField from '../accounts/EmailField.js';
import VerifySheet from '../profile/VerifySheet.js';
import FormSheet from '../ui/FormSheet.js';
import { showToast } from '../ui/toast.js';

export default function InviteMailSheet({ invite, onSent, onClose }) {
  const { t } = useTranslation('people');
  const { user } = useSession();
  const form = useSchemaForm(inviteMailSchema, { email: invite.mailedTo ?? '' });
  const mail = useMailInvite(invite.id, {
    form,
    onSuccess({ mailedTo }) {
      onSent();
      showToast({ message: t('invite.mailed', { email: mailedTo }) });
    },
  });
  if (!user.emailVerified)
    return <VerifySheet reason={t('invite.verifyFirst')} onClose={onClose} />;
  return (
    <FormSheet
      title={t('invite.mail')}
      form={form}
      write={mail}
      submitLabel={t('invite.send')}
      onClose={onClose}
    >
      <EmailField label={t('invite.recipient')} autoComplete="off" />
    </FormSheet>
  );
}
