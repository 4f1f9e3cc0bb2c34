import { useTranslation } from 'react-i18next';
import MonthCalendar from '../../components/attendance/MonthCalendar.js';
import ClockCard from '../../components/clock/ClockCard.js';
import LeaveSummaryCard from '../../components/leave/LeaveSummaryCard.js';
import Button from '../../components/ui/Button.js';
import Screen from '../../components/ui/Screen.js';

export default function AttendanceScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('tabs.Attendance')}
      actions={
        <Button
          variant="plain"
          icon="airplane-outline"
          label={t('leave:title')}
          onPress={() => navigation.navigate('Leave')}
        />
      }
    >
      <ClockCard />
      <MonthCalendar />
      <LeaveSummaryCard />
    </Screen>
  );
}
