import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import RequestStatusChip from './RequestStatusChip.js';
import ReviewPanel from './ReviewPanel.js';
import { useLeaveLine } from './useLeaveLine.js';

export default function RequestCard({ request }) {
  const styles = useStyles();
  const { t } = useTranslation('leave');
  const lineOf = useLeaveLine();
  const showsHandover =
    request.handover !== 'keep' &&
    !request.canReview &&
    ['pending', 'approved'].includes(request.status);
  return (
    <Card role="group" aria-label={request.userName}>
      <Row gap="md">
        <Avatar name={request.userName} />
        <Stack grow>
          <Text variant="heading">{request.userName}</Text>
          <Row wrap spread gap="xs">
            <Text color="muted">{t(`types.${request.type}`)}</Text>
            <RequestStatusChip request={request} />
          </Row>
        </Stack>
      </Row>
      <Stack gap="xs" style={styles.facts}>
        <Text variant="strong">{lineOf(request)}</Text>
        {Boolean(request.reason) && (
          <Text selectable color="muted">
            {request.reason}
          </Text>
        )}
        {showsHandover && (
          <Text variant="caption" color="muted">
            {t(`handover.${request.status}.${request.handover}`)}
          </Text>
        )}
      </Stack>
      {request.canReview && <ReviewPanel request={request} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  facts: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.sunken },
}));
