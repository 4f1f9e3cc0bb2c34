import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFirstLeaveApproval } from '../../api/leave.js';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';

export default function LeaveApprovalsCard() {
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  const format = useFormat();
  const { data } = useFirstLeaveApproval();
  if (!data?.total) return null;
  const [{ userName, start, end }] = data.items;
  return (
    <Card flush>
      <ListRow
        icon="airplane-outline"
        tone="warning"
        title={t('review.waiting', { count: data.total })}
        detail={t('review.first', {
          count: data.total,
          name: userName,
          dates: format.range(start, end),
        })}
        onPress={() => navigation.navigate('Leave', { tab: 'team' })}
      />
    </Card>
  );
}
