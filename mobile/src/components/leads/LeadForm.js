import { newLeadSchema } from '@punchline/rules/schemas/leads';
import { useEffect, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useLeadWrite } from '../../api/leadWrites.js';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.js';
import { useSession } from '../../store/SessionContext.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import Screen from '../ui/Screen.js';
import DuplicateBanner from './DuplicateBanner.js';
import LeadFields from './LeadFields.js';
import { callsToCreate, callsToEdit, changedFrom, toFormValues } from './leadFormValues.js';
import { useDuplicateCheck } from './useDuplicateCheck.js';
import { useFinishRungReminders } from './useFinishRungReminders.js';
import { useDecimalMark, useValueForm } from './useValueForm.js';

/** Edits `lead`, or makes a new one that begins as `start`. Each keystroke goes into the `draft`. */
export default function LeadForm({ title, lead, start, draft, onSaved }) {
  const { t } = useTranslation('leads');
  const { user } = useSession();
  const decimalMark = useDecimalMark();
  const finishRungReminders = useFinishRungReminders();
  const confirmDiscard = useConfirmDiscard();
  const [original] = useState(() => toFormValues(lead ?? start, decimalMark));
  const [isRestored, setRestored] = useState(() => Object.keys(draft.read().typed).length > 0);
  const form = useValueForm(newLeadSchema, { ...original, ...draft.read().typed });
  const { isSubmitting } = useFormState({ control: form.control });
  const currentId = () => lead?.id ?? start.clientId ?? draft.read().clientId;
  const { duplicates, maySave } = useDuplicateCheck(form, lead ? original : {}, currentId());

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => draft.keep({ typed: changedFrom([original], values) }),
      }),
    [form, draft, original],
  );

  function toCalls(values) {
    // An old draft may have become a lead unseen. Another name typed over it must not replace that.
    const isSomeoneElse = draft.read().attempts.every(({ name }) => name !== values.name);
    if (!lead && isRestored && isSomeoneElse) draft.keep({ clientId: uuid(), attempts: [] });
    const earlier = draft.read();
    draft.keep({ attempts: [...earlier.attempts, values] });
    if (lead) return callsToEdit(lead, earlier, values).flatMap(finishRungReminders);
    const ownerName = values.ownerId === user.id ? user.name : null;
    return callsToCreate({ id: currentId(), name: values.name, ownerName }, earlier, values);
  }

  const write = useLeadWrite({
    form,
    toCalls,
    onDone() {
      draft.clear();
      onSaved();
    },
  });

  const save = form.handleSubmit(async (values) => (await maySave()) && write.mutate(values));

  async function startAgain() {
    if (!(await confirmDiscard())) return;
    form.reset(original);
    draft.clear();
    setRestored(false);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        refreshable={false}
        footer={
          <Button
            label={t('common:actions.save')}
            busy={isSubmitting || write.isPending}
            onPress={save}
          />
        }
      >
        {isRestored && (
          <Banner
            icon="document-text-outline"
            message={t('draft.restored')}
            action={{ label: t('draft.startAgain'), onPress: startAgain }}
          />
        )}
        <LeadFields
          isBlank={!lead && !start.name && !isRestored}
          ownerName={lead?.ownerName ?? user.name}
          contactWarning={<DuplicateBanner duplicate={duplicates[0]} />}
        />
      </Screen>
    </FormProvider>
  );
}
