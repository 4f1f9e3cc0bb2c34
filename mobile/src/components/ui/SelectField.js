import { useState } from 'react';
import OptionSheet from './OptionSheet.js';
import PickerBox from './PickerBox.js';

/** One of many `options`, chosen in a sheet. `fallback` is shown for a value that is not among them. */
export default function SelectField({ options = [], value, onChange, fallback, ...field }) {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? fallback;
  return (
    <>
      <PickerBox {...field} shown={shown} icon="chevron-down" onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
