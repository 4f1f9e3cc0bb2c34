import { useTranslation } from 'react-i18next';
import ListCard from '../ui/ListCard.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import EventRow from './EventRow.js';

export default function DayFlags({ flagged, onCorrect }) {
  const { t } = useTranslation('clock');
  if (flagged.length === 0) return null;
  return (
    <Section title={t('day.underReview')}>
      <ListCard>
        {flagged.map((event) => (
          <EventRow key={event.id} event={event} onCorrect={onCorrect} />
        ))}
      </ListCard>
      <Text variant="caption" color="muted">
        {t('day.notCounted')}
      </Text>
    </Section>
  );
}
