// npm run reset-password -- name@example.com
import { existsSync } from 'node:fs';
import { accountEmail } from '@punchline/rules/schemas/accounts';
import Database from 'better-sqlite3';
import { replacePassword } from '../accounts/credentials.js';
import { hashPassword } from '../accounts/passwords.js';
import { findAccount } from '../accounts/queries.js';
import { createContext } from '../context.js';
import { readableCode } from '../invites/service.js';
import { StartupError } from '../settings.js';
import { runCommand } from './runCommand.js';

// Made here, because a password given as an argument would stay in the shell's history.
const newPassword = () => [5, 5, 5].map(readableCode).join('-').toLowerCase();

async function resetPassword(settings, typedEmail) {
  const { data: email } = accountEmail.safeParse(typedEmail);
  if (!email) throw new StartupError('Usage: npm run reset-password -- name@example.com');
  if (!existsSync(settings.databasePath))
    throw new StartupError(`There is no database at ${settings.databasePath}. Set DATABASE_PATH.`);

  const password = newPassword();
  const passwordHash = await hashPassword(password);
  const db = new Database(settings.databasePath);
  try {
    const account = findAccount(db, email);
    if (!account) throw new StartupError(`No account has the email ${email}.`);
    replacePassword(createContext({ db, clock: Date.now, settings }), account, passwordHash);
    console.log(`New password for ${email}: ${password}`);
    console.log('Their devices are signed out. They can change it under More, My account.');
    if (!account.active) console.log('They cannot sign in until an Admin reactivates them.');
  } finally {
    db.close();
  }
}

await runCommand((settings) => resetPassword(settings, process.argv[2]));
