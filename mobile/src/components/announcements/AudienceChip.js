import { useTranslation } from 'react-i18next';
import Chip from '../ui/Chip.js';

export default function AudienceChip({ announcement: { teamId, teamName } }) {
  const { t } = useTranslation('announcements');
  if (!teamId) return <Chip icon="business-outline" label={t('everyone')} />;
  return <Chip tone="violet" icon="people-outline" label={teamName ?? t('formerTeam')} />;
}
