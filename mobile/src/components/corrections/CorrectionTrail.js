import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import { describeChange } from './describeChange.js';

const ICONS = { add: 'add', change: 'create-outline', confirm: 'checkmark', void: 'close' };

export default function CorrectionTrail({ corrections }) {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  if (corrections.length === 0) return null;
  return (
    <Section title={t('title')}>
      <ListCard>
        {corrections.map(({ id, action, actorName, createdAt, reason, ...change }) => (
          <ListRow
            key={id}
            icon={ICONS[action]}
            tone="neutral"
            title={describeChange(change, { t, format })}
            detail={t(`trail.${action}`, { name: actorName, time: format.dateTime(createdAt) })}
          >
            <Text variant="caption">{reason}</Text>
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
