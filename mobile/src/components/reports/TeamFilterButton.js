import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../api/people.js';
import { useSession } from '../../store/SessionContext.js';
import IconButton from '../ui/IconButton.js';
import OptionSheet from '../ui/OptionSheet.js';

/** Shown only to someone who has teams to choose between. */
export default function TeamFilterButton({ teamId, onChange }) {
  const { t } = useTranslation('reports');
  const { user, isAdmin } = useSession();
  const [open, setOpen] = useState(false);
  const teams = (useTeams().data ?? []).filter((team) => isAdmin || team.supervisorId === user.id);
  if (teams.length < (isAdmin ? 1 : 2)) return null;

  const options = teams.map((team) => ({ value: team.id, label: team.name }));
  return (
    <>
      <IconButton icon="people-outline" label={t('chooseTeam')} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={t('chooseTeam')}
          options={[{ value: undefined, label: t('everyone') }, ...options]}
          value={teamId}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
