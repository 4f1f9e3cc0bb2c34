import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_STATUS_TONES } from '../../constants/colors.js';
import { themedStyles, useTheme } from '../../constants/theme.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import UnresolvedMark from './UnresolvedMark.js';
import { lookOfStatus } from './dayLooks.js';

/** Holidays and unresolved days are explained only in a month that has one. */
export default function CalendarLegend({ days }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('attendance');
  const hasHoliday = days.some((day) => day.status === 'holiday');
  const shown = Object.keys(DAY_STATUS_TONES)
    .filter((status) => status !== 'holiday' || hasHoliday)
    .map((status) => ({ status, ...lookOfStatus(status, colors) }));
  return (
    <Row wrap gap="md" style={styles.legend}>
      {shown.map(({ status, icon, fill, ink }) => (
        <Row key={status} gap="xs">
          <View style={[styles.swatch, { backgroundColor: fill }]}>
            <Icon name={icon} size={11} color={ink} />
          </View>
          <Text variant="caption" color="muted">
            {t(`common:dayStatus.${status}`)}
          </Text>
        </Row>
      ))}
      {days.some((day) => day.unresolved) && (
        <Row gap="xs">
          <UnresolvedMark />
          <Text variant="caption" color="muted">
            {t('unresolved')}
          </Text>
        </Row>
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  legend: { rowGap: spacing.xs },
  swatch: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
  },
}));
