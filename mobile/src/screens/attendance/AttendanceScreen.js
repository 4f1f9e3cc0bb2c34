import { useTranslation } from 'react-i18next';
import MonthCalendar from '../../components/attendance/MonthCalendar.js';
import ClockCard from '../../components/clock/ClockCard.js';
import LeaveSummaryCard from '../../components/leave/LeaveSummaryCard.js';
import Screen from '../../components/ui/Screen.js';

export default function AttendanceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Attendance')}>
      <ClockCard />
      <MonthCalendar />
      <LeaveSummaryCard />
    </Screen>
  );
}
