import { Text as NativeText } from 'react-native';
import { useTheme } from '../../constants/theme.js';

const DEVANAGARI = /[\u0904-\u0939]/;

/** `variant` names a type style. `color` names a theme colour, such as muted, or a tone. */
export default function Text({ variant = 'body', color = 'text', centered, style, ...props }) {
  const { colors, typography } = useTheme();
  const look = {
    color: colors.tones[color]?.text ?? colors[color],
    ...(variant === 'label' && DEVANAGARI.test(props.children) && typography.devanagariLabel),
    ...(centered && { textAlign: 'center' }),
  };
  return <NativeText style={[typography[variant], look, style]} {...props} />;
}
