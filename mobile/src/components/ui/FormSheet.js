import { FormProvider, useFormState } from 'react-hook-form';
import Sheet from './Sheet.js';
import SubmitButton from './SubmitButton.js';

/** A short form in a sheet. Close it from the write's `onSuccess`. */
export default function FormSheet({ form, write, submitLabel, submitTone, children, ...sheet }) {
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet hasEdits={isDirty} {...sheet}>
      <FormProvider {...form}>
        {children}
        <SubmitButton write={write} label={submitLabel} tone={submitTone} />
      </FormProvider>
    </Sheet>
  );
}
