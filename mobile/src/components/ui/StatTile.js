import { View } from 'react-native';
import { themedStyles, useTheme } from '../../constants/theme.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** One figure. Tiles share a `<Row wrap align="stretch">` evenly. */
export default function StatTile({ label, value, tone = 'primary', onPress, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.tones[tone].soft }, style]}
    >
      <Text variant="figure" color={tone} centered>
        {value}
      </Text>
      <Text variant="chip" color={tone} centered>
        {label}
      </Text>
    </Surface>
  );
}

const useStyles = themedStyles(({ radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 52,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
}));
