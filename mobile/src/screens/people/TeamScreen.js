import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '../../api/people.js';
import DeleteTeamButton from '../../components/people/DeleteTeamButton.js';
import TeamMembersCard from '../../components/people/TeamMembersCard.js';
import TeamSheet from '../../components/people/TeamSheet.js';
import ScheduleCard from '../../components/schedules/ScheduleCard.js';
import Card from '../../components/ui/Card.js';
import IconButton from '../../components/ui/IconButton.js';
import ListRow from '../../components/ui/ListRow.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';

export default function TeamScreen({ route }) {
  const { t } = useTranslation('people');
  const query = useTeam(route.params.id);
  const [editing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  return (
    <Screen
      title={query.data?.name ?? t('team')}
      actions={
        query.data && <IconButton icon="create-outline" label={t('teams.edit')} onPress={edit} />
      }
    >
      <QueryState query={query}>
        {(team) => (
          <>
            <Card flush>
              <ListRow
                icon="ribbon-outline"
                title={team.supervisorName ?? t('teams.noSupervisor')}
                detail={t(team.supervisorId ? 'common:roles.supervisor' : 'teams.adminsStandIn')}
                onPress={edit}
              />
            </Card>
            <ScheduleCard teamId={team.id} />
            <TeamMembersCard team={team} />
            {team.memberCount === 0 && <DeleteTeamButton team={team} />}
            {editing && <TeamSheet team={team} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
