import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { OUT_LOOKS } from './looks.js';

/** One cell of the leave calendar. Its `marking` counts the people `approved` and `pending`. */
export default function OutDay({
  date,
  marking: { approved, pending, isToday, isChosen },
  onPress,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('leave');
  const format = useFormat();
  const count = approved || pending;
  const { tone, icon } = OUT_LOOKS[approved ? 'approved' : 'pending'];
  const color = isChosen ? 'onBrand' : count ? tone : 'muted';
  const spoken = [
    isToday && t('common:days.today'),
    format.day(date.dateString, 'long'),
    approved && t('out.count.approved', { number: approved }),
    pending && t('out.count.pending', { number: pending }),
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.face,
          count > 0 && { backgroundColor: colors.tones[tone].soft },
          isToday && styles.today,
          isChosen && styles.chosen,
        ]}
      >
        <Text variant="strong" color={color} maxFontSizeMultiplier={1.3}>
          {format.number(date.day)}
        </Text>
        {count > 0 && (
          <View style={styles.count}>
            <Icon name={icon} size={10} color={color} />
            <Text variant="chip" color={color} maxFontSizeMultiplier={1.1}>
              {format.number(count)}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  cell: { width: '100%', maxWidth: 56, padding: 2 },
  face: {
    minHeight: 46,
    alignItems: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.control - 3,
  },
  today: { borderColor: colors.tones.primary.text },
  chosen: { backgroundColor: colors.tones.primary.solid },
  count: { flexDirection: 'row', alignItems: 'center', gap: 1 },
}));
