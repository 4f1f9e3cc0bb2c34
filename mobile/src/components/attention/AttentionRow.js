import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import ListRow from '../ui/ListRow.js';

const REASONS_SHOWN = 2;

export default function AttentionRow({ attention }) {
  const navigation = useNavigation();
  const { t } = useTranslation('attention');
  const format = useFormat();
  const { imported, ...counted } = attention.reasons;
  const describe = ([reason, count]) =>
    t(`reasons.${reason}`) + (attention.total > 1 ? `: ${format.number(count)}` : '');
  const mostPressing = Object.entries(counted)
    .filter(([, count]) => count > 0)
    .slice(0, REASONS_SHOWN)
    .map(describe);
  return (
    <ListRow
      icon="flame-outline"
      tone="warning"
      title={t('count', { count: attention.total })}
      detail={mostPressing.join(' · ')}
      onPress={() => navigation.navigate('NeedsAttention')}
    />
  );
}
