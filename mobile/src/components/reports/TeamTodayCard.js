import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTeamToday } from '../../api/attendanceReports.js';
import FigureTiles, { LIVE_FIGURES } from '../attendance/FigureTiles.js';
import QueryState from '../ui/QueryState.js';
import Section from '../ui/Section.js';

export default function TeamTodayCard() {
  const navigation = useNavigation();
  const { t } = useTranslation('reports');
  const today = useTeamToday();
  const openReport = (view) => navigation.navigate('Reports', { section: 'attendance', ...view });
  return (
    <Section title={t('teamToday')} action={{ label: t('seeTeam'), onPress: () => openReport() }}>
      <QueryState query={today} rows={1}>
        {({ headcount }) => (
          <FigureTiles
            figures={headcount}
            names={LIVE_FIGURES}
            onChoose={(only) => openReport({ only })}
          />
        )}
      </QueryState>
    </Section>
  );
}
