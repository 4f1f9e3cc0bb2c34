import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import AttendanceScores from './AttendanceScores.js';
import SalesScores from './SalesScores.js';

export default function PersonScoreCard({ row, from, to }) {
  const { t } = useTranslation('leadReports');
  const format = useFormat();
  const hadLeads = row.won + row.lost + row.newLeads + row.followUpsDue > 0;
  return (
    <Card role="group" aria-label={row.name}>
      <Row gap="md">
        <Avatar name={row.name} />
        <Stack grow>
          <Text role="heading" aria-level={2} variant="heading">
            {row.name}
          </Text>
          <Text variant="caption" color="muted">
            {t(hadLeads ? 'scorecard.hours' : 'scorecard.hoursNoLeads', {
              hours: format.number(row.hours),
            })}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="md" align="flex-start">
        <AttendanceScores row={row} to={to} />
        {hadLeads && <SalesScores row={row} from={from} to={to} />}
      </Row>
    </Card>
  );
}
