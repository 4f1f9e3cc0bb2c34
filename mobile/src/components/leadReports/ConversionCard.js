import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import HeroCard from '../ui/HeroCard.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

export default function ConversionCard({ report, basis, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation('leadReports');
  const format = useFormat();
  const figures = [
    { kind: 'won', label: t('won'), value: format.number(report.won) },
    { kind: 'lost', label: t('lost'), value: format.number(report.lost) },
    { kind: 'won', label: t('wonValue'), value: format.money(report.wonValue) },
  ];
  return (
    <HeroCard>
      <Stack role="group" aria-label={t('conversion')}>
        <Text variant="label" color="onBrandMuted">
          {t('conversion')}
        </Text>
        <Text variant="display" color="onBrand">
          {format.percent(report.conversionRate)}
        </Text>
        <Text variant="caption" color="onBrandMuted">
          {basis}
        </Text>
      </Stack>
      <Row wrap align="stretch">
        {figures.map(({ kind, label, value }) => (
          <Touchable
            key={label}
            aria-label={`${label}: ${value}`}
            onPress={() => onOpen(t(kind), { kind })}
            style={styles.figure}
          >
            <Text variant="heading" color="onBrand">
              {value}
            </Text>
            <Text variant="chip" color="onBrandMuted">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </HeroCard>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  figure: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.brandGlass,
  },
}));
