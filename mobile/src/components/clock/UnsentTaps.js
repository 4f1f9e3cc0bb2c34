import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { CLOCK_LANE } from '../../outbox/clockTap.js';
import { useOutbox } from '../../store/OutboxContext.js';
import OutboxRow from '../outbox/OutboxRow.js';
import Card from '../ui/Card.js';
import DetailRow from '../ui/DetailRow.js';

/** The taps in the outbox that are in one `state`, pending or refused. */
export default function UnsentTaps({ state }) {
  const { t } = useTranslation('clock');
  const format = useFormat();
  const { entries } = useOutbox(CLOCK_LANE);
  return entries
    .filter((entry) => entry.state === state)
    .map((entry) => (
      <Card key={entry.id}>
        <OutboxRow entry={entry}>
          <DetailRow label={t(`types.${entry.body.type}`)} value={format.dateTime(entry.body.at)} />
        </OutboxRow>
      </Card>
    ));
}
