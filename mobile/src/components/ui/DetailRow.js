import { StyleSheet } from 'react-native';
import Row from './Row.js';
import Text from './Text.js';

/** A label and its value on one line of a card. With no value it shows nothing. */
export default function DetailRow({ label, value, color }) {
  if (value == null || value === '') return null;
  return (
    <Row accessible spread gap="lg" align="flex-start">
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text selectable variant="strong" color={color} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '65%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
