import { date } from '@punchline/rules/schemas/fields';
import {
  LEAVE_TYPES,
  leaveRequestSchema,
  recordedLeaveSchema,
} from '@punchline/rules/schemas/leave';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useSendLeave } from '../../api/leave.js';
import DateSpanFields from '../../components/leave/DateSpanFields.js';
import FollowUpsCard from '../../components/leave/FollowUpsCard.js';
import RecordingForCard from '../../components/leave/RecordingForCard.js';
import RequestCostCard from '../../components/leave/RequestCostCard.js';
import { TYPE_ICONS } from '../../components/leave/looks.js';
import ChoiceChips from '../../components/ui/ChoiceChips.js';
import Field from '../../components/ui/Field.js';
import FormScreen from '../../components/ui/FormScreen.js';
import SwitchField from '../../components/ui/SwitchField.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

/** Asks for one's own leave, or records that of the person whose `userId` is in the route. */
export default function LeaveRequestScreen({ navigation, route }) {
  const { t } = useTranslation('leave');
  const firstDay = date.catch(useFormat().today()).parse(route.params?.date);
  const userId = route.params?.userId;
  const purpose = userId ? 'record' : 'request';
  const form = useSchemaForm(userId ? recordedLeaveSchema : leaveRequestSchema, {
    userId,
    type: userId ? 'sick' : 'annual',
    start: firstDay,
    end: firstDay,
    halfDay: false,
    reason: '',
    handover: 'keep',
    clientId: uuid(),
  });
  const send = useSendLeave(userId, { form });
  const { type, start, end, halfDay } = useWatch({ control: form.control });
  const request = { type, start, end, halfDay, userId };
  const types = LEAVE_TYPES.map((value) => ({
    value,
    icon: TYPE_ICONS[value],
    label: t(`shortTypes.${value}`),
  }));
  return (
    <FormScreen
      title={t(`${purpose}.title`)}
      form={form}
      write={send}
      submitLabel={t(`${purpose}.submit`)}
      onSaved={({ id }) => navigation.replace('LeaveDetail', { id })}
    >
      {Boolean(userId) && <RecordingForCard userId={userId} />}
      <Field name="type" as={ChoiceChips} label={t('fields.type')} options={types} />
      <DateSpanFields
        onChange={(span) => span.start !== span.end && form.setValue('halfDay', false)}
      />
      {start === end && <Field name="halfDay" as={SwitchField} label={t('fields.halfDay')} />}
      {leaveRequestSchema.safeParse(request).success && (
        <>
          <RequestCostCard request={request} />
          <FollowUpsCard request={request} />
        </>
      )}
      <Field name="reason" label={t('fields.reason')} hint={t(`${purpose}.reasonHint`)} multiline />
    </FormScreen>
  );
}
