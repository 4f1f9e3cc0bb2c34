import { useTranslation } from 'react-i18next';
import ListCard from '../ui/ListCard.js';
import Section from '../ui/Section.js';
import EventRow from './EventRow.js';
import OpenEndRow from './OpenEndRow.js';

export default function DaySessions({ day, onCorrect }) {
  const { t } = useTranslation('clock');
  if (day.sessions.length === 0) return null;
  return (
    <Section title={t('day.sessions')}>
      {day.sessions.map((pair) => (
        <ListCard key={pair.in.id}>
          <EventRow event={pair.in} onCorrect={onCorrect} />
          {pair.out ? (
            <EventRow event={pair.out} onCorrect={onCorrect} />
          ) : (
            <OpenEndRow day={day} openedBy={pair.in} onCorrect={onCorrect} />
          )}
        </ListCard>
      ))}
    </Section>
  );
}
