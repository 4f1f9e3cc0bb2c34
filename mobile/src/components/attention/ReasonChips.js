import { useTranslation } from 'react-i18next';
import Chip from '../ui/Chip.js';

// A lead's row already marks an overdue reminder.
const TONES = {
  owner_gone: 'danger',
  never_contacted: 'warning',
  owner_away: 'info',
  quiet: 'violet',
  no_next_step: 'warning',
};

export default function ReasonChips({ reasons }) {
  const { t } = useTranslation('attention');
  return reasons
    .filter((reason) => TONES[reason])
    .map((reason) => <Chip key={reason} tone={TONES[reason]} label={t(`reasons.${reason}`)} />);
}
