import { useTranslation } from 'react-i18next';
import EventRow from '../clock/EventRow.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Sheet from '../ui/Sheet.js';

/** Asked first, because a time added beside a wrong one would leave the two out of order. */
export default function WhichTimeSheet({ day: { sessions, flagged }, onChoose, onClose }) {
  const { t } = useTranslation('corrections');
  const events = [...sessions.flatMap((pair) => [pair.in, pair.out]), ...flagged]
    .filter(Boolean)
    .sort((a, b) => a.at.localeCompare(b.at));
  const additions = [
    { adding: 'in' },
    { adding: 'out', openedBy: sessions.find((pair) => !pair.out)?.in },
  ];

  function choose(target) {
    onClose();
    onChoose(target);
  }

  return (
    <Sheet title={t('whichTime')} onClose={onClose}>
      <ListCard>
        {events.map((event) => (
          <EventRow key={event.id} event={event} onCorrect={choose} />
        ))}
        {additions.map((target) => (
          <ListRow
            key={target.adding}
            icon="add"
            title={t(`missing.${target.adding}`)}
            onPress={() => choose(target)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
