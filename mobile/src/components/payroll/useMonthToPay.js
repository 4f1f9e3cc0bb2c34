import { monthQuery } from '@punchline/rules/schemas/payroll';
import { addMonths, monthOf } from '@punchline/rules/time';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../store/SessionContext.js';

/** The month in a route's `params`. Else last month, unless the organisation is in its first. */
export function useMonthToPay(params) {
  const format = useFormat();
  const { createdAt } = useSession().organisation;
  const thisMonth = monthOf(format.today());
  const isFirst = monthOf(format.wallClock(createdAt).date) === thisMonth;
  return monthQuery.safeParse(params).data?.month ?? addMonths(thisMonth, isFirst ? 0 : -1);
}
