import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import DetailRow from '../ui/DetailRow.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import SupervisedTeams from './SupervisedTeams.js';

export default function PersonCard({ person }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={person.name} size={56} />
        <Stack grow>
          <Text variant="title">{person.name}</Text>
          <Text selectable variant="caption" color="muted">
            {person.email ?? t('person.accountDeleted')}
          </Text>
        </Stack>
      </Row>
      <Row wrap>
        <Chip tone="primary" label={t(`common:roles.${person.role}`)} />
        {!person.active && <Chip tone="danger" label={t('person.deactivated')} />}
        {!person.expectedToClockIn && <Chip label={t('person.exempt')} />}
      </Row>
      <DetailRow label={t('team')} value={person.teamName ?? t('noTeam')} />
      <DetailRow label={t('person.staffNumber')} value={person.staffNumber} />
      <DetailRow
        label={t('person.joined')}
        value={format.day(format.wallClock(person.joinedAt).date)}
      />
      <SupervisedTeams person={person} />
    </Card>
  );
}
