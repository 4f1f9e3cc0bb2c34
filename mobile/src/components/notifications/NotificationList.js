import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { capitalised } from '../../locales/format.js';
import EmptyState from '../ui/EmptyState.js';
import PagedList from '../ui/PagedList.js';
import Section from '../ui/Section.js';
import NotificationCard from './NotificationCard.js';

function withDayHeadings(notifications, format) {
  const days = notifications.map(({ at }) => format.wallClock(at).date);
  return days.flatMap((day, index) =>
    day === days[index - 1] ? notifications[index] : [{ id: day, day }, notifications[index]],
  );
}

export default function NotificationList({ query }) {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  return (
    <PagedList
      query={query}
      items={withDayHeadings(query.data ?? [], format)}
      getItemType={({ day }) => (day ? 'heading' : 'notification')}
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
      renderItem={(item) =>
        item.day ? (
          <Section title={capitalised(format.nearDay(item.day))} />
        ) : (
          <NotificationCard notification={item} />
        )
      }
    />
  );
}
