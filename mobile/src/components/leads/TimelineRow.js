import { useFormat } from '../../hooks/useFormat.js';
import IconBadge from '../ui/IconBadge.js';
import LinkedText from '../ui/LinkedText.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';

const LOOKS = {
  created: { icon: 'sparkles-outline', tone: 'primary' },
  status_change: { icon: 'flag-outline', tone: 'violet' },
  reassigned: { icon: 'swap-horizontal', tone: 'warning' },
  routed: { icon: 'shuffle', tone: 'warning' },
  note: { icon: 'chatbox-outline', tone: 'info' },
  call: { icon: 'call-outline', tone: 'info' },
  reminder_done: { icon: 'checkmark-done', tone: 'success' },
  edited: { icon: 'create-outline', tone: 'neutral' },
  merged: { icon: 'git-merge-outline', tone: 'neutral' },
};

export default function TimelineRow({ activity }) {
  const format = useFormat();
  return (
    <Row gap="md" align="flex-start">
      <IconBadge size={32} {...LOOKS[activity.outcome ? 'call' : activity.type]} />
      <Stack grow>
        <LinkedText>{activity.text}</LinkedText>
        <Text variant="caption" color="muted">
          {[activity.userName, format.dateTime(activity.at)].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
}
