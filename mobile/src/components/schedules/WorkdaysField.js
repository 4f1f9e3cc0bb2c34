import { useWindowDimensions } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import FieldFrame from '../ui/FieldFrame.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { weekdayOptions } from './scheduleWords.js';

// On a narrower screen, seven days in a row would each be less than a thumb wide.
const WIDTH_FOR_ONE_ROW = 372;

/** The week as seven equal days to tick. Its value lists them, with 1 for Monday. */
export default function WorkdaysField({ label, error, value, onChange }) {
  const styles = useStyles();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const wraps = width / fontScale < WIDTH_FOR_ONE_ROW;
  return (
    <FieldFrame label={label} error={error}>
      <Row wrap={wraps} gap="xs" role="group" aria-label={label}>
        {weekdayOptions(format).map(({ value: day, label: name }) => {
          const isWorked = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isWorked}
              onPress={() =>
                onChange(isWorked ? value.filter((other) => other !== day) : [...value, day])
              }
              style={[
                styles.day,
                wraps ? styles.quarter : styles.seventh,
                isWorked && styles.worked,
              ]}
            >
              <Text variant="chip" color={isWorked ? 'onBrand' : 'muted'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes }) => ({
  day: {
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  seventh: { flex: 1 },
  quarter: { width: '23.9%' },
  worked: { borderColor: colors.tones.primary.solid, backgroundColor: colors.tones.primary.solid },
}));
