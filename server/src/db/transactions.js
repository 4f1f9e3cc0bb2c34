/** Transactions may nest. What `afterCommit` is given runs once the outermost one is stored. */
export function createTransactions(db) {
  const runAtomically = db.transaction((work) => work()).immediate;
  const waiting = [];

  function runWaiting() {
    if (!db.inTransaction) for (const effect of waiting.splice(0)) effect();
  }

  return {
    transaction(work) {
      const waitingBefore = waiting.length;
      try {
        return runAtomically(work);
      } catch (error) {
        // A storage fault in an inner transaction can roll back the outer ones too.
        waiting.splice(db.inTransaction ? waitingBefore : 0);
        throw error;
      } finally {
        runWaiting();
      }
    },
    afterCommit(effect) {
      waiting.push(effect);
      runWaiting();
    },
  };
}
