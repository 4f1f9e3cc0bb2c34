import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { DAY_STATUS_TONES } from '../../constants/colors.js';
import { themedStyles } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import Row from '../ui/Row.js';
import StatTile from '../ui/StatTile.js';

export const DAY_FIGURES = ['present', 'late', 'absent', 'leave'];
export const LIVE_FIGURES = ['clockedIn', 'late', 'absent', 'leave'];

// The screen width that four tiles in a row need for each character of their longest figure.
const WIDTH_PER_CHARACTER = 75;

/** A tile for each of the `names` in `figures`. The `chosen` one is outlined. */
export default function FigureTiles({ figures, names = DAY_FIGURES, chosen, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale / WIDTH_PER_CHARACTER;
  const isWide = names.some((name) => format.number(figures[name]).length > room);
  return (
    <Row wrap gap="xs" align="stretch">
      {names.map((name) => (
        <StatTile
          key={name}
          tone={DAY_STATUS_TONES[name] ?? DAY_STATUS_TONES.present}
          label={t(name === 'clockedIn' ? 'reports:inNow' : `dayStatus.${name}`)}
          value={format.number(figures[name])}
          onPress={onChoose && (() => onChoose(name))}
          style={[styles.tile, isWide && styles.wide, name === chosen && styles.chosen]}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { paddingHorizontal: 0, borderWidth: 2, borderColor: 'transparent' },
  wide: { flexBasis: '40%' },
  chosen: { borderColor: colors.tones.primary.text },
}));
