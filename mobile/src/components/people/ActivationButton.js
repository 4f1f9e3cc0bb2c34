import { useTranslation } from 'react-i18next';
import { useUpdatePerson } from '../../api/people.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from '../ui/Button.js';
import { showToast } from '../ui/toast.js';
import ClockedInWarning, { useWhoIsIn } from './ClockedInWarning.js';
import { hasLeadsToReassign, useShowLeadsOf } from './useShowLeadsOf.js';

export default function ActivationButton({ person }) {
  const { t } = useTranslation('people');
  const confirm = useConfirm();
  const showLeadsOf = useShowLeadsOf();
  // Read ahead, so that the warning does not move the dialog's buttons under a thumb.
  useWhoIsIn();
  const { id, name, active, openLeadCount } = person;
  const update = useUpdatePerson({
    onSuccess(saved) {
      if (hasLeadsToReassign(saved)) showLeadsOf(saved);
      else
        showToast({
          message: t(saved.active ? 'activation.reactivated' : 'activation.deactivated', { name }),
        });
    },
  });

  async function toggle() {
    const question = {
      title: t('activation.question', { name }),
      message: t(openLeadCount > 0 ? 'activation.messageWithLeads' : 'activation.message'),
      children: <ClockedInWarning userId={id} />,
      confirmLabel: t('activation.deactivate'),
    };
    if (!active || (await confirm(question))) update.mutate({ id, active: !active });
  }

  return (
    <Button
      variant="soft"
      tone={active ? 'danger' : 'primary'}
      icon={active ? 'person-remove-outline' : 'refresh'}
      label={t(active ? 'activation.deactivate' : 'activation.reactivate')}
      busy={update.isPending}
      onPress={toggle}
    />
  );
}
