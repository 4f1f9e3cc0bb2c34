import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../ui/ListRow.js';

export default function CorrectionsRow({ waiting }) {
  const navigation = useNavigation();
  const { t } = useTranslation('corrections');
  return (
    <ListRow
      icon="construct-outline"
      tone="warning"
      title={t('title')}
      detail={waiting.map(([kind, count]) => t(`waiting.${kind}`, { count })).join(' · ')}
      onPress={() => navigation.navigate('Corrections')}
    />
  );
}
