import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout.js';
import ChoiceChips from '../ui/ChoiceChips.js';

/** One line of choices that scrolls sideways. */
export default function ChipStrip(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChips hideLabel {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.edge },
  chips: { paddingHorizontal: spacing.edge },
});
