import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../constants/theme.js';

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
