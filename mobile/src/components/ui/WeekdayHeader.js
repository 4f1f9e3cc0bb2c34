import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout.js';
import { useFormat } from '../../hooks/useFormat.js';
import Row from './Row.js';
import Text from './Text.js';

export default function WeekdayHeader({ firstDay }) {
  const format = useFormat();
  const weekdays = Array.from({ length: 7 }, (_, column) => ((firstDay + column - 1) % 7) + 1);
  return (
    <Row aria-hidden style={styles.row}>
      {weekdays.map((weekday) => (
        <Text
          key={weekday}
          variant="chip"
          color="muted"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {format.weekday(weekday)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingBottom: spacing.xs },
  name: { flex: 1 },
});
