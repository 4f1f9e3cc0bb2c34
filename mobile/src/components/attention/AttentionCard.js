import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAttention } from '../../api/attention.js';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';

const REASONS_SHOWN = 2;

export default function AttentionCard() {
  const navigation = useNavigation();
  const { t } = useTranslation('attention');
  const format = useFormat();
  const { data } = useAttention();
  if (!data?.total) return null;
  const { imported, ...counted } = data.reasons;
  const mostPressing = Object.entries(counted)
    .filter(([, count]) => count > 0)
    .slice(0, REASONS_SHOWN)
    .map(([reason, count]) => `${t(`reasons.${reason}`)}: ${format.number(count)}`);
  return (
    <Card flush>
      <ListRow
        icon="flame-outline"
        tone="warning"
        title={t('count', { count: data.total })}
        detail={mostPressing.join(' · ')}
        onPress={() => navigation.navigate('NeedsAttention')}
      />
    </Card>
  );
}
