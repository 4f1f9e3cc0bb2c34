import { useTranslation } from 'react-i18next';
import EntryPage from '../../components/accounts/EntryPage.js';
import { useConnect } from '../../components/accounts/useConnect.js';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import FieldFrame from '../../components/ui/FieldFrame.js';
import Text from '../../components/ui/Text.js';
import { useSession } from '../../store/SessionContext.js';

export default function InviteServerScreen({ linkedUrl, onBack }) {
  const { t } = useTranslation('accounts');
  const { serverUrl, canChangeServer } = useSession();
  const { connect, isConnecting, error } = useConnect();
  return (
    <EntryPage hideServer title={t('join.title')} subtitle={t('join.checkServer')} onBack={onBack}>
      <FieldFrame label={t('server.address')} error={error}>
        <Card>
          <Text selectable variant="strong" color="primary">
            {linkedUrl}
          </Text>
        </Card>
      </FieldFrame>
      {canChangeServer ? (
        <Button label={t('join.continue')} busy={isConnecting} onPress={() => connect(linkedUrl)} />
      ) : (
        <Banner tone="warning" message={t('join.otherServer', { serverUrl })} />
      )}
    </EntryPage>
  );
}
