import { themedStyles } from '../../constants/theme.js';
import Button from './Button.js';
import IconBadge from './IconBadge.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** `action` is a button's props, and says what to do next. `isPage` makes the title a heading. */
export default function EmptyState({ icon, tone, title, message, action, isPage }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.frame}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Text
        {...(isPage && { role: 'heading', 'aria-level': 1 })}
        variant="heading"
        centered
        style={styles.spaced}
      >
        {title}
      </Text>
      {message && (
        <Text color="muted" centered>
          {message}
        </Text>
      )}
      {action && <Button style={[styles.spaced, styles.action]} {...action} />}
    </Stack>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  frame: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  spaced: { marginTop: spacing.sm },
  action: { paddingHorizontal: spacing.xl },
}));
