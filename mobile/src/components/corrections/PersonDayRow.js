import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import Avatar from '../ui/Avatar.js';
import ListRow from '../ui/ListRow.js';

/** Heads a card with whose day it is about, and opens that day. */
export default function PersonDayRow({ day: { userId, name, date } }) {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      detail={format.nearDay(date)}
      style={styles.row}
      onPress={() => navigation.navigate('Day', { date, userId })}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: 0 } });
