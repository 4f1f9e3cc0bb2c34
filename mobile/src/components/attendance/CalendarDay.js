import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../constants/theme.js';
import DayCell from './DayCell.js';
import UnresolvedMark from './UnresolvedMark.js';
import { lookOfStatus, tinted } from './dayLooks.js';

function lookAndWord({ status, hasUnsentTap }, colors, t) {
  // The server has yet to hear that they came, so its "absent" would be untrue.
  if (hasUnsentTap && (!status || status === 'absent')) {
    return [{ icon: 'cloud-upload-outline', ...tinted(colors.tones.warning) }, t('outbox:pending')];
  }
  return status ? [lookOfStatus(status, colors), t(`common:dayStatus.${status}`)] : [];
}

/** Its `marking` is the day's attendance, with `isToday` and `hasUnsentTap`. */
export default function CalendarDay({ date, marking: day, onPress }) {
  const { t } = useTranslation('attendance');
  const [look, word] = lookAndWord(day, useTheme().colors, t);
  const facts = [
    word,
    day.holidayName,
    day.leave === 0.5 && t('halfDay'),
    day.unresolved > 0 && t(day.missingClockOut ? 'missingClockOut' : 'unresolved'),
  ];
  return (
    <DayCell date={date} isToday={day.isToday} look={look} facts={facts} onPress={onPress}>
      {day.unresolved > 0 && <UnresolvedMark style={styles.mark} />}
    </DayCell>
  );
}

const styles = StyleSheet.create({ mark: { position: 'absolute', top: -9, right: -4 } });
