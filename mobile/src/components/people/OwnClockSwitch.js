import { useTranslation } from 'react-i18next';
import { useUpdatePerson } from '../../api/people.js';
import { useSession } from '../../store/SessionContext.js';
import Card from '../ui/Card.js';
import SwitchField from '../ui/SwitchField.js';

/** Many owners never clock in, and would be absent on every day of their first report. */
export default function OwnClockSwitch() {
  const { t } = useTranslation('people');
  const { user, updateProfile } = useSession();
  const update = useUpdatePerson({ onSuccess: (saved) => updateProfile({ user: saved }) });
  return (
    <Card>
      <SwitchField
        label={t('checklist.clockIn')}
        hint={t('checklist.clockInHint')}
        value={(update.isPending ? update.variables : user).expectedToClockIn}
        onChange={(expectedToClockIn) => update.mutate({ id: user.id, expectedToClockIn })}
      />
    </Card>
  );
}
