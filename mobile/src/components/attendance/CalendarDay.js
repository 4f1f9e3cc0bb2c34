import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_STATUS_TONES } from '../../constants/colors.js';
import { themedStyles, useTheme } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import Icon from '../ui/Icon.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import UnresolvedMark from './UnresolvedMark.js';
import { DAY_STATUS_ICONS } from './statusIcons.js';

/** One cell of react-native-calendars. Its `marking` is the day's attendance, with `isToday`. */
export default function CalendarDay({ date, marking: day, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const shades = colors.tones[DAY_STATUS_TONES[day.status]];
  const color = shades?.onSolid ?? colors.muted;
  const spoken = [
    day.isToday && t('common:days.today'),
    format.day(day.date, 'long'),
    day.status && t(`common:dayStatus.${day.status}`),
    day.holidayName,
    day.leave === 0.5 && t('halfDay'),
    day.unresolved > 0 && t(day.missingClockOut ? 'missingClockOut' : 'unresolved'),
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={[styles.cell, day.isToday && styles.today]}
    >
      <View style={[styles.face, { backgroundColor: shades?.solid }]}>
        <Text variant="strong" maxFontSizeMultiplier={1.3} style={[styles.number, { color }]}>
          {format.number(date.day)}
        </Text>
        {shades && <Icon name={DAY_STATUS_ICONS[day.status]} size={11} color={color} />}
      </View>
      {day.unresolved > 0 && <UnresolvedMark style={styles.mark} />}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  cell: {
    width: '100%',
    maxWidth: 56,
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
  mark: { position: 'absolute', top: -9, right: -4 },
}));
