import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.js';
import Screen from './Screen.js';
import SubmitButton from './SubmitButton.js';

/** Sends `form` through `write`, then calls `onSaved(answer)` or goes back. Asks before losing edits. */
export default function FormScreen({ form, write, submitLabel, onSaved, ...screen }) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty && !write.isSuccess, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  const leave = useEffectEvent(() => (onSaved ? onSaved(write.data) : navigation.goBack()));
  useEffect(() => {
    if (write.isSuccess) leave();
  }, [write.isSuccess]);

  return (
    <FormProvider {...form}>
      <Screen
        refreshable={false}
        footer={<SubmitButton write={write} label={submitLabel} />}
        {...screen}
      />
    </FormProvider>
  );
}
