import { useNavigation } from '@react-navigation/native';
import ReminderRow from './ReminderRow.js';

/** A reminder away from its lead, which it names and opens. */
export default function OwnReminderRow({ reminder, now, onEdit }) {
  const navigation = useNavigation();
  return (
    <ReminderRow
      reminder={reminder}
      now={now}
      title={reminder.leadName}
      detail={reminder.note}
      onPress={() => navigation.navigate('Lead', { id: reminder.leadId })}
      onEdit={() => onEdit(reminder)}
    />
  );
}
