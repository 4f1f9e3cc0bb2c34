import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../store/ConfirmContext.js';
import { useOutbox } from '../../store/OutboxContext.js';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';

export default function SignOutButton() {
  const { t } = useTranslation('accounts');
  const { signOut } = useSession();
  const confirm = useConfirm();
  const count = useOutbox().entries.length;

  async function signOutIfSure() {
    const warning = {
      title: t('signOut.unsent', { count }),
      message: t('signOut.unsentMessage'),
      confirmLabel: t('signOut.anyway'),
      cancelLabel: t('signOut.stay'),
    };
    if (count === 0 || (await confirm(warning))) signOut();
  }

  return (
    <Button
      variant="soft"
      tone="danger"
      icon="log-out-outline"
      label={t('signOut.action')}
      onPress={signOutIfSure}
    />
  );
}
