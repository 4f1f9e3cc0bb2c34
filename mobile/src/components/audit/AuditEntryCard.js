import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';

const AREA_LOOKS = {
  time: { icon: 'time-outline', tone: 'warning' },
  balance: { icon: 'airplane-outline', tone: 'info' },
  role: { icon: 'person-outline', tone: 'violet' },
  setting: { icon: 'settings-outline', tone: 'neutral' },
  lock: { icon: 'lock-closed-outline', tone: 'success' },
};

export default function AuditEntryCard({ entry }) {
  const { t } = useTranslation('audit');
  const format = useFormat();
  return (
    <Card accessible>
      <Row gap="md" align="flex-start">
        <IconBadge {...AREA_LOOKS[entry.area]} />
        <Stack grow gap="xs">
          {entry.userName && <Text variant="strong">{entry.userName}</Text>}
          <Text selectable>{entry.text}</Text>
          {Boolean(entry.reason) && (
            <Text selectable color="muted">
              {t('reason', { reason: entry.reason })}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {t('by', { name: entry.actorName, when: format.dateTime(entry.at) })}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
