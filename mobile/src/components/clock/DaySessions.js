import { useTranslation } from 'react-i18next';
import ListCard from '../ui/ListCard.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import EventRow from './EventRow.js';
import OpenEndRow from './OpenEndRow.js';

export default function DaySessions({ day, onCorrect }) {
  const { t } = useTranslation('clock');
  if (day.sessions.length === 0) {
    return (
      day.hasBegun &&
      day.leave < 1 && (
        <Text color="muted" centered>
          {t('day.noSessions')}
        </Text>
      )
    );
  }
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
