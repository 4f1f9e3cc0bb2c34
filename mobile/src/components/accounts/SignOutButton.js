import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';

export default function SignOutButton() {
  const { t } = useTranslation('accounts');
  const { signOut } = useSession();
  return (
    <Button
      variant="soft"
      tone="danger"
      icon="log-out-outline"
      label={t('signOut.action')}
      onPress={signOut}
    />
  );
}
