import { useTranslation } from 'react-i18next';
import Chip from '../ui/Chip.js';
import { STATUS_LOOKS } from './looks.js';

export default function RequestStatusChip({ request: { status, revocations = [] } }) {
  const { t } = useTranslation('leave');
  const shown = status === 'cancelled' && revocations.length > 0 ? 'revoked' : status;
  return <Chip label={t(`statuses.${shown}`)} {...STATUS_LOOKS[shown]} />;
}
