import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../api/people.js';
import Button from '../ui/Button.js';
import Row from '../ui/Row.js';
import SelectField from '../ui/SelectField.js';
import Stack from '../ui/Stack.js';
import TeamSheet from './TeamSheet.js';

/** Chooses a team or none, or makes one on the spot. */
export default function TeamField(field) {
  const { t } = useTranslation('people');
  const teams = (useTeams().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const [adding, setAdding] = useState(false);
  return (
    <Stack>
      <SelectField {...field} options={[{ value: null, label: t('noTeam') }, ...teams]} />
      <Row>
        <Button variant="plain" icon="add" label={t('teams.new')} onPress={() => setAdding(true)} />
      </Row>
      {adding && (
        <TeamSheet
          nameOnly
          onSaved={(team) => field.onChange(team.id)}
          onClose={() => setAdding(false)}
        />
      )}
    </Stack>
  );
}
