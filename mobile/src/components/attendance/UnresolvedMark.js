import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import Icon from '../ui/Icon.js';

export default function UnresolvedMark({ style }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, style]}>
      <Icon name="alert" size={12} color="surface" />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  mark: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
