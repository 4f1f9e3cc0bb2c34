import { View } from 'react-native';
import { themedStyles } from '../../constants/theme.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

export default function SegmentedTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="strong" color={isChosen ? 'primary' : 'muted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.border },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: 3,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  chosen: { backgroundColor: colors.raised },
}));
