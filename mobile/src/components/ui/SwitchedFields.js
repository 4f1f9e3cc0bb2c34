import { useController, useFormContext } from 'react-hook-form';
import SwitchField from './SwitchField.js';

/**
 * A switch that sets a form's field to `on` or `off`, and shows its children unless it is `off`.
 * It `resets` another field among them, whose error would otherwise block the form unseen.
 */
export default function SwitchedFields({ name, on, off = null, resets, label, hint, children }) {
  const { value, onChange } = useController({ name }).field;
  const { resetField } = useFormContext();
  const isOn = value !== off;

  function turn(toOn) {
    if (resets) resetField(resets);
    onChange(toOn ? on : off);
  }

  return (
    <>
      <SwitchField label={label} hint={hint} value={isOn} onChange={turn} />
      {isOn && children}
    </>
  );
}
