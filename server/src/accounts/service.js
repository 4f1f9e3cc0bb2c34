import { randomUUID } from 'node:crypto';
import { ApiError, ruleBroken } from '../http/errors.js';
import { redeemInvite } from '../invites/service.js';
import { hasOrganisations } from '../organisation/queries.js';
import { createOrganisation, readOrganisation } from '../organisation/service.js';
import { findUser } from '../users/queries.js';
import { addUser } from '../users/service.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { findAccount, insertAccount } from './queries.js';
import { startSession } from './sessions.js';

export const isSignUpOpen = ({ db, settings }) =>
  settings.signup === 'open' || !hasOrganisations(db);

export function readProfile(context, userId) {
  const user = findUser(context.db, userId);
  return { user, organisation: readOrganisation(context, user.orgId) };
}

const signedIn = (context, userId) => ({
  token: startSession(context, userId),
  ...readProfile(context, userId),
});

function addAccount(context, { email, passwordHash, ...person }) {
  if (findAccount(context.db, email))
    throw ruleBroken('accounts:errors.email_taken', { field: 'email' });
  const authId = randomUUID();
  insertAccount(context.db, { id: authId, email, passwordHash });
  return addUser(context, { ...person, authId });
}

export async function signUp(context, { password, organisation, ...person }, language) {
  const passwordHash = await hashPassword(password);
  return context.transaction(() => {
    if (!isSignUpOpen(context)) throw new ApiError(403, 'accounts:errors.signup_closed');
    const orgId = createOrganisation(context, organisation, language);
    const place = { orgId, role: 'admin', teamId: null };
    return signedIn(context, addAccount(context, { ...person, ...place, passwordHash, language }));
  });
}

export async function join(context, { code, password, ...person }, language) {
  const passwordHash = await hashPassword(password);
  return context.transaction(() => {
    const userId = redeemInvite(context, code, (place) =>
      addAccount(context, { ...person, ...place, passwordHash, language }),
    );
    return signedIn(context, userId);
  });
}

export async function signIn(context, { email, password }) {
  const account = findAccount(context.db, email);
  if (!(await passwordMatches(account, password)))
    throw new ApiError(401, 'accounts:errors.wrong_credentials');
  if (!account.active) throw new ApiError(401, 'accounts:errors.deactivated');
  return signedIn(context, account.userId);
}
