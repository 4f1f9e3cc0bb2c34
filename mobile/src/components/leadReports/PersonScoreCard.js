import { useNavigation } from '@react-navigation/native';
import { monthOf } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useLeadLinks } from '../../hooks/useLeadLinks.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import Score from './Score.js';

export default function PersonScoreCard({ row, from, to }) {
  const { t } = useTranslation('leadReports');
  const format = useFormat();
  const navigation = useNavigation();
  const links = useLeadLinks({ from, to, ownerId: row.userId });
  const month = monthOf(to < format.today() ? to : format.today());
  const openCalendar = () => navigation.navigate('PersonAttendance', { userId: row.userId, month });
  const openWon = () => links.closed(`${row.name} · ${t('won')}`, { kind: 'won' });
  return (
    <Card role="group" aria-label={row.name}>
      <Row gap="md">
        <Avatar name={row.name} />
        <Stack grow>
          <Text role="heading" aria-level={2} variant="heading">
            {row.name}
          </Text>
          <Text variant="caption" color="muted">
            {t('scorecard.hours', { hours: format.number(row.hours) })}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="md" align="flex-start">
        <Score
          label={t('scorecard.attendance')}
          value={format.percent(row.attendanceRate)}
          detail={t('scorecard.daysPresent', {
            present: row.present,
            count: row.present + row.absent,
          })}
          onPress={openCalendar}
        />
        <Score
          label={t('scorecard.punctuality')}
          value={format.percent(row.punctualityRate)}
          detail={t('scorecard.daysLate', { count: row.late })}
          onPress={openCalendar}
        />
        <Score
          label={t('won')}
          value={format.number(row.won)}
          detail={t('scorecard.lost', { count: row.lost })}
          onPress={openWon}
        />
        <Score
          label={t('wonValue')}
          value={format.money(row.wonValue)}
          detail={t('scorecard.conversion', { rate: format.percent(row.conversionRate) })}
          onPress={openWon}
        />
        <Score
          label={t('scorecard.firstContact')}
          value={row.firstContactMs === null ? '—' : format.duration(row.firstContactMs)}
          detail={t('scorecard.contacted', { part: row.contacted, whole: row.newLeads })}
        />
        <Score
          label={t('scorecard.followUps')}
          value={format.percent(row.followUpRate)}
          detail={t('scorecard.onTime', { part: row.followUpsOnTime, whole: row.followUpsDue })}
        />
      </Row>
    </Card>
  );
}
