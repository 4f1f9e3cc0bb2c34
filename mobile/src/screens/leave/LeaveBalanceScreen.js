import { yearOf } from '@punchline/rules/leave/balance';
import { balanceQuery } from '@punchline/rules/schemas/leave';
import { useTranslation } from 'react-i18next';
import { useLeaveBalance } from '../../api/leave.js';
import BalanceActions from '../../components/leave/BalanceActions.js';
import BalanceSumCard from '../../components/leave/BalanceSumCard.js';
import BalanceTiles from '../../components/leave/BalanceTiles.js';
import RequestLeaveButton from '../../components/leave/RequestLeaveButton.js';
import YearOfLeaveCard from '../../components/leave/YearOfLeaveCard.js';
import Card from '../../components/ui/Card.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import Stepper from '../../components/ui/Stepper.js';
import Text from '../../components/ui/Text.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../store/SessionContext.js';

export default function LeaveBalanceScreen({ navigation, route }) {
  const { t } = useTranslation('leave');
  const { user, isAdmin } = useSession();
  const thisYear = yearOf(useFormat().today());
  const { userId = user.id, year = thisYear } = balanceQuery.catch({}).parse(route.params);
  const query = useLeaveBalance({ userId, year });
  const hasPrevious = year !== query.data?.firstYear;
  return (
    <Screen
      title={t('balance.title')}
      toolbar={
        <Stepper
          label={String(year)}
          hasPrevious={hasPrevious}
          onStep={(step) => navigation.setParams({ year: year + step })}
        />
      }
    >
      <QueryState query={query}>
        {(balance) => (
          <>
            <Card>
              <Text variant="heading">{balance.userName}</Text>
              <BalanceTiles balance={balance} />
            </Card>
            {userId !== user.id && <RequestLeaveButton variant="soft" userId={userId} />}
            <BalanceSumCard balance={balance} />
            {isAdmin && <BalanceActions balance={balance} />}
            <YearOfLeaveCard userId={userId} year={year} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
