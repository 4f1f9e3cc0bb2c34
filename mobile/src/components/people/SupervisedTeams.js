import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../api/people.js';
import { useSession } from '../../store/SessionContext.js';
import Banner from '../ui/Banner.js';
import DetailRow from '../ui/DetailRow.js';

/** The role alone shows a Supervisor no one, so an Admin is told when they lead no team. */
export default function SupervisedTeams({ person }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const teams = useTeams().data?.filter((team) => team.supervisorId === person.id);
  if (isAdmin && person.active && person.role === 'supervisor' && teams?.length === 0) {
    const action = { label: t('person.chooseTeam'), onPress: () => navigation.navigate('Teams') };
    return <Banner message={t('person.supervisesNone')} action={action} />;
  }
  return (
    <DetailRow label={t('person.supervises')} value={teams?.map(({ name }) => name).join(', ')} />
  );
}
