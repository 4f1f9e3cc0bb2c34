import { monthOf } from '@punchline/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Score from './Score.js';

export default function AttendanceScores({ row, to }) {
  const { t } = useTranslation('leadReports');
  const format = useFormat();
  const navigation = useNavigation();
  const { userId, present, absent, late } = row;
  const month = monthOf(to < format.today() ? to : format.today());
  const openCalendar = () => navigation.navigate('PersonAttendance', { userId, month });
  return (
    <>
      <Score
        label={t('scorecard.attendance')}
        value={format.percent(row.attendanceRate)}
        detail={t('scorecard.daysPresent', { present, count: present + absent })}
        onPress={openCalendar}
      />
      <Score
        label={t('scorecard.punctuality')}
        value={format.percent(row.punctualityRate)}
        detail={t('scorecard.daysLate', { count: late })}
        onPress={openCalendar}
      />
    </>
  );
}
