import { useTranslation } from 'react-i18next';
import { useTeamToday } from '../../api/attendanceReports.js';
import { DAY_STATUS_TONES } from '../../constants/colors.js';
import QueryState from '../ui/QueryState.js';
import Row from '../ui/Row.js';
import Section from '../ui/Section.js';
import StatTile from '../ui/StatTile.js';

export default function TeamTodayCard() {
  const { t } = useTranslation('reports');
  const today = useTeamToday();
  return (
    <Section title={t('teamToday')}>
      <QueryState query={today} rows={1}>
        {({ rows }) => (
          <Row align="stretch">
            {['present', 'late', 'absent'].map((status) => (
              <StatTile
                key={status}
                tone={DAY_STATUS_TONES[status]}
                label={t(`common:dayStatus.${status}`)}
                value={rows.filter((row) => row[status] > 0).length}
              />
            ))}
          </Row>
        )}
      </QueryState>
    </Section>
  );
}
