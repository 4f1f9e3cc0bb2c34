import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../../assets/icons/glyphs.json';
import font from '../../../assets/icons/ionicons.ttf';
import { useTheme } from '../../constants/theme.js';

// Only the icons that the app names. `npm run build:icons` adds a new one.
const Ionicons = createIconSet(glyphs, 'ionicons', font);

/** Decoration only: whatever holds it carries the label. `color` is a tone, a theme colour or a value. */
export default function Icon({ name, size = 20, color = 'muted', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors.tones[color]?.text ?? colors[color] ?? color}
      style={style}
    />
  );
}
