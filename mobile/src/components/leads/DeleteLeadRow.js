import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { leadCalls, useLeadWrite } from '../../api/leadWrites.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import ListRow from '../ui/ListRow.js';
import { showToast } from '../ui/toast.js';

export default function DeleteLeadRow({ lead }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const confirm = useConfirm();

  function leave() {
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: t('remove.done') });
    return true;
  }

  const remove = useLeadWrite({
    toCalls: () => [leadCalls.remove(lead)],
    onDone: leave,
    // A retry finds the lead gone when only the first answer was lost.
    onRefused: ({ code }) => code === 'not_found' && leave(),
  });

  async function ask() {
    const isSure = await confirm({
      title: t('remove.question', { name: lead.name }),
      message: t('remove.warning'),
      confirmLabel: t('common:actions.delete'),
    });
    if (isSure) remove.mutate();
  }

  return (
    <ListRow
      icon="trash-outline"
      tone="danger"
      title={t('remove.title')}
      trailing={false}
      disabled={remove.isPending}
      onPress={ask}
    />
  );
}
