import { datesIn, monthRange } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Chip from '../ui/Chip.js';
import MonthGrid from '../ui/MonthGrid.js';
import Row from '../ui/Row.js';
import OutDay from './OutDay.js';
import { OUT_LOOKS } from './looks.js';

const peopleOn = (rows, date, status) =>
  new Set(
    rows
      .filter((row) => row.status === status && row.dates.includes(date))
      .map(({ userId }) => userId),
  ).size;

export default function OutCalendarCard({ month, rows, chosen, onChoose }) {
  const { t } = useTranslation('leave');
  const today = useFormat().today();
  const { from, to } = monthRange(month);
  const marks = datesIn(from, to).map((date) => [
    date,
    {
      approved: peopleOn(rows, date, 'approved'),
      pending: peopleOn(rows, date, 'pending'),
      isToday: date === today,
      isChosen: date === chosen,
    },
  ]);
  return (
    <MonthGrid
      month={month}
      marks={Object.fromEntries(marks)}
      dayComponent={OutDay}
      onPressDay={onChoose}
    >
      <Row wrap>
        {Object.entries(OUT_LOOKS).map(([status, look]) => (
          <Chip key={status} label={t(`out.legend.${status}`)} {...look} />
        ))}
      </Row>
    </MonthGrid>
  );
}
