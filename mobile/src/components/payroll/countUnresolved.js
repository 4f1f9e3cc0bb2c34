export const countUnresolved = ({ totals, pendingLeave, pendingCorrections, tapsAfterLock }) =>
  totals.unresolved + pendingLeave + pendingCorrections + tapsAfterLock;
