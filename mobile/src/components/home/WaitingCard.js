import { useAttention } from '../../api/attention.js';
import { useWaitingCorrections } from '../../api/corrections.js';
import { useFirstLeaveApproval } from '../../api/leave.js';
import { useMonthToLock } from '../../api/payroll.js';
import { useSession } from '../../store/SessionContext.js';
import AttentionRow from '../attention/AttentionRow.js';
import CorrectionsRow from '../corrections/CorrectionsRow.js';
import LeaveApprovalsRow from '../leave/LeaveApprovalsRow.js';
import MonthToLockRow from '../payroll/MonthToLockRow.js';
import ListCard from '../ui/ListCard.js';

/** A row for each kind of work that waits for this person, and no card when none does. */
export default function WaitingCard() {
  const { isAdmin, isManager } = useSession();
  const { data: approvals } = useFirstLeaveApproval(isManager);
  const { data: corrections = {} } = useWaitingCorrections(isManager);
  const { data: attention } = useAttention();
  const monthToLock = useMonthToLock(isAdmin);
  const toCorrect = Object.entries(corrections).filter(([, count]) => count > 0);
  const rows = [
    isManager && approvals?.total > 0 && <LeaveApprovalsRow key="leave" approvals={approvals} />,
    isManager && toCorrect.length > 0 && <CorrectionsRow key="corrections" waiting={toCorrect} />,
    isAdmin && monthToLock && <MonthToLockRow key="month" month={monthToLock} />,
    attention?.total > 0 && <AttentionRow key="leads" attention={attention} />,
  ].filter(Boolean);
  return rows.length > 0 && <ListCard>{rows}</ListCard>;
}
