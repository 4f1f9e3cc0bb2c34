import { themedStyles } from '../../constants/theme.js';
import FieldFrame from './FieldFrame.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A few `options`, `{ value, label, icon? }`. */
export default function ChoiceChips({ options, value, onChange, hideLabel, label, hint, error }) {
  const styles = useStyles();
  return (
    <FieldFrame label={!hideLabel && label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isChosen = option.value === value;
          const color = isChosen ? 'onBrand' : 'muted';
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.chip, isChosen && styles.chosen]}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text variant="caption" color={color} style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.tones.primary.solid, backgroundColor: colors.tones.primary.solid },
  label: { flexShrink: 1, fontWeight: '700' },
}));
