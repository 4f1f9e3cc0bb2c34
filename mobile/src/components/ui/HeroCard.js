import { LinearGradient } from 'expo-linear-gradient';
import { themedStyles, useTheme } from '../../constants/theme.js';

/** The navy card that leads a screen. Text on it is `onBrand` or `onBrandMuted`. */
export default function HeroCard({ children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.navy, colors.blue]}
      start={[0, 0]}
      end={[1, 1]}
      style={styles.card}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ radii, spacing }) => ({
  card: { gap: spacing.lg, padding: spacing.edge, borderRadius: radii.card },
}));
