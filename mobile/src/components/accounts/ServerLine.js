import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';

/** Says where a password is about to be sent. */
export default function ServerLine({ changeable }) {
  const { t } = useTranslation('accounts');
  const { serverUrl, canChangeServer, chooseServer } = useSession();
  if (!serverUrl) return null;
  return (
    <Row>
      <Icon name="globe-outline" size={16} />
      <Text variant="caption" color="muted" style={styles.address}>
        {serverUrl}
      </Text>
      {changeable && canChangeServer && (
        <Button variant="plain" label={t('server.change')} onPress={() => chooseServer(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ address: { flex: 1 } });
