import { readInviteLink } from '@punchline/rules/inviteLinks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EntryPage from '../../components/accounts/EntryPage.js';
import { useConnect } from '../../components/accounts/useConnect.js';
import Button from '../../components/ui/Button.js';
import TextField from '../../components/ui/TextField.js';

export default function ServerScreen({ navigation, lastUrl = '' }) {
  const { t } = useTranslation('accounts');
  const { connect, isConnecting, error } = useConnect();
  const [address, setAddress] = useState(lastUrl);

  async function submit() {
    const invite = readInviteLink(address);
    const connected = await connect(invite?.server ?? address);
    if (connected && invite) navigation.navigate('Join', { code: invite.code });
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
        enterKeyHint="go"
        onSubmitEditing={submit}
        error={error}
      />
      <Button label={t('server.connect')} busy={isConnecting} onPress={submit} />
    </EntryPage>
  );
}
