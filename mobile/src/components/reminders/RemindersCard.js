import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReminders } from '../../api/reminders.js';
import QueryState from '../ui/QueryState.js';
import Section from '../ui/Section.js';
import AlertsBanner from './AlertsBanner.js';
import DueReminders from './DueReminders.js';

export default function RemindersCard() {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const query = useReminders();
  const hasAny = query.data?.length > 0;
  const seeAll = {
    label: t('common:actions.seeAll'),
    'aria-label': t('seeAll'),
    onPress: () => navigation.navigate('Reminders'),
  };
  return (
    <Section title={t('title')} action={hasAny && seeAll}>
      {hasAny && <AlertsBanner />}
      <QueryState query={query} rows={1}>
        {(reminders) => <DueReminders reminders={reminders} />}
      </QueryState>
    </Section>
  );
}
