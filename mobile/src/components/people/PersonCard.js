import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import DetailRow from '../ui/DetailRow.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import PersonHeroCard from './PersonHeroCard.js';
import SupervisedTeams from './SupervisedTeams.js';

export default function PersonCard({ person }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const { active, expectedToClockIn } = person;
  return (
    <>
      <PersonHeroCard person={person} place={t(`common:roles.${person.role}`)}>
        <Row>
          <Icon name="mail-outline" size={18} color="onBrandMuted" />
          <Stack grow>
            <Text selectable color="onBrand">
              {person.email ?? t('person.accountDeleted')}
            </Text>
          </Stack>
        </Row>
        {!(active && expectedToClockIn) && (
          <Row wrap>
            {!active && <Chip tone="danger" label={t('person.deactivated')} />}
            {!expectedToClockIn && <Chip label={t('person.exempt')} />}
          </Row>
        )}
      </PersonHeroCard>
      <Card>
        <DetailRow label={t('team')} value={person.teamName ?? t('noTeam')} />
        <DetailRow label={t('person.staffNumber')} value={person.staffNumber} />
        <DetailRow
          label={t('person.joined')}
          value={format.day(format.wallClock(person.joinedAt).date)}
        />
        <SupervisedTeams person={person} />
      </Card>
    </>
  );
}
