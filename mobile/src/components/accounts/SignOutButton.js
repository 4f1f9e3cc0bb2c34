import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../store/ConfirmContext.js';
import { useOutbox } from '../../store/OutboxContext.js';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';

/** Given an `invite`, `{ server, code }`, it goes on to join with it. */
export default function SignOutButton({ invite }) {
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
    if (count === 0 || (await confirm(warning))) signOut(invite);
  }

  return (
    <Button
      variant="soft"
      tone="danger"
      icon="log-out-outline"
      label={t(invite ? 'signOut.andJoin' : 'signOut.action')}
      onPress={signOutIfSure}
    />
  );
}
