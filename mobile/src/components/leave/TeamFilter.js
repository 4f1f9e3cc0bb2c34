import { useTranslation } from 'react-i18next';
import { usePeople, useTeams } from '../../api/people.js';
import SelectField from '../ui/SelectField.js';

/** Shows only to someone who sees more than one team. */
export default function TeamFilter({ value, onChange }) {
  const { t } = useTranslation('leave');
  const inScope = new Set(usePeople().data?.map(({ teamId }) => teamId));
  const teams = useTeams().data?.filter(({ id }) => inScope.has(id)) ?? [];
  if (teams.length < 2) return null;
  const options = teams.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      label={t('out.team')}
      options={[{ value: null, label: t('out.everyone') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
