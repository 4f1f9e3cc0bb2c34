import { STATUS_COLORS } from '@punchline/rules/schemas/statuses';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import FieldFrame from '../ui/FieldFrame.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

export default function ColorField({ label, value, onChange, error }) {
  const styles = useStyles();
  const { t } = useTranslation('statuses');
  return (
    <FieldFrame label={label} error={error}>
      <Row wrap role="radiogroup" aria-label={label} style={styles.palette}>
        {Object.entries(STATUS_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.ring, color === value && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="checkmark" color="onBrand" />}
            </View>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  // Five to a line.
  palette: { maxWidth: 5 * (sizes.target + spacing.sm) },
  ring: {
    width: sizes.target,
    height: sizes.target,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  chosen: { borderColor: colors.text },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
}));
