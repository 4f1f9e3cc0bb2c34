import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import ReasonChips from '../attention/ReasonChips.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import LeadByline from './LeadByline.js';
import LeadStatusChip from './LeadStatusChip.js';

function whenDue(instant, format) {
  const { date } = format.wallClock(instant);
  return date === format.today() ? format.dateTime(instant) : format.nearDay(date);
}

/** While leads are being selected, `checked` is true or false and the row is a checkbox. */
function LeadRow({ lead, isOverdue, checked, onToggle }) {
  const styles = useStyles();
  const { t } = useTranslation('leads');
  const format = useFormat();
  const navigation = useNavigation();
  const isCheckbox = checked !== undefined;
  const toggle = () => !lead.isUnsent && onToggle(lead.id);
  return (
    <Card
      testID="lead-row"
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      style={[styles.card, checked && styles.checked]}
      onPress={isCheckbox ? toggle : () => navigation.navigate('Lead', { id: lead.id })}
      onLongPress={toggle}
    >
      <Row gap="md">
        {isCheckbox ? (
          <Icon
            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={checked ? 'primary' : 'muted'}
            style={styles.tick}
          />
        ) : (
          <Avatar name={lead.name} />
        )}
        <Stack grow>
          <Row wrap align="flex-start" style={styles.heading}>
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {lead.name}
            </Text>
            {lead.value != null && <Text>{format.money(lead.value)}</Text>}
          </Row>
          <LeadByline lead={lead} />
          <Row wrap gap="xs" style={styles.chips}>
            <LeadStatusChip statusId={lead.statusId} />
            {lead.attention && <ReasonChips reasons={lead.attention} />}
            {lead.nextReminderAt && (
              <Chip
                icon="alarm-outline"
                tone={isOverdue ? 'danger' : 'primary'}
                label={isOverdue ? t('list.overdue') : whenDue(lead.nextReminderAt, format)}
              />
            )}
            {lead.hasQueuedChanges && (
              <Chip tone="warning" icon="cloud-upload-outline" label={t('outbox:pending')} />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

export default memo(LeadRow);

const useStyles = themedStyles(({ colors, spacing }) => ({
  card: { paddingVertical: spacing.md },
  checked: { borderColor: colors.tones.primary.text },
  tick: { width: 42, textAlign: 'center' },
  heading: { rowGap: 0 },
  // A value that would leave the name less room than this drops below it.
  name: { flexGrow: 1, flexBasis: 96, minWidth: 0 },
  chips: { marginTop: spacing.xs },
}));
