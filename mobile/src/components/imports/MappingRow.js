import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../ui/Chip.js';
import Icon from '../ui/Icon.js';
import ListRow from '../ui/ListRow.js';
import OptionSheet from '../ui/OptionSheet.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';

/** Something in the file, and which of the `options` it becomes. */
export default function MappingRow({ title, detail, tone = 'primary', options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? '…';
  return (
    <>
      <ListRow
        title={title}
        aria-label={`${title}: ${shown}`}
        onPress={() => setOpen(true)}
        trailing={
          <Row gap="xs" style={styles.choice}>
            <Chip tone={tone} label={shown} style={styles.chip} />
            <Icon name="chevron-down" size={16} />
          </Row>
        }
      >
        <Text variant="caption" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      </ListRow>
      {open && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { maxWidth: '55%' },
  chip: { flexShrink: 1 },
});
