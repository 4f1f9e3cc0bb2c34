const MOST_AT_ONCE = 32;

/**
 * Makes a `transaction` for writes that come in crowds. Those that arrive together share one commit,
 * and so one wait for the disk. Each still succeeds or fails alone, and settles after that commit.
 */
export function createSharedCommits(db, transaction) {
  const waiting = [];

  function attempt({ work, resolve, reject }) {
    try {
      const result = transaction(work);
      return () => resolve(result);
    } catch (error) {
      // A storage fault can roll back the whole group.
      if (!db.inTransaction) throw error;
      return () => reject(error);
    }
  }

  function commitWaiting() {
    const group = waiting.splice(0, MOST_AT_ONCE);
    if (waiting.length > 0) setImmediate(commitWaiting);
    try {
      for (const settle of transaction(() => group.map(attempt))) settle();
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(commitWaiting);
    });
}
