import { groupedCode } from '@punchline/rules/inviteLinks';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';
import { describePlace } from './describePlace.js';

export default function InviteRow({ invite, onPress }) {
  const { t } = useTranslation('people');
  const format = useFormat();
  const day = format.day(format.wallClock(invite.expiresAt).date, 'short');
  return (
    <Card flush>
      <ListRow
        icon={invite.mailedTo ? 'mail-outline' : 'ticket-outline'}
        title={invite.meantFor ?? invite.mailedTo ?? groupedCode(invite.code)}
        detail={describePlace(t, invite, t('invite.until', { day }))}
        onPress={onPress}
      />
    </Card>
  );
}
