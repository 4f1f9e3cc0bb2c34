import { Calendar } from 'react-native-calendars';
import { themedStyles } from '../../constants/theme.js';
import { useSession } from '../../store/SessionContext.js';
import WeekdayHeader from './WeekdayHeader.js';

const BARE = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** A month for a card. Each `dayComponent` is given its date's entry in `marks` as `marking`. */
export default function MonthGrid({ month, marks, dayComponent, onPressDay }) {
  const styles = useStyles();
  const { organisation } = useSession();
  return (
    // The key makes each month a new calendar: one that moves announces its month in English.
    <Calendar
      key={month}
      current={`${month}-01`}
      firstDay={organisation.weekStartsOn}
      hideExtraDays
      disableMonthChange
      customHeader={WeekdayHeader}
      dayComponent={dayComponent}
      markedDates={marks}
      onDayPress={({ dateString }) => onPressDay(dateString)}
      theme={BARE}
      style={styles.grid}
    />
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  grid: { marginHorizontal: -spacing.md },
}));
