import { HANDOVERS, OWN_HANDOVERS, approvalSchema } from '@punchline/rules/schemas/leave';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveAction } from '../../api/leave.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import ReviewButtons from '../ui/ReviewButtons.js';
import { showToast } from '../ui/toast.js';
import BalanceAfterRow from './BalanceAfterRow.js';
import ColleagueField from './ColleagueField.js';
import HandoverFields from './HandoverFields.js';
import OthersOff from './OthersOff.js';
import RejectLeaveSheet from './RejectLeaveSheet.js';

/** What a reviewer needs to know, and their two answers. */
export default function ReviewPanel({ request }) {
  const { followUps, handover } = request;
  const { t } = useTranslation('leave');
  const [isRejecting, setRejecting] = useState(false);
  const form = useSchemaForm(approvalSchema, { handover, ownerId: null });
  const approve = useLeaveAction(request.id, 'approve', {
    form,
    onSuccess: () => showToast({ message: t('review.approved', { name: request.userName }) }),
  });
  return (
    <FormProvider {...form}>
      {request.balances.map((balance) => (
        <BalanceAfterRow key={balance.year} balance={balance} />
      ))}
      <OthersOff {...request.othersOff} />
      {followUps.count > 0 && (
        <>
          <HandoverFields
            followUps={followUps}
            choices={followUps.leadCount > 0 ? HANDOVERS : OWN_HANDOVERS}
          />
          <ColleagueField exceptId={request.userId} />
        </>
      )}
      <ReviewButtons
        busy={approve.isPending || approve.isSuccess}
        onApprove={
          followUps.count > 0
            ? form.handleSubmit((values) => approve.mutate(values))
            : () => approve.mutate({})
        }
        onReject={() => setRejecting(true)}
      />
      {isRejecting && <RejectLeaveSheet request={request} onClose={() => setRejecting(false)} />}
    </FormProvider>
  );
}
