import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { leadCalls, useLeadWrite } from '../../api/leadWrites.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';
import Row from '../ui/Row.js';
import { showToast } from '../ui/toast.js';
import MoveSheet from './MoveSheet.js';
import { labelIn, useMoveOptions } from './useLeadOptions.js';

/** Gives the selected leads another owner or status. */
export default function SelectionBar({ selection }) {
  const { t } = useTranslation('leads');
  const { isManager } = useSession();
  const confirm = useConfirm();
  const options = useMoveOptions();
  const [step, setStep] = useState(null);
  const write = useLeadWrite({
    toCalls: (change) => [leadCalls.bulk({ ...selection.target, ...change })],
    onDone({ count }) {
      selection.stop();
      showToast({ message: t('select.done', { count }) });
    },
  });

  async function confirmAndSend(change) {
    const field = change.ownerId ? 'ownerId' : 'statusId';
    const question = {
      title: t('select.question', { count: selection.count }),
      message: t(`select.warning.${field}`, { name: labelIn(options[field], change[field]) }),
      confirmLabel: t('select.confirm'),
      tone: 'primary',
    };
    if (!selection.isAll || (await confirm(question))) write.mutate(change);
  }

  const button = (field) => ({
    grow: true,
    disabled: selection.count === 0 || write.isPending,
    onPress: () => setStep({ field }),
  });

  return (
    <Row align="stretch">
      <Button
        variant={isManager ? 'soft' : 'solid'}
        label={t('select.status')}
        {...button('statusId')}
      />
      {isManager && <Button label={t('select.reassign')} {...button('ownerId')} />}
      {step && (
        <MoveSheet step={step} onStep={setStep} write={{ ...write, mutate: confirmAndSend }} />
      )}
    </Row>
  );
}
