import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import FieldFrame from './FieldFrame.js';
import { useFieldStyles } from './fieldStyles.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** A field that shows a chosen value and opens a picker. */
export default function PickerBox({ label, hint, error, shown, placeholder, icon, onPress }) {
  const styles = useFieldStyles();
  const { t } = useTranslation();
  const text = shown || (placeholder ?? t('actions.choose'));

  function open() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={open}
        style={[styles.box, error && styles.invalid]}
      >
        <Text
          color={shown ? 'text' : 'placeholder'}
          numberOfLines={2}
          style={[styles.value, styles.chosen]}
        >
          {text}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </FieldFrame>
  );
}
