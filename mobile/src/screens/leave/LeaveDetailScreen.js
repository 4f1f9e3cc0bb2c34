import { useTranslation } from 'react-i18next';
import { useLeaveRequest } from '../../api/leave.js';
import CancelRequestButton from '../../components/leave/CancelRequestButton.js';
import LeaveHistory from '../../components/leave/LeaveHistory.js';
import RequestCard from '../../components/leave/RequestCard.js';
import RevokeButton from '../../components/leave/RevokeButton.js';
import Banner from '../../components/ui/Banner.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import { useSession } from '../../store/SessionContext.js';

export default function LeaveDetailScreen({ navigation, route }) {
  const { t } = useTranslation('leave');
  const { user, isAdmin } = useSession();
  const invite = { label: t('noReviewer.invite'), onPress: () => navigation.navigate('Invite') };
  return (
    <Screen title={t('detail')}>
      <QueryState query={useLeaveRequest(route.params.id)}>
        {(request) => (
          <>
            {request.hasNoReviewer && (
              <Banner tone="warning" message={t('noReviewer.message')} action={invite} />
            )}
            <RequestCard key={request.id} request={request} />
            <LeaveHistory request={request} />
            {request.status === 'pending' && request.userId === user.id && (
              <CancelRequestButton request={request} />
            )}
            {request.status === 'approved' && isAdmin && <RevokeButton request={request} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
