import { useTranslation } from 'react-i18next';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';

export default function TeamRow({ team, onPress }) {
  const { t } = useTranslation('people');
  const size = t('teams.memberCount', { count: team.memberCount });
  return (
    <Card flush>
      <ListRow
        icon="people-outline"
        title={team.name}
        detail={`${team.supervisorName ?? t('teams.noSupervisor')} · ${size}`}
        onPress={onPress}
      />
    </Card>
  );
}
