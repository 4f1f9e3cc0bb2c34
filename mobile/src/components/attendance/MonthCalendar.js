import { monthOf } from '@punchline/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMonthAttendance } from '../../api/attendanceReports.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useToday.js';
import { CLOCK_LANE } from '../../outbox/clockTap.js';
import { useOutbox } from '../../store/OutboxContext.js';
import Banner from '../ui/Banner.js';
import MonthGrid from '../ui/MonthGrid.js';
import QueryState from '../ui/QueryState.js';
import Stack from '../ui/Stack.js';
import CalendarDay from './CalendarDay.js';
import CalendarLegend from './CalendarLegend.js';
import MonthStepper from './MonthStepper.js';
import TotalsCard from './TotalsCard.js';

function marksOf(month, phoneToday, unsentDates) {
  // A month saved on the phone may be from an earlier day.
  const today = month.today > phoneToday ? month.today : phoneToday;
  const markOf = (day) => ({
    ...day,
    isToday: day.date === today,
    hasUnsentTap: unsentDates.includes(day.date),
  });
  return Object.fromEntries(month.days.map((day) => [day.date, markOf(day)]));
}

/** The server counts a day as absent until it hears of the clock-in that this phone holds. */
function totalsOf({ days, totals }, unsentDates) {
  const unsent = days.filter(({ date }) => unsentDates.includes(date));
  return { ...totals, absent: unsent.reduce((left, day) => left - day.absent, totals.absent) };
}

/** A person's month with its totals. Without `userId` it is the signed-in person's. */
export default function MonthCalendar({ userId, firstMonth }) {
  const navigation = useNavigation();
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const today = useToday();
  const [chosenMonth, setMonth] = useState(firstMonth);
  const month = chosenMonth ?? monthOf(today);
  const attendance = useMonthAttendance({ month, userId });
  const unsentDates = useOutbox(CLOCK_LANE)
    .entries.filter(({ state, body }) => !userId && state === 'pending' && body.type === 'in')
    .map(({ body }) => format.wallClock(body.at).date);
  const openDay = useCallback(
    (date) => navigation.navigate('Day', { date, ...(userId && { userId }) }),
    [navigation, userId],
  );

  return (
    <Stack gap="md">
      <MonthStepper month={month} onChange={setMonth} />
      <QueryState query={attendance} rows={6}>
        {(data) => (
          <>
            <MonthGrid
              month={month}
              marks={marksOf(data, today, unsentDates)}
              dayComponent={CalendarDay}
              onPressDay={openDay}
            >
              <CalendarLegend days={data.days} />
            </MonthGrid>
            {data.locked && <Banner icon="lock-closed" message={t('locked')} />}
            <TotalsCard totals={totalsOf(data, unsentDates)} />
          </>
        )}
      </QueryState>
    </Stack>
  );
}
