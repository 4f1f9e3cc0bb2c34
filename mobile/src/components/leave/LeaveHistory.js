import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import { STATUS_LOOKS } from './looks.js';

const LOOKS = {
  ...STATUS_LOOKS,
  recorded: STATUS_LOOKS.approved,
  requested: { tone: 'primary', icon: 'paper-plane' },
};

function stepsOf(
  { status, recorded, revocations, userName, reviewerName, reviewNote, createdAt, closedAt },
  format,
) {
  const closing = {
    kind: revocations.length > 0 ? 'approved' : status,
    name: reviewerName ?? userName,
    at: closedAt,
    note: reviewNote,
  };
  const asked = [
    { kind: 'requested', name: userName, at: createdAt },
    ...(closedAt ? [closing] : []),
  ];
  return [
    ...(recorded ? [{ ...closing, kind: 'recorded' }] : asked),
    ...revocations.map(({ actorName, at, reason, start, end }) => ({
      kind: 'revoked',
      name: actorName,
      at,
      note: reason,
      dates: format.range(start, end),
    })),
  ];
}

export default function LeaveHistory({ request }) {
  const { t } = useTranslation('leave');
  const format = useFormat();
  return (
    <Section title={t('history.title')}>
      <ListCard>
        {stepsOf(request, format).map(({ kind, at, note, ...words }, index) => (
          <ListRow
            key={index}
            {...LOOKS[kind]}
            title={t(`history.${kind}`, words)}
            detail={format.dateTime(at)}
          >
            {Boolean(note) && <Text selectable>{note}</Text>}
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
