import { CALL_OUTCOMES } from '@punchline/rules/leads';
import { afterCallSchema } from '@punchline/rules/schemas/leads';
import { toIso } from '@punchline/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { leadCalls, useLeadWrite } from '../../api/leadWrites.js';
import { useFormat } from '../../hooks/useFormat.js';
import FollowUpField from '../reminders/FollowUpField.js';
import { useRemindersToFinish } from '../reminders/useRemindersToFinish.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import SwitchField from '../ui/SwitchField.js';
import StatusFields from './StatusFields.js';
import { withoutEmptyValue } from './leadFormValues.js';
import { useValueForm } from './useValueForm.js';

export default function AfterCallSheet({ lead, onClose }) {
  const { t } = useTranslation('leads');
  const format = useFormat();
  const reminders = useRemindersToFinish(lead.id);
  const [statusAtFirst] = useState(lead.statusId);
  const [lackedValue] = useState(lead.value == null);
  const form = useValueForm(afterCallSchema, {
    outcome: 'answered',
    text: '',
    statusId: statusAtFirst,
    lostReason: '',
    value: '',
    dueAt: null,
  });
  const write = useLeadWrite({
    form,
    // The reminder goes first: if its time has passed, nothing is saved until that is put right.
    toCalls: ({ dueAt, statusId, lostReason, value, ...call }) =>
      [
        dueAt && leadCalls.remind(lead, toIso(dueAt)),
        leadCalls.call(lead, call),
        (statusId !== statusAtFirst || lostReason || value !== null) &&
          leadCalls.update(lead, withoutEmptyValue({ statusId, lostReason, value })),
        ...reminders.map(
          (reminder) => reminder.isTicked && leadCalls.finishReminder(lead, reminder),
        ),
      ].filter(Boolean),
    onDone: onClose,
  });
  const outcomes = CALL_OUTCOMES.map((value) => ({ value, label: t(`call.outcomes.${value}`) }));
  return (
    <FormSheet title={t('call.title')} form={form} write={write} onClose={onClose}>
      <Field
        name="outcome"
        as={ChoiceChips}
        hideLabel
        label={t('fields.outcome')}
        options={outcomes}
      />
      <Field name="text" label={t('fields.text')} />
      <StatusFields offersValue={lackedValue} />
      {reminders.map(({ id, note, dueAt, isTicked, setTicked }) => (
        <SwitchField
          key={id}
          label={t('reminders:markDone', { title: note || t('reminders:followUp') })}
          hint={format.dateTime(dueAt)}
          value={isTicked}
          onChange={setTicked}
        />
      ))}
      <Field name="dueAt" as={FollowUpField} label={t('fields.dueAt')} />
    </FormSheet>
  );
}
