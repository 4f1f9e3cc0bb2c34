import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Card from '../ui/Card.js';
import DayRow from './DayRow.js';
import MonthRow from './MonthRow.js';

/** A `row` of the team table, which opens that person's calendar at `month`. */
export default memo(function PersonReportCard({ row, month, isDay }) {
  const { navigate } = useNavigation();
  const PersonRow = isDay ? DayRow : MonthRow;
  return (
    <Card flush role="group" aria-label={row.name}>
      <PersonRow
        row={row}
        onPress={() => navigate('PersonAttendance', { userId: row.userId, month })}
      />
    </Card>
  );
});
