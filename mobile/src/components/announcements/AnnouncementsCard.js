import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLatestAnnouncements } from '../../api/announcements.js';
import { useSession } from '../../store/SessionContext.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import QueryState from '../ui/QueryState.js';
import Section from '../ui/Section.js';
import AnnouncementRow from './AnnouncementRow.js';

export default function AnnouncementsCard() {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const latest = useLatestAnnouncements();
  const seeAll = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('Announcements'),
  };
  return (
    <Section title={t('title')} action={latest.data?.items.length > 0 && seeAll}>
      <QueryState query={latest} rows={1}>
        {({ items }) => (
          <ListCard>
            {items.map((announcement, index) => (
              <AnnouncementRow
                key={announcement.id}
                announcement={announcement}
                brief={index > 0}
              />
            ))}
            {items.length === 0 && (
              <ListRow
                icon="megaphone-outline"
                tone="neutral"
                title={t('empty.title')}
                detail={t(isAdmin ? 'empty.forAdmin' : 'empty.message')}
                onPress={isAdmin ? () => navigation.navigate('AnnouncementForm') : undefined}
              />
            )}
          </ListCard>
        )}
      </QueryState>
    </Section>
  );
}
