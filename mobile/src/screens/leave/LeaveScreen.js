import { useTranslation } from 'react-i18next';
import ApprovalList from '../../components/leave/ApprovalList.js';
import OwnLeaveList from '../../components/leave/OwnLeaveList.js';
import RequestLeaveButton from '../../components/leave/RequestLeaveButton.js';
import IconButton from '../../components/ui/IconButton.js';
import Screen from '../../components/ui/Screen.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';
import { useSession } from '../../store/SessionContext.js';

export default function LeaveScreen({ navigation, route }) {
  const { t } = useTranslation('leave');
  const { isManager } = useSession();
  const tab = isManager && route.params?.tab === 'team' ? 'team' : 'mine';
  const tabs = ['mine', 'team'].map((value) => ({ value, label: t(`tabs.${value}`) }));
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        isManager && (
          <IconButton
            icon="calendar-outline"
            label={t('out.title')}
            onPress={() => navigation.navigate('WhoIsOut')}
          />
        )
      }
      toolbar={
        isManager && (
          <SegmentedTabs
            options={tabs}
            value={tab}
            onChange={(next) => navigation.setParams({ tab: next })}
          />
        )
      }
      footer={tab === 'mine' && <RequestLeaveButton />}
    >
      {tab === 'mine' ? <OwnLeaveList /> : <ApprovalList />}
    </Screen>
  );
}
