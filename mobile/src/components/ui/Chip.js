import { View } from 'react-native';
import { themedStyles, useTheme } from '../../constants/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** A word of status. `dot` shows a colour that users chose, which text could not safely be set in. */
export default function Chip({ label, tone = 'neutral', icon, dot, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.tones[tone].soft }, style]}>
      {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="chip" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ radii, spacing }) => ({
  chip: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  label: { flexShrink: 1 },
}));
