import { View } from 'react-native';
import { useTheme } from '../../constants/theme.js';
import Icon from './Icon.js';

export default function IconBadge({ icon, tone = 'primary', size = 38 }) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 3,
    alignItems: 'center',
    justifyContent: 'center',
  };
  return (
    <View style={[shape, { backgroundColor: colors.tones[tone].soft }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
