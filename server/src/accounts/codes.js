// Mailed codes. A code's `purpose` is reset or verify.
import { randomInt } from 'node:crypto';
import { CODE_MINUTES } from '@punchline/rules/schemas/accounts';
import { MINUTE } from '@punchline/rules/time';
import { ruleBroken } from '../http/errors.js';
import { translatorFor } from '../i18n.js';
import { queueMail, requireMail } from '../mail/requests.js';
import { hashPassword, matchesHash } from './passwords.js';
import { findAccount, markVerified, saveCode, takeCode, takeTry } from './queries.js';
import { spend, throttled } from './throttle.js';

const TRIES = 5;

/** Never looks the email up, so neither the answer nor its timing tells whether it is known. */
export function requestCode(context, purpose, { email, address, language }) {
  requireMail(context);
  const recipient = `${purpose} ${email}`;
  spend(context, {
    // Colleagues behind one address may all verify at once. Only a reset is open to strangers.
    ...(purpose === 'reset' && { codesFromAddress: address }),
    codesToRecipient: recipient,
    mailToRecipient: recipient,
  });
  queueMail(context, 'code', email, { purpose, language });
  return { validForMinutes: CODE_MINUTES };
}

/** Makes the code as its mail goes out, so it is never stored readable and never arrives stale. */
export async function composeCode({ db, clock }, { recipient, purpose, language }) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  // A fast hash of six digits could be reversed at once.
  const codeHash = await hashPassword(code);
  const account = findAccount(db, recipient);
  if (!account?.active) return null;

  const expiresAt = clock() + CODE_MINUTES * MINUTE;
  saveCode(db, { accountId: account.id, purpose, codeHash, triesLeft: TRIES, expiresAt });
  const t = translatorFor(language);
  return {
    subject: t(`accounts:mail.${purpose}.subject`),
    text: t(`accounts:mail.${purpose}.text`, { code, minutes: CODE_MINUTES }),
  };
}

/** Spends a code, which proves the email, and gives its account. */
export const redeemCode = (context, purpose, { email, address, code }) =>
  throttled(context, 'wrongCodes', { email, address }, async () => {
    const { db, clock } = context;
    const codeHash = context.transaction(() => takeTry(db, { email, purpose, now: clock() }));
    const matches = await matchesHash(codeHash, code);
    return context.transaction(() => {
      const account = findAccount(db, email);
      if (!matches || !account?.active || !takeCode(db, account.id, codeHash))
        throw ruleBroken('accounts:errors.wrong_code', { field: 'code' });
      markVerified(db, account.id, clock());
      return account;
    });
  });
