import { themedStyles } from '../../constants/theme.js';
import FieldFrame from './FieldFrame.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A few `options`, `{ value, label, icon? }`. With `multiple`, the value is a list. */
export default function ChoiceChips({
  options,
  value,
  onChange,
  multiple,
  hideLabel,
  label,
  hint,
  error,
}) {
  const styles = useStyles();
  const chosen = multiple ? value : [value];
  const toggled = (item) =>
    chosen.includes(item) ? chosen.filter((other) => other !== item) : [...chosen, item];
  return (
    <FieldFrame label={!hideLabel && label} hint={hint} error={error}>
      <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => {
          const isChosen = chosen.includes(option.value);
          const color = isChosen ? 'onBrand' : 'muted';
          return (
            <Touchable
              key={String(option.value)}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              onPress={() => onChange(multiple ? toggled(option.value) : option.value)}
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
