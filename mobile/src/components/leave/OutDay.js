import { useTranslation } from 'react-i18next';
import { useTheme } from '../../constants/theme.js';
import DayCell from '../attendance/DayCell.js';
import { filled, tinted } from '../attendance/dayLooks.js';
import { OUT_LOOKS } from './looks.js';

/** One cell of the leave calendar. Its `marking` counts the people `approved` and `pending`. */
export default function OutDay({ date, marking, onPress }) {
  const { approved, pending, isToday, isChosen } = marking;
  const { tones } = useTheme().colors;
  const { t } = useTranslation('leave');
  const count = approved || pending;
  const { tone, icon } = OUT_LOOKS[approved ? 'approved' : 'pending'];
  const look = {
    ...(count > 0 && { icon, count, ...tinted(tones[tone]) }),
    ...(isChosen && filled(tones.primary)),
  };
  const facts = [
    approved && t('out.count.approved', { number: approved }),
    pending && t('out.count.pending', { number: pending }),
  ];
  return <DayCell date={date} isToday={isToday} look={look} facts={facts} onPress={onPress} />;
}
