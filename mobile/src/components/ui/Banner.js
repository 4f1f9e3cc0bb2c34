import { themedStyles, useTheme } from '../../constants/theme.js';
import Button from './Button.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** `action` is `{ label, onPress }`. */
export default function Banner({ message, tone = 'info', icon = 'information-circle', action }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: colors.tones[tone].soft }]}>
      <Icon name={icon} size={18} color={tone} />
      <Stack grow>
        <Text variant="caption" color={tone}>
          {message}
        </Text>
        {action && <Button variant="plain" tone={tone} style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
}

const useStyles = themedStyles(({ radii, spacing }) => ({
  banner: { padding: spacing.md, borderRadius: radii.control },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
}));
