import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideRequest } from '../../api/corrections.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../store/SessionContext.js';
import RequestStatusChip from '../leave/RequestStatusChip.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import ReviewButtons from '../ui/ReviewButtons.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import { showToast } from '../ui/toast.js';
import { describeRequest } from './describeChange.js';
import PersonDayRow from './PersonDayRow.js';
import RejectCorrectionSheet from './RejectCorrectionSheet.js';

export default function RequestCard({ request, withPerson }) {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  const { user } = useSession();
  const [isRejecting, setRejecting] = useState(false);
  const { id, status, reviewerName, reviewNote } = request;
  const approve = useDecideRequest(id, 'approve', {
    onSuccess: () => showToast({ message: t('saved') }),
  });
  const cancel = useDecideRequest(id, 'cancel');
  return (
    <Card>
      {withPerson && <PersonDayRow day={request} />}
      <Row spread wrap>
        <Text variant="strong">{describeRequest(request, { t, format })}</Text>
        <RequestStatusChip request={request} />
      </Row>
      <Text color="muted">{request.reason}</Text>
      {reviewNote && <Text variant="caption">{`${reviewerName}: ${reviewNote}`}</Text>}
      {request.canReview && (
        <ReviewButtons
          busy={approve.isPending || approve.isSuccess}
          onApprove={() => approve.mutate()}
          onReject={() => setRejecting(true)}
        />
      )}
      {status === 'pending' && !request.canReview && request.userId !== user.id && (
        <Text variant="caption" color="muted">
          {t('request.waitsForAdmin')}
        </Text>
      )}
      {status === 'pending' && request.userId === user.id && (
        <Button
          variant="soft"
          tone="neutral"
          label={t('request.withdraw')}
          busy={cancel.isPending}
          onPress={() => cancel.mutate()}
        />
      )}
      {isRejecting && (
        <RejectCorrectionSheet request={request} onClose={() => setRejecting(false)} />
      )}
    </Card>
  );
}
