import { useTranslation } from 'react-i18next';
import { DAY_STATUS_TONES } from '../../constants/colors.js';
import Chip from '../ui/Chip.js';
import { DAY_STATUS_ICONS } from './statusIcons.js';

export default function DayStatusChip({ status }) {
  const { t } = useTranslation();
  if (!status) return null;
  return (
    <Chip
      tone={DAY_STATUS_TONES[status]}
      icon={DAY_STATUS_ICONS[status]}
      label={t(`dayStatus.${status}`)}
    />
  );
}
