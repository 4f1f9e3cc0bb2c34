import { addMonths, monthOf } from '@punchline/rules/time';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../store/SessionContext.js';

/** Last month, unless the organisation is in its first. */
export function useMonthToPay() {
  const format = useFormat();
  const { createdAt } = useSession().organisation;
  const thisMonth = monthOf(format.today());
  const isFirst = monthOf(format.wallClock(createdAt).date) === thisMonth;
  return isFirst ? thisMonth : addMonths(thisMonth, -1);
}
