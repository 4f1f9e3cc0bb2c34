import { useTranslation } from 'react-i18next';
import { useLeavePolicy } from '../../api/leave.js';
import PolicyForm from '../../components/leave/PolicyForm.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';

export default function LeavePolicyScreen() {
  const { t } = useTranslation('leave');
  const policy = useLeavePolicy();
  if (policy.data) return <PolicyForm policy={policy.data} />;
  return (
    <Screen title={t('policy.title')}>
      <QueryState query={policy} />
    </Screen>
  );
}
