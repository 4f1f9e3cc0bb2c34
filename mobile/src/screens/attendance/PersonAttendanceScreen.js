import { calendarQuery } from '@punchline/rules/schemas/attendance';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../../api/people.js';
import MonthCalendar from '../../components/attendance/MonthCalendar.js';
import Screen from '../../components/ui/Screen.js';

export default function PersonAttendanceScreen({ route }) {
  const { t } = useTranslation();
  const { userId, month } = calendarQuery.catch({}).parse(route.params);
  const person = usePeople().data?.find(({ id }) => id === userId);
  return (
    <Screen title={person?.name ?? t('tabs.Attendance')}>
      <MonthCalendar key={`${userId} ${month}`} userId={userId} firstMonth={month} />
    </Screen>
  );
}
