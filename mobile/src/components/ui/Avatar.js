import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import Text from './Text.js';

function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export default function Avatar({ name, size = 42 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'title' : 'strong'} color="primary" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    // In the dark, the circle is the colour of a hero card.
    borderWidth: 1,
    borderColor: colors.brandGlass,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.primary.soft,
  },
}));
