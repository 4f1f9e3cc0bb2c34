import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout.js';
import Button from './Button.js';
import Row from './Row.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** A titled part of a screen. `action` is `{ label, onPress }`. */
export default function Section({ title, action, children }) {
  return (
    <Stack gap="md">
      <Row spread>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="plain" style={styles.action} {...action} />}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
