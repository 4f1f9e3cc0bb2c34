import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

export default function IconButton({ icon, label, badge, color = 'primary', style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Text variant="chip" color="onBrand" maxFontSizeMultiplier={1.2}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.tones.primary.soft,
  },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.danger.solid,
  },
}));
