// The ways in. Each is handed its `caller`, `{ address, language }`.
import { randomUUID } from 'node:crypto';
import { ApiError, ruleBroken } from '../http/errors.js';
import { redeemInvite, requireOpenInvite } from '../invites/service.js';
import { hasOrganisations } from '../organisation/queries.js';
import { createOrganisation } from '../organisation/service.js';
import { addUser } from '../users/service.js';
import { redeemCode } from './codes.js';
import { accountWithPassword, replacePassword } from './credentials.js';
import { hashPassword } from './passwords.js';
import { readProfile } from './profile.js';
import { findAccount, insertAccount } from './queries.js';
import { startSession } from './sessions.js';
import { forgive, spend, throttled } from './throttle.js';

const isSignUpOpen = ({ db, settings }) => settings.signup === 'open' || !hasOrganisations(db);

export const readOptions = (context) => ({
  signUpOpen: isSignUpOpen(context),
  mailsCodes: Boolean(context.mailer),
  mailsInvites: Boolean(context.mailer && context.settings.publicUrl),
});

function requireSignUpOpen(context) {
  if (!isSignUpOpen(context)) throw new ApiError(403, 'accounts:errors.signup_closed');
}

const signedIn = (context, userId) => ({
  token: startSession(context, userId),
  ...readProfile(context, userId),
});

function addAccount(context, { email, passwordHash, clientId, ...person }) {
  if (findAccount(context.db, email))
    throw ruleBroken('accounts:errors.email_taken', { field: 'email' });
  const authId = randomUUID();
  insertAccount(context.db, { id: authId, email, passwordHash, clientId });
  return addUser(context, { ...person, authId });
}

export const signIn = (context, { email, password }, { address }) =>
  throttled(context, 'wrongPasswords', { email, address }, async () => {
    const account = await accountWithPassword(context.db, email, password);
    if (!account) throw new ApiError(401, 'accounts:errors.wrong_credentials');
    if (!account.active) throw new ApiError(401, 'accounts:errors.deactivated');
    return signedIn(context, account.userId);
  });

/** Repeating a call whose answer was lost signs in to the account that it made. */
const orSignInAgain = (create) => async (context, fields, caller) => {
  const { email, clientId } = fields;
  const isNew = !clientId || findAccount(context.db, email)?.clientId !== clientId;
  return { isNew, record: await (isNew ? create : signIn)(context, fields, caller) };
};

export const signUp = orSignInAgain(async (context, fields, { address, language }) => {
  const { password, organisation, ...person } = fields;
  requireSignUpOpen(context);
  spend(context, { signUpsFromAddress: address });
  const passwordHash = await hashPassword(password);
  return context.transaction(() => {
    // Someone else may have been first while the password was hashed.
    requireSignUpOpen(context);
    const orgId = createOrganisation(context, organisation, language);
    const place = { orgId, role: 'admin', teamId: null };
    return signedIn(context, addAccount(context, { ...person, ...place, passwordHash, language }));
  });
});

export const join = orSignInAgain((context, { code, password, ...person }, { address, language }) =>
  throttled(context, 'wrongInvites', { email: person.email, address }, async () => {
    requireOpenInvite(context, code);
    const passwordHash = await hashPassword(password);
    return context.transaction(() => {
      const userId = redeemInvite(context, code, (place) =>
        addAccount(context, { ...person, ...place, passwordHash, language }),
      );
      return signedIn(context, userId);
    });
  }),
);

export async function resetPassword(context, { email, code, password }, { address }) {
  const account = await redeemCode(context, 'reset', { email, address, code });
  replacePassword(context, account, await hashPassword(password));
  forgive(context, 'wrongPasswords', email);
  return signedIn(context, account.userId);
}
