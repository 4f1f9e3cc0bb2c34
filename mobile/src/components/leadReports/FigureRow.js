import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/layout.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

/** A figure that opens its leads. Its child, if any, is the bar that pictures it. */
export default function FigureRow({ label, value, dot, variant = 'strong', onPress, children }) {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      <Row>
        {dot && <Icon name="ellipse" size={12} color={dot} />}
        <Row wrap style={styles.words}>
          <Text numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Text variant={variant} style={styles.value}>
            {value}
          </Text>
        </Row>
        <Icon name="chevron-forward" size={16} />
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, justifyContent: 'center' },
  words: { flex: 1, rowGap: 0, paddingVertical: spacing.xs },
  // A value that would leave the label less room than this drops below it.
  label: { flexGrow: 1, flexBasis: 72, minWidth: 0 },
  value: { flexShrink: 1 },
});
