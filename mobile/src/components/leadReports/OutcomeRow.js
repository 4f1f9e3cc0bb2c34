import { useTranslation } from 'react-i18next';
import { themedStyles, useTheme } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import ProgressBar from '../ui/ProgressBar.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

const TONES = { won: 'success', lost: 'danger' };

export default function OutcomeRow({ outcome, onOpen }) {
  const styles = useStyles();
  const { tones } = useTheme().colors;
  const { t } = useTranslation('leadReports');
  const format = useFormat();
  return (
    <Row gap="xs">
      <Stack grow style={styles.conversion}>
        <Text numberOfLines={2}>{outcome.name}</Text>
        <Row>
          <Stack grow>
            <ProgressBar share={outcome.conversionRate} />
          </Stack>
          <Text variant="strong" style={styles.rate}>
            {format.percent(outcome.conversionRate)}
          </Text>
        </Row>
      </Stack>
      {Object.keys(TONES).map((kind) => {
        const tone = outcome[kind] > 0 ? TONES[kind] : 'neutral';
        const title = `${outcome.name} · ${t(kind)}`;
        const count = format.number(outcome[kind]);
        return (
          <Touchable
            key={kind}
            aria-label={`${title}: ${count}`}
            onPress={() => onOpen(title, kind)}
            style={[styles.count, { backgroundColor: tones[tone].soft }]}
          >
            <Text variant="strong" color={tone}>
              {count}
            </Text>
            <Text variant="chip" color={tone}>
              {t(`short.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ radii, sizes, spacing }) => ({
  conversion: { marginRight: spacing.sm },
  rate: { minWidth: sizes.control, textAlign: 'right' },
  count: {
    minWidth: sizes.target,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
  },
}));
