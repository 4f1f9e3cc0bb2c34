import { useTranslation } from 'react-i18next';
import { DAY_STATUS_TONES } from '../../constants/colors.js';
import Chip from '../ui/Chip.js';

export default function DayStatusChip({ status }) {
  const { t } = useTranslation();
  return status ? <Chip tone={DAY_STATUS_TONES[status]} label={t(`dayStatus.${status}`)} /> : null;
}
