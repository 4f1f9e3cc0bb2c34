import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWaitingCorrections } from '../../api/corrections.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';

export default function CorrectionsCard() {
  const navigation = useNavigation();
  const { t } = useTranslation('corrections');
  const { data = {} } = useWaitingCorrections();
  const waiting = Object.entries(data).filter(([, count]) => count > 0);
  if (waiting.length === 0) return null;
  return (
    <Card flush>
      <ListRow
        icon="construct-outline"
        tone="warning"
        title={t('title')}
        detail={waiting.map(([kind, count]) => t(`waiting.${kind}`, { count })).join(' · ')}
        onPress={() => navigation.navigate('Corrections')}
      />
    </Card>
  );
}
