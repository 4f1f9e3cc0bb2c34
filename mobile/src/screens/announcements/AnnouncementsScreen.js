import { useTranslation } from 'react-i18next';
import { useAnnouncements } from '../../api/announcements.js';
import AnnouncementRow from '../../components/announcements/AnnouncementRow.js';
import Card from '../../components/ui/Card.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import { useSession } from '../../store/SessionContext.js';

export default function AnnouncementsScreen({ navigation }) {
  const { t } = useTranslation('announcements');
  const { isAdmin } = useSession();
  const announcements = useAnnouncements();
  const write = () => navigation.navigate('AnnouncementForm');
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={isAdmin && <IconButton icon="add" label={t('new')} onPress={write} />}
    >
      <PagedList
        query={announcements}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title={t('empty.title')}
            message={t(isAdmin ? 'empty.forAdmin' : 'empty.message')}
            action={isAdmin && { label: t('empty.action'), icon: 'add', onPress: write }}
          />
        }
        renderItem={(announcement) => (
          <Card flush>
            <AnnouncementRow announcement={announcement} />
          </Card>
        )}
      />
    </Screen>
  );
}
