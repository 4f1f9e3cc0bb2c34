import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOutOthers } from '../../api/profile.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';
import { showToast } from '../ui/toast.js';
import PasswordSheet from './PasswordSheet.js';

export default function SecurityCard() {
  const { t } = useTranslation('accounts');
  const confirm = useConfirm();
  const [changing, setChanging] = useState(false);
  const signOutOthers = useSignOutOthers({
    onSuccess: () => showToast({ message: t('otherDevices.done') }),
  });

  async function signOutIfSure() {
    const question = {
      title: t('otherDevices.title'),
      message: t('otherDevices.message'),
      confirmLabel: t('otherDevices.confirm'),
    };
    if (await confirm(question)) signOutOthers.mutate();
  }

  return (
    <Section title={t('profile.security')}>
      <ListCard>
        <ListRow icon="key-outline" title={t('password.title')} onPress={() => setChanging(true)} />
        <ListRow
          icon="phone-portrait-outline"
          title={t('otherDevices.title')}
          onPress={signOutIfSure}
        />
      </ListCard>
      {changing && <PasswordSheet onClose={() => setChanging(false)} />}
    </Section>
  );
}
