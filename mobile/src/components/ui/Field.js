import { useController, useFormContext } from 'react-hook-form';
import TextField from './TextField.js';

/**
 * Ties a control, which takes `value`, `onChange` and `error`, to a field of the form around it.
 * `next` names the field that the keyboard's return key moves on to.
 */
export default function Field({ name, next, as: Control = TextField, ...props }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  const { setFocus } = useFormContext();
  const moveOn = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(next),
  };
  return (
    <Control
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...(next && moveOn)}
      {...props}
    />
  );
}
