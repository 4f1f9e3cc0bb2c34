import { View } from 'react-native';
import { spacing } from '../../constants/layout.js';

/** Lays children top to bottom. `gap` names a spacing step, and `grow` takes the room left over. */
export default function Stack({ gap, grow, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, grow && { flex: 1 }, style]} {...props} />;
}
