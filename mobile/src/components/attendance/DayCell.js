import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

/**
 * A `date` of react-native-calendars. Its `look` is `{ fill, ink, icon, count }`, all optional, and
 * its `facts` are spoken after the date.
 */
export default function DayCell({ date, isToday, look = {}, facts, onPress, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { fill, ink, icon, count } = look;
  const inked = ink && { color: ink };
  const spoken = [isToday && t('days.today'), format.day(date.dateString, 'long'), ...facts];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={[styles.cell, isToday && styles.today]}
    >
      <View style={[styles.face, { backgroundColor: fill }]}>
        <Text
          variant="strong"
          color="muted"
          maxFontSizeMultiplier={1.3}
          style={[styles.number, inked]}
        >
          {format.number(date.day)}
        </Text>
        {icon && (
          <View style={styles.sign}>
            <Icon name={icon} size={12} color={ink} />
            {count > 0 && (
              <Text variant="chip" maxFontSizeMultiplier={1.1} style={[styles.count, inked]}>
                {format.number(count)}
              </Text>
            )}
          </View>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  cell: {
    width: '100%',
    maxWidth: 72,
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  today: { borderColor: colors.tones.primary.text },
  face: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control - 3,
  },
  number: { lineHeight: 19 },
  sign: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  count: { lineHeight: 14 },
}));
