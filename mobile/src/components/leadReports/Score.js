import { StyleSheet, View } from 'react-native';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const FITS_HALF_A_LINE = 9;

/** One figure of a scorecard, over the counts that it comes from. Two short ones share a line. */
export default function Score({ label, value, detail, onPress }) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}, ${detail}`}
      onPress={onPress}
      style={value.length > FITS_HALF_A_LINE ? styles.whole : styles.half}
    >
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Row gap="xs">
        <Text variant="title" color={onPress ? 'primary' : 'text'} style={styles.value}>
          {value}
        </Text>
        {onPress && <Icon name="chevron-forward" size={14} />}
      </Row>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
  value: { flexShrink: 1 },
});
