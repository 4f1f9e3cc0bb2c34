import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLeaveRequests } from '../../api/leave.js';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import LeaveRow from './LeaveRow.js';
import OwnBalanceCard from './OwnBalanceCard.js';

export default function OwnLeaveList() {
  const navigation = useNavigation();
  const { t } = useTranslation('leave');
  return (
    <PagedList
      query={useLeaveRequests(useSession().user.id)}
      header={
        <OwnBalanceCard>
          <Button
            variant="soft"
            label={t('balance.sum')}
            onPress={() => navigation.navigate('LeaveBalance')}
          />
        </OwnBalanceCard>
      }
      empty={
        <EmptyState icon="airplane-outline" title={t('empty.title')} message={t('empty.message')} />
      }
      renderItem={(request) => (
        <Card flush>
          <LeaveRow request={request} />
        </Card>
      )}
    />
  );
}
