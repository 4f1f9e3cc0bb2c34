import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../constants/theme.js';
import { useServices } from '../../store/ServicesContext.js';
import FieldFrame from './FieldFrame.js';
import { useFieldStyles } from './fieldStyles.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import { InSheetContext } from './Sheet.js';

const verbatim = { autoCapitalize: 'none', autoCorrect: false };
const KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email' },
  password: verbatim,
  url: { ...verbatim, inputMode: 'url' },
  search: { ...verbatim, inputMode: 'search', enterKeyHint: 'search' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
};

/** `kind` picks the keyboard. `action`, `{ icon, label, onPress }`, is a button inside the box. */
export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  kind,
  icon,
  action,
  value,
  onChange,
  ...props
}) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { SheetTextInput } = useServices();
  const Input = use(InSheetContext) ? SheetTextInput : TextInput;
  const [focused, setFocused] = useState(false);
  const [hidden, setHidden] = useState(kind === 'password');

  const reveal = {
    icon: hidden ? 'eye-outline' : 'eye-off-outline',
    label: t(hidden ? 'actions.show' : 'actions.hide'),
    onPress: () => setHidden(!hidden),
  };
  const button = kind === 'password' ? reveal : action;

  return (
    <FieldFrame label={!hideLabel && label} hint={hint} error={error}>
      <View style={[styles.box, focused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <Input
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          secureTextEntry={hidden}
          placeholderTextColor={colors.placeholder}
          style={[styles.value, styles.input, props.multiline && styles.multiline]}
          {...KINDS[kind]}
          {...props}
        />
        {button && <IconButton color="muted" style={styles.innerButton} {...button} />}
      </View>
    </FieldFrame>
  );
}
