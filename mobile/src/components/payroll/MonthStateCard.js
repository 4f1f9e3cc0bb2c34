import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';
import { countUnresolved } from './countUnresolved.js';

const LOOKS = {
  running: { icon: 'hourglass-outline', tone: 'neutral' },
  open: { icon: 'lock-open-outline', tone: 'primary' },
  unsettled: { icon: 'lock-open-outline', tone: 'warning' },
  locked: { icon: 'lock-closed', tone: 'success' },
};

export default function MonthStateCard({ review }) {
  const { lock, endsAt } = review;
  const state = review.state === 'open' && countUnresolved(review) > 0 ? 'unsettled' : review.state;
  const { t } = useTranslation('payroll');
  const format = useFormat();
  const facts = { name: lock?.lockedByName, when: format.dateTime(lock?.lockedAt ?? endsAt) };
  return (
    <Card flush>
      <ListRow
        {...LOOKS[state]}
        title={t(`state.${state}.title`)}
        detail={t(`state.${state}.detail`, facts)}
      />
    </Card>
  );
}
