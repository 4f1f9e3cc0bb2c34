import { OPPOSITE_TYPE } from '@punchline/rules/attendance/taps';
import { correctionFormSchema } from '@punchline/rules/schemas/corrections';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useSendCorrection } from '../../api/corrections.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';
import EventRow from '../clock/EventRow.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import FormSheet from '../ui/FormSheet.js';
import ListCard from '../ui/ListCard.js';
import { showToast } from '../ui/toast.js';
import CorrectionFields from './CorrectionFields.js';
import { actionsFor, bodyOf, draftOf, rivalOf } from './draft.js';

/** An Admin corrects a day here, and anyone else asks for their own to be corrected. */
export default function CorrectionSheet({ day, target, onClose }) {
  const { t } = useTranslation('corrections');
  const { isAdmin } = useSession();
  const actions = actionsFor(target, isAdmin);
  const [action, setAction] = useState(actions[0]);
  const format = useFormat();
  const subject = { action, day, target, format, t };
  const form = useSchemaForm(correctionFormSchema, { ...draftOf(subject), clientId: uuid() });
  const send = useSendCorrection({
    isAdmin,
    form,
    toBody: (values) => bodyOf(subject, values),
    onSuccess() {
      showToast({ message: t(isAdmin ? 'saved' : 'request.sent') });
      onClose();
    },
  });

  function chooseAction(chosen) {
    setAction(chosen);
    const values = form.getValues();
    const ownReason = values.reason !== draftOf(subject).reason && { reason: values.reason };
    form.reset({ ...values, ...draftOf({ ...subject, action: chosen }), ...ownReason });
  }

  const labelOf = (choice) =>
    t(choice === 'add' ? `add.${OPPOSITE_TYPE[target.event.type]}` : `actions.${choice}`);
  const shown = [rivalOf(day, target.event), target.event, target.openedBy].filter(Boolean);
  return (
    <FormSheet
      title={isAdmin ? `${day.name}, ${format.day(day.date, 'short')}` : t('request.ask')}
      form={form}
      write={send}
      submitLabel={t(isAdmin ? 'save' : 'request.send')}
      submitTone={action === 'void' ? 'danger' : 'primary'}
      onClose={onClose}
    >
      {shown.length > 0 && (
        <ListCard>
          {shown.map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        </ListCard>
      )}
      {actions.length > 1 && (
        <ChoiceChips
          label={t('action')}
          options={actions.map((value) => ({ value, label: labelOf(value) }))}
          value={action}
          onChange={chooseAction}
          hint={t(`hints.${action}`, { context: target.event.review })}
        />
      )}
      <CorrectionFields action={action} />
    </FormSheet>
  );
}
