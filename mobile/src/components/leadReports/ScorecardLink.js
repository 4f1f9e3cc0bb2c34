import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';

export default function ScorecardLink({ period }) {
  const { t } = useTranslation('leadReports');
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        icon="ribbon-outline"
        title={t('scorecard.title')}
        detail={t('scorecard.summary')}
        onPress={() => navigation.navigate('Scorecard', { period })}
      />
    </Card>
  );
}
