import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSaveStatus } from '../../api/statuses.js';
import { spacing } from '../../constants/layout.js';
import Icon from '../ui/Icon.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';

export default function StatusRow({ status, leadCount, isLast, onEdit }) {
  const { t } = useTranslation('statuses');
  const { id, name, kind, color, order } = status;
  const save = useSaveStatus(id);
  const leads = leadCount === undefined ? [] : [t('leadCount', { count: leadCount })];
  return (
    <Row gap="xs" style={styles.row}>
      <ListRow
        leading={<Icon name="ellipse" color={color} />}
        title={name}
        detail={[t(`kinds.${kind}`), ...leads].join(' · ')}
        trailing={false}
        onPress={onEdit}
        style={styles.body}
      />
      <IconButton
        icon="arrow-up"
        label={t('moveUp', { name })}
        disabled={order === 0 || save.isPending}
        onPress={() => save.mutate({ order: order - 1 })}
      />
      <IconButton
        icon="arrow-down"
        label={t('moveDown', { name })}
        disabled={isLast || save.isPending}
        onPress={() => save.mutate({ order: order + 1 })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md },
  body: { flex: 1, paddingRight: 0 },
});
