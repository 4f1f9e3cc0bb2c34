import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DAY_STATUS_TONES } from '../../constants/colors.js';
import { themedStyles, useTheme } from '../../constants/theme.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import UnresolvedMark from './UnresolvedMark.js';
import { DAY_STATUS_ICONS } from './statusIcons.js';

/** Holidays and unresolved days are explained only in a month that has one. */
export default function CalendarLegend({ days }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('attendance');
  const hasHoliday = days.some((day) => day.status === 'holiday');
  const shown = Object.entries(DAY_STATUS_TONES).filter(
    ([status]) => status !== 'holiday' || hasHoliday,
  );
  return (
    <Row wrap gap="md" style={styles.legend}>
      {shown.map(([status, tone]) => (
        <Row key={status} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors.tones[tone].solid }]}>
            <Icon name={DAY_STATUS_ICONS[status]} size={11} color={colors.tones[tone].onSolid} />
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
