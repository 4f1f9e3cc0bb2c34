import { ruleBroken } from '../http/errors.js';
import { hashPassword, matchesHash } from './passwords.js';
import { accountOf, deleteCodesOf, findAccount, savePasswordHash } from './queries.js';
import { endSessions } from './sessions.js';
import { throttled } from './throttle.js';

/** The account as it now stands, if this is still its password once the slow check is over. */
export async function accountWithPassword(db, email, password) {
  const checkedHash = findAccount(db, email)?.passwordHash;
  const matches = await matchesHash(checkedHash, password);
  const account = findAccount(db, email);
  return matches && account?.passwordHash === checkedHash ? account : undefined;
}

/** Runs `change(account)` in a transaction, once a signed-in person has given their password. */
export function withPassword(context, actor, { password, address }, change) {
  const email = accountOf(context.db, actor.id)?.email;
  return throttled(context, 'wrongPasswords', { email, address }, async () => {
    const account = await accountWithPassword(context.db, email, password);
    if (!account?.active) throw ruleBroken('accounts:errors.wrong_password', { field: 'password' });
    return context.transaction(() => change(account));
  });
}

/** Signs out every device, except the one whose `keptTokenHash` is given. */
export const replacePassword = (context, account, passwordHash, keptTokenHash) =>
  context.transaction(() => {
    savePasswordHash(context.db, account.id, passwordHash);
    deleteCodesOf(context.db, account.id);
    endSessions(context, account.userId, keptTokenHash);
  });

export async function changePassword(context, actor, { newPassword, ...proof }) {
  const passwordHash = await hashPassword(newPassword);
  await withPassword(context, actor, proof, (account) =>
    replacePassword(context, account, passwordHash, actor.tokenHash),
  );
}
