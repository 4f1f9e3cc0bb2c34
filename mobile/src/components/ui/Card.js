import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import Touchable from './Touchable.js';

/** A `flush` card has no padding, for rows that bring their own. */
export default function Card({ flush, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, !flush && styles.padded, style]} {...props} />;
}

const useStyles = themedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
