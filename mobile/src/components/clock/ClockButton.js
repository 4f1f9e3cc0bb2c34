import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { EVENT_LOOKS } from './eventLooks.js';

export default function ClockButton({ type, label, onTap }) {
  const styles = useStyles();
  const { t } = useTranslation('clock');
  const words = label ?? t(`button.${type}`);
  const color = type === 'in' ? 'navy' : 'onBrand';
  return (
    <Touchable aria-label={words} onPress={() => onTap(type)} style={[styles.button, styles[type]]}>
      <Icon name={EVENT_LOOKS[type].icon} size={26} color={color} />
      <Text variant="title" color={color} centered style={styles.label}>
        {words}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, shadows, spacing }) => ({
  button: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
  in: { backgroundColor: colors.onBrand },
  out: { backgroundColor: colors.tones.danger.solid },
  label: { flexShrink: 1 },
}));
