import { Switch } from 'react-native';
import { useTheme } from '../../constants/theme.js';
import FieldFrame from './FieldFrame.js';
import Row from './Row.js';
import Stack from './Stack.js';
import Text from './Text.js';

export default function SwitchField({ label, hint, error, value, onChange, disabled }) {
  const { colors, sizes } = useTheme();
  return (
    <FieldFrame error={error}>
      <Row gap="md" style={{ minHeight: sizes.target }}>
        <Stack grow>
          <Text variant="strong">{label}</Text>
          {hint && (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          )}
        </Stack>
        <Switch
          aria-label={label}
          value={Boolean(value)}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.placeholder, true: colors.tones.primary.solid }}
          thumbColor={colors.onBrand}
          activeThumbColor={colors.onBrand}
        />
      </Row>
    </FieldFrame>
  );
}
