import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';

/** `share` runs from 0 to 1. The bar is a picture of a figure that is written beside it. */
export default function ProgressBar({ share, color }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${Math.min(1, share || 0) * 100}%` },
          color && { backgroundColor: color },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.tones.primary.solid },
}));
