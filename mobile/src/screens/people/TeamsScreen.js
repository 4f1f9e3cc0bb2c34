import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../api/people.js';
import TeamRow from '../../components/people/TeamRow.js';
import TeamSheet from '../../components/people/TeamSheet.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';

export default function TeamsScreen({ navigation }) {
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
            icon="people-outline"
            title={t('teams.empty')}
            message={t('teams.emptyMessage')}
            action={{ label: t('teams.add'), icon: 'add', onPress: add }}
          />
        }
        renderItem={(team) => (
          <TeamRow team={team} onPress={() => navigation.navigate('Team', { id: team.id })} />
        )}
      />
      {adding && <TeamSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
