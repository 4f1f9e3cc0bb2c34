import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteTeam } from '../../api/people.js';
import DeleteButton from '../ui/DeleteButton.js';

export default function DeleteTeamButton({ team }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const deletion = useDeleteTeam({
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });
  return (
    <DeleteButton
      label={t('teams.delete')}
      title={t('teams.deleteQuestion', { team: team.name })}
      busy={deletion.isPending}
      onDelete={() => deletion.mutate(team.id)}
    />
  );
}
