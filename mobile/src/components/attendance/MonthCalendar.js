import { monthOf } from '@punchline/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMonthAttendance } from '../../api/attendanceReports.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import MonthGrid from '../ui/MonthGrid.js';
import QueryState from '../ui/QueryState.js';
import Stack from '../ui/Stack.js';
import CalendarDay from './CalendarDay.js';
import CalendarLegend from './CalendarLegend.js';
import MonthStepper from './MonthStepper.js';
import TotalsCard from './TotalsCard.js';

const marksOf = ({ days, today }) =>
  Object.fromEntries(days.map((day) => [day.date, { ...day, isToday: day.date === today }]));

/** A person's month with its totals. Without `userId` it is the signed-in person's. */
export default function MonthCalendar({ userId, firstMonth }) {
  const navigation = useNavigation();
  const { t } = useTranslation('attendance');
  const today = useFormat().wallClock(useNow()).date;
  const [chosenMonth, setMonth] = useState(firstMonth);
  const month = chosenMonth ?? monthOf(today);
  const attendance = useMonthAttendance({ month, userId });
  const openDay = (date) => navigation.navigate('Day', { date, ...(userId && { userId }) });

  return (
    <Stack gap="md">
      <MonthStepper month={month} onChange={setMonth} />
      <QueryState query={attendance} rows={6}>
        {(data) => (
          <>
            <Card>
              <MonthGrid
                month={month}
                marks={marksOf(data)}
                dayComponent={CalendarDay}
                onPressDay={openDay}
              />
              <CalendarLegend days={data.days} />
            </Card>
            {data.locked && <Banner icon="lock-closed" message={t('locked')} />}
            <TotalsCard totals={data.totals} />
          </>
        )}
      </QueryState>
    </Stack>
  );
}
