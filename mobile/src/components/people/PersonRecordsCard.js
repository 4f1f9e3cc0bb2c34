import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import { hasLeadsToReassign, useShowLeadsOf } from './useShowLeadsOf.js';

export default function PersonRecordsCard({ person }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const showLeadsOf = useShowLeadsOf();
  const open = (screen) => () => navigation.navigate(screen, { userId: person.id });
  const mustReassign = hasLeadsToReassign(person);
  return (
    <ListCard>
      <ListRow
        icon={mustReassign ? 'swap-horizontal' : 'briefcase-outline'}
        tone={mustReassign ? 'warning' : 'primary'}
        title={t(mustReassign ? 'person.reassign' : 'common:tabs.Leads')}
        detail={t('person.leadCount', {
          count: mustReassign ? person.openLeadCount : person.leadCount,
        })}
        onPress={() => showLeadsOf(person)}
      />
      <ListRow
        icon="calendar-outline"
        title={t('common:tabs.Attendance')}
        onPress={open('PersonAttendance')}
      />
      <ListRow
        icon="airplane-outline"
        title={t('person.leaveBalance')}
        onPress={open('LeaveBalance')}
      />
    </ListCard>
  );
}
