import { ActivityIndicator } from 'react-native';
import { themedStyles, useTheme } from '../../constants/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** `label` is both shown and spoken, so it is required. `variant` is solid, soft or plain. */
export default function Button({
  label,
  icon,
  variant = 'solid',
  tone = 'primary',
  busy,
  disabled,
  grow,
  style,
  ...props
}) {
  const styles = useStyles();
  const shades = useTheme().colors.tones[tone];
  const color = variant === 'solid' ? shades.onSolid : shades.text;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        variant === 'plain' ? styles.plain : { backgroundColor: shades[variant] },
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="strong" centered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  plain: { minHeight: sizes.target, paddingHorizontal: spacing.sm },
  grow: { flex: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
