import { useFormat } from '../../hooks/useFormat.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import LinkedText from '../ui/LinkedText.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import AudienceChip from './AudienceChip.js';

export default function AnnouncementCard({ announcement }) {
  const { title, body, authorName, at } = announcement;
  const format = useFormat();
  return (
    <Card>
      <Row>
        <AudienceChip announcement={announcement} />
      </Row>
      <Text selectable role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      <Row gap="md">
        <Avatar name={authorName} />
        <Stack grow>
          <Text variant="strong">{authorName}</Text>
          <Text variant="caption" color="muted">
            {format.dateTime(at)}
          </Text>
        </Stack>
      </Row>
      <LinkedText>{body}</LinkedText>
    </Card>
  );
}
