import { useTranslation } from 'react-i18next';
import { useAnnouncement, useDeleteAnnouncement } from '../../api/announcements.js';
import AnnouncementCard from '../../components/announcements/AnnouncementCard.js';
import IconButton from '../../components/ui/IconButton.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import { useSession } from '../../store/SessionContext.js';

export default function AnnouncementScreen({ navigation, route }) {
  const { t } = useTranslation('announcements');
  const { isAdmin } = useSession();
  const confirm = useConfirm();
  const announcement = useAnnouncement(route.params.id);
  const remove = useDeleteAnnouncement({
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });

  async function askToDelete() {
    const confirmed = await confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
    });
    if (confirmed) remove.mutate(route.params.id);
  }

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      color="danger"
      label={t('delete.action')}
      disabled={remove.isPending}
      onPress={askToDelete}
    />
  );
  return (
    <Screen title={t('one')} actions={isAdmin && announcement.isSuccess && deleteButton}>
      <QueryState query={announcement}>
        {(data) => <AnnouncementCard announcement={data} />}
      </QueryState>
    </Screen>
  );
}
