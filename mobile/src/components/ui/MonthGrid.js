import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { themedStyles } from '../../constants/theme.js';
import { useSession } from '../../store/SessionContext.js';
import Card from './Card.js';
import WeekdayHeader from './WeekdayHeader.js';

const BARE = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// On a narrower screen, seven days are a thumb wide only if the card runs from edge to edge.
const WIDTH_WITH_MARGINS = 360;

/**
 * A month on a card, above its legend in `children`. Each `dayComponent` is given its date's entry
 * in `marks` as `marking`.
 */
export default function MonthGrid({ month, marks, dayComponent, onPressDay, children }) {
  const styles = useStyles();
  const { organisation } = useSession();
  const { width } = useWindowDimensions();
  // A day is drawn again only when its marking or this function changes.
  const onDayPress = useCallback(({ dateString }) => onPressDay(dateString), [onPressDay]);
  return (
    <Card style={width < WIDTH_WITH_MARGINS && styles.edgeToEdge}>
      {/* The key makes each month a new calendar: one that moves announces its month in English. */}
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={organisation.weekStartsOn}
        hideExtraDays
        disableMonthChange
        customHeader={WeekdayHeader}
        dayComponent={dayComponent}
        markedDates={marks}
        onDayPress={onDayPress}
        theme={BARE}
        style={styles.grid}
      />
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  grid: { marginHorizontal: -spacing.md, paddingLeft: 0, paddingRight: 0 },
  edgeToEdge: {
    marginHorizontal: -spacing.edge,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
}));
