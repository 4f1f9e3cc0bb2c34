import { useController } from 'react-hook-form';
import TextField from './TextField.js';

/** Ties a control, which takes `value`, `onChange` and `error`, to a field of the form around it. */
export default function Field({ name, as: Control = TextField, ...props }) {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  return (
    <Control
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
