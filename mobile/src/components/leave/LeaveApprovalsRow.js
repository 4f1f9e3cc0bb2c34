import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import ListRow from '../ui/ListRow.js';

export default function LeaveApprovalsRow({ approvals }) {
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  const format = useFormat();
  const [{ userName, start, end }] = approvals.items;
  return (
    <ListRow
      icon="airplane-outline"
      tone="warning"
      title={t('review.waiting', { count: approvals.total })}
      detail={t('review.first', {
        count: approvals.total,
        name: userName,
        dates: format.range(start, end),
      })}
      onPress={() => navigation.navigate('Leave', { tab: 'team' })}
    />
  );
}
