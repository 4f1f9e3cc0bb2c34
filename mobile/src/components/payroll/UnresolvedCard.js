import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Avatar from '../ui/Avatar.js';
import Banner from '../ui/Banner.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';
import { countUnresolved } from './countUnresolved.js';

/** What could still change the month. Each row opens the place to settle it. */
export default function UnresolvedCard({ review }) {
  const { navigate } = useNavigation();
  const { t } = useTranslation('payroll');
  const format = useFormat();
  if (!countUnresolved(review)) {
    return <Banner tone="success" icon="checkmark-circle" message={t('unresolved.none')} />;
  }

  const moreDays = review.totals.unresolved - review.unresolvedDays.length;
  const lists = [
    { key: 'moreDays', count: moreDays, icon: 'alert-circle-outline', to: ['Corrections'] },
    { key: 'afterLock', count: review.tapsAfterLock, icon: 'time-outline', to: ['Corrections'] },
    {
      key: 'corrections',
      count: review.pendingCorrections,
      icon: 'create-outline',
      to: ['Corrections'],
    },
    {
      key: 'leave',
      count: review.pendingLeave,
      icon: 'airplane-outline',
      to: ['Leave', { tab: 'team' }],
    },
  ].filter(({ count }) => count > 0);

  return (
    <Section title={t('attendance:unresolved')}>
      <ListCard>
        {review.unresolvedDays.map(({ userId, name, date, missingClockOut }) => (
          <ListRow
            key={`${userId} ${date}`}
            leading={<Avatar name={name} size={38} />}
            title={name}
            detail={`${format.day(date, 'weekday')} · ${t(missingClockOut ? 'attendance:missingClockOut' : 'clock:tapUnderReview')}`}
            onPress={() => navigate('Day', { date, userId })}
          />
        ))}
        {lists.map(({ key, count, icon, to }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="warning"
            title={t(`unresolved.${key}`, { count })}
            onPress={() => navigate(...to)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
