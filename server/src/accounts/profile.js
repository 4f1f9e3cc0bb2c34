import { hash } from 'node:crypto';
import { ruleBroken } from '../http/errors.js';
import { deleteMailTo } from '../mail/queries.js';
import { publish } from '../notifications/publish.js';
import { readOrganisation } from '../organisation/service.js';
import { peopleInScope, seesEveryone, viewersOf } from '../scope.js';
import { activeAdminIds, activeUserIds, findUser, saveUser } from '../users/queries.js';
import { changeUser, isLastAdmin } from '../users/service.js';
import { redeemCode, requestCode } from './codes.js';
import { withPassword } from './credentials.js';
import { deleteAccountRow, deleteCodesOf, findAccount, saveEmail } from './queries.js';

/** Differs whenever what the person may see does, which tells the app to read everything afresh. */
function scopeKeyOf(db, user) {
  const people = seesEveryone(user) ? [] : peopleInScope(db, user).sort();
  return hash('sha256', JSON.stringify([user.role, user.teamId, people]), 'base64url');
}

export function readProfile(context, userId) {
  const user = findUser(context.db, userId);
  return {
    user,
    organisation: readOrganisation(context, user.orgId),
    scopeKey: scopeKeyOf(context.db, user),
  };
}

function announceProfile(context, { id }) {
  publish(context, { event: 'people.changed', refId: id, viewers: viewersOf(context.db, id) });
  return readProfile(context, id);
}

export const updateProfile = (context, actor, { name, language }) =>
  context.transaction(() => {
    const { db } = context;
    // A language is not announced: two phones set differently would answer each other for ever.
    if (language) saveUser(db, { ...findUser(db, actor.id), language });
    if (name) changeUser(context, actor, findUser(db, actor.id), { name });
    return readProfile(context, actor.id);
  });

export function requestVerification(context, actor, caller) {
  const { email } = findUser(context.db, actor.id);
  return requestCode(context, 'verify', { ...caller, email });
}

export async function verifyEmail(context, actor, proof) {
  const { email } = findUser(context.db, actor.id);
  await redeemCode(context, 'verify', { ...proof, email });
  return announceProfile(context, actor);
}

export const changeEmail = (context, actor, { email, ...proof }) =>
  withPassword(context, actor, proof, (account) => {
    const { db } = context;
    if (email === account.email) return readProfile(context, actor.id);
    if (findAccount(db, email))
      throw ruleBroken('accounts:errors.email_in_use', { field: 'email' });
    saveEmail(db, account.id, email);
    deleteCodesOf(db, account.id);
    return announceProfile(context, actor);
  });

/** Removes the sign-in and the email. The person stays, deactivated, in the business's records. */
export const deleteAccount = (context, actor, proof) =>
  withPassword(context, actor, proof, (account) => {
    const { db } = context;
    const user = findUser(db, actor.id);
    if (isLastAdmin(db, user) && activeUserIds(db, user.orgId).length > 1)
      throw ruleBroken('people:errors.last_admin');

    changeUser(context, actor, user, { active: false });
    deleteAccountRow(db, account.id);
    deleteMailTo(db, account.email);

    const notice = {
      to: activeAdminIds(db, user.orgId),
      kind: 'attendance',
      key: 'people:notices.accountDeleted',
      params: { name: user.name, open: { screen: 'Person', params: { id: user.id } } },
    };
    publish(context, { event: 'people.changed', refId: user.id, viewers: [], notices: [notice] });
  });
