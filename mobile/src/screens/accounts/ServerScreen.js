import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPunchlineServer } from '../../api/accounts.js';
import EntryPage from '../../components/accounts/EntryPage.js';
import Button from '../../components/ui/Button.js';
import TextField from '../../components/ui/TextField.js';
import { useSession } from '../../store/SessionContext.js';

function toServerUrl(typed) {
  const address = typed.trim().toLowerCase().replace(/\/+$/, '');
  return /^https?:\/\//.test(address) ? address : `https://${address}`;
}

export default function ServerScreen() {
  const { t } = useTranslation('accounts');
  const { chooseServer } = useSession();
  const [address, setAddress] = useState('');
  const [state, setState] = useState('typing');

  async function check() {
    setState('checking');
    const serverUrl = toServerUrl(address);
    if (address.trim() && (await isPunchlineServer(serverUrl))) chooseServer(serverUrl);
    else setState('failed');
  }

  return (
    <EntryPage title={t('server.title')} subtitle={t('server.subtitle')}>
      <TextField
        label={t('server.address')}
        kind="url"
        icon="globe-outline"
        placeholder="punchline.example.com"
        value={address}
        onChange={setAddress}
        onSubmitEditing={check}
        error={state === 'failed' ? t('server.notFound') : undefined}
      />
      <Button label={t('server.connect')} busy={state === 'checking'} onPress={check} />
    </EntryPage>
  );
}
