import { useStatuses } from '../../api/statuses.js';
import Chip from '../ui/Chip.js';

export default function LeadStatusChip({ statusId }) {
  const status = useStatuses().data?.find(({ id }) => id === statusId);
  return status ? <Chip dot={status.color} label={status.name} /> : null;
}
