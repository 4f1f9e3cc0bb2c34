import { StyleSheet } from 'react-native';
import { useSession } from '../../store/SessionContext.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';

/** One line under a lead's name: its company, and its owner unless that is the reader. */
export default function LeadByline({ lead }) {
  const { user } = useSession();
  const owner = lead.ownerId !== user.id && lead.ownerName;
  if (!lead.company && !owner) return null;
  const caption = { variant: 'caption', color: 'muted', numberOfLines: 1, style: styles.words };
  return (
    <Row>
      {Boolean(lead.company) && <Text {...caption}>{lead.company}</Text>}
      {Boolean(owner) && (
        <Row gap="xs" style={lead.company ? styles.half : styles.words}>
          <Icon name="person-outline" size={12} color="muted" />
          <Text {...caption}>{owner}</Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  half: { maxWidth: '50%' },
});
