import { setTimeout as pause } from 'node:timers/promises';
import { startMailCatcher } from '@punchline/dev/server/mailCatcher.js';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { TEST_PASSWORD } from '@punchline/dev/testing/company.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';

export const PUBLIC_URL = 'https://punchline.example.com';

export async function until(isReady) {
  const signal = AbortSignal.timeout(60_000);
  while (!isReady()) await pause(10, null, { signal });
}

export const queueEmptied = (db) => until(() => !db.prepare('SELECT 1 FROM mailQueue').get());

export const codeIn = (mail) => mail.text.match(/\b\d{6}\b/)[0];

export const anotherCode = (code) => (code === '000000' ? '000001' : '000000');

export const statusOf = async (client, ...call) => (await client.send(...call)).status;

/** How many of `count` calls, all made at once, got each status. */
export async function statusesOf(count, call) {
  const tally = {};
  const answers = await Promise.all(Array.from({ length: count }, (_, index) => call(index)));
  for (const { status } of answers) tally[status] = (tally[status] ?? 0) + 1;
  return tally;
}

export async function signInAgain({ url, guest }, { email }) {
  const { token } = await guest.post('/auth/login', { email, password: TEST_PASSWORD });
  return createApiClient(url, token);
}

/** A company whose server mails over real SMTP. `delivered()` takes all that was queued so far. */
export async function mailingCompanyFor(test) {
  const mail = await startMailCatcher();
  test.after(mail.stop);
  const company = await companyFor(test, { environment: { SMTP_URL: mail.url, PUBLIC_URL } });
  const delivered = () => queueEmptied(company.db).then(() => mail.inbox.splice(0));
  const lastCode = async () => codeIn((await delivered()).at(-1));
  return {
    ...company,
    delivered,
    resetCode: ({ email }) => company.guest.post('/auth/forgot', { email }).then(lastCode),
    verificationCode: (person) => person.post('/me/verification-code').then(lastCode),
  };
}
