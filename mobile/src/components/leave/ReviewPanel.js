import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveAction } from '../../api/leave.js';
import ReviewButtons from '../ui/ReviewButtons.js';
import { showToast } from '../ui/toast.js';
import BalanceAfterRow from './BalanceAfterRow.js';
import OthersOff from './OthersOff.js';
import RejectSheet from './RejectSheet.js';

/** What a reviewer needs to know, and their two answers. */
export default function ReviewPanel({ request }) {
  const { t } = useTranslation('leave');
  const [isRejecting, setRejecting] = useState(false);
  const approve = useLeaveAction(request.id, 'approve', {
    onSuccess: () => showToast({ message: t('review.approved', { name: request.userName }) }),
  });
  return (
    <>
      {request.balances.map((balance) => (
        <BalanceAfterRow key={balance.year} balance={balance} />
      ))}
      <OthersOff {...request.othersOff} />
      <ReviewButtons
        busy={approve.isPending || approve.isSuccess}
        onApprove={() => approve.mutate({})}
        onReject={() => setRejecting(true)}
      />
      {isRejecting && <RejectSheet request={request} onClose={() => setRejecting(false)} />}
    </>
  );
}
