import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../api/people.js';
import TeamSheet from '../../components/people/TeamSheet.js';
import Card from '../../components/ui/Card.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import ListRow from '../../components/ui/ListRow.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';

export default function TeamsScreen() {
  const { t } = useTranslation('people');
  const teams = useTeams();
  const [adding, setAdding] = useState(false);
  const add = () => setAdding(true);
  return (
    <Screen
      title={t('teams.title')}
      scroll={false}
      actions={<IconButton icon="add" label={t('teams.new')} onPress={add} />}
    >
      <PagedList
        query={teams}
        empty={
          <EmptyState
            icon="git-network-outline"
            title={t('teams.empty')}
            message={t('teams.emptyMessage')}
            action={{ label: t('teams.add'), icon: 'add', onPress: add }}
          />
        }
        renderItem={(team) => (
          <Card flush>
            <ListRow
              icon="people-outline"
              title={team.name}
              detail={team.supervisorName ?? t('teams.noSupervisor')}
            />
          </Card>
        )}
      />
      {adding && <TeamSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
