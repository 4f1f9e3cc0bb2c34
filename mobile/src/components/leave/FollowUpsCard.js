import { OWN_HANDOVERS } from '@punchline/rules/schemas/leave';
import { useLeavePreview } from '../../api/leave.js';
import Card from '../ui/Card.js';
import HandoverFields from './HandoverFields.js';

export default function FollowUpsCard({ request }) {
  const followUps = useLeavePreview(request).data?.followUps;
  if (!followUps?.count) return null;
  return (
    <Card>
      <HandoverFields followUps={followUps} choices={OWN_HANDOVERS} />
    </Card>
  );
}
