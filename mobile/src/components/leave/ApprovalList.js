import { useTranslation } from 'react-i18next';
import { useLeaveApprovals } from '../../api/leave.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import RequestCard from './RequestCard.js';

export default function ApprovalList() {
  const { t } = useTranslation('leave');
  return (
    <PagedList
      query={useLeaveApprovals()}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('review.empty.title')}
          message={t('review.empty.message')}
        />
      }
      // Without the key, a recycled row would carry a decision under way over to another request.
      renderItem={(request) => <RequestCard key={request.id} request={request} />}
    />
  );
}
