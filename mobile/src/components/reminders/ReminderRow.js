import { isOverdue } from '@punchline/rules/reminders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout.js';
import { useFormat } from '../../hooks/useFormat.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import DoneButton from './DoneButton.js';

export default function ReminderRow({ reminder, now, title, detail, onPress, onEdit }) {
  const { t } = useTranslation('reminders');
  const when = useFormat().dateTime(reminder.dueAt);
  const { id, canChange } = reminder;
  const isLate = isOverdue(reminder, now);
  return (
    <Row gap="xs" style={canChange && styles.withButtons}>
      {canChange && <DoneButton key={id} id={id} title={title} />}
      <ListRow
        title={title}
        detail={detail}
        trailing={false}
        onPress={onPress}
        style={[styles.body, canChange && styles.betweenButtons]}
      >
        <Text variant="chip" color={isLate ? 'danger' : 'primary'}>
          {isLate ? t('overdueSince', { when }) : when}
        </Text>
      </ListRow>
      {canChange && (
        <IconButton icon="alarm-outline" label={t('editOne', { title })} onPress={onEdit} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  withButtons: { paddingLeft: spacing.sm, paddingRight: spacing.md },
  body: { flex: 1 },
  betweenButtons: { paddingHorizontal: 0 },
});
