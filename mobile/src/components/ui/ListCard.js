import { Children } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import Card from './Card.js';

/** A card of rows with a line between each two. */
export default function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
