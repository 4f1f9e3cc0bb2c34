import { useTranslation } from 'react-i18next';
import UnsentChangeCard from '../../components/leads/UnsentChangeCard.js';
import EmptyState from '../../components/ui/EmptyState.js';
import Screen from '../../components/ui/Screen.js';
import { useOutbox } from '../../store/OutboxContext.js';

export default function UnsentLeadsScreen() {
  const { t } = useTranslation('leads');
  const { entries } = useOutbox('leads');
  return (
    <Screen title={t('unsent.title')} refreshable={false}>
      {entries.map((entry) => (
        <UnsentChangeCard key={entry.id} entry={entry} showsLead />
      ))}
      {entries.length === 0 && (
        <EmptyState icon="cloud-done-outline" tone="success" title={t('unsent.none')} />
      )}
    </Screen>
  );
}
