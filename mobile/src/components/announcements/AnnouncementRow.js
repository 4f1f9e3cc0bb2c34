import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../hooks/useFormat.js';
import ListRow from '../ui/ListRow.js';
import Text from '../ui/Text.js';

/** A `brief` row leaves out the opening lines. */
export default function AnnouncementRow({
  announcement: { id, title, body, teamName, at },
  brief,
}) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <ListRow
      icon="megaphone-outline"
      tone="violet"
      title={title}
      onPress={() => navigation.navigate('Announcement', { id })}
    >
      {!brief && (
        <Text variant="caption" numberOfLines={2}>
          {body.replace(/\s+/g, ' ')}
        </Text>
      )}
      <Text variant="caption" color="muted" numberOfLines={1}>
        {[format.dateTime(at), teamName].filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
}
