import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteTeam } from '../../api/people.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import Button from '../ui/Button.js';

export default function DeleteTeamButton({ team }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useDeleteTeam({ onSuccess: () => navigation.goBack() });

  async function deleteIfSure() {
    const title = t('teams.deleteQuestion', { team: team.name });
    if (await confirm({ title, confirmLabel: t('common:actions.delete') }))
      deletion.mutate(team.id);
  }

  return (
    <Button
      variant="plain"
      tone="danger"
      icon="trash-outline"
      label={t('teams.delete')}
      busy={deletion.isPending}
      onPress={deleteIfSure}
    />
  );
}
