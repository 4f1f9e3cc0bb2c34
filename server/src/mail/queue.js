import { DAY, SECOND } from '@punchline/rules/time';
import { composeCode } from '../accounts/codes.js';
import { composeInvite } from '../invites/mail.js';
import { deleteMail, mailAfter } from './queries.js';
import { onMailQueued } from './requests.js';

const FIRST_RETRY = SECOND;
const LONGEST_RETRY = 30 * SECOND;
const GIVE_UP_AFTER = DAY;

// Each gives `{ subject, text }`, or null when there is nothing to send any more.
const COMPOSERS = { code: composeCode, invite: composeInvite };

const isRefusedForGood = ({ command, responseCode }) =>
  responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);

async function send(context, { kind, recipient, params }) {
  const message = await COMPOSERS[kind](context, { ...JSON.parse(params), recipient });
  if (message) await context.mailer.send({ ...message, to: recipient, signal: context.stopping });
}

/** Tries one mail, and says whether the queue is finished with it. */
async function attempt(context, mail) {
  const { clock, log, stopping } = context;
  if (clock() - mail.queuedAt > GIVE_UP_AFTER) {
    log.warn({ kind: mail.kind }, 'mail given up after a day');
    return true;
  }
  try {
    await send(context, mail);
    return true;
  } catch (error) {
    // A mail server's own words may quote the message, so only its numbers are logged.
    const { code: cause, responseCode } = error;
    if (!stopping.aborted) log.warn({ kind: mail.kind, cause, responseCode }, 'mail not sent');
    return isRefusedForGood(error);
  }
}

/** Sends queued mail in the background, one at a time, and comes back to what failed. */
export function startMailQueue(context) {
  const { db, log, mailer, stopping } = context;
  if (!mailer) return;
  // Remembered here too, so that a full disk cannot make one mail go out again and again.
  const finished = new Set();
  let retryIn = FIRST_RETRY;
  let isSending = false;
  let timer;

  function sendIn(delay) {
    clearTimeout(timer);
    if (!stopping.aborted) timer = setTimeout(sendAll, delay);
  }

  async function sendAll() {
    isSending = true;
    let anyLeft = false;
    try {
      for (let mail = mailAfter(db, 0); mail; mail = mailAfter(db, mail.seq)) {
        if (finished.has(mail.seq) || (await attempt(context, mail))) finished.add(mail.seq);
        if (stopping.aborted) return;
        if (finished.has(mail.seq)) deleteMail(db, mail.seq);
        else anyLeft = true;
        finished.delete(mail.seq);
      }
    } catch (error) {
      log.error({ cause: error.code }, 'the mail queue could not be stored');
      anyLeft = true;
    }
    isSending = false;
    if (anyLeft) sendIn(retryIn);
    retryIn = anyLeft ? Math.min(retryIn * 2, LONGEST_RETRY) : FIRST_RETRY;
  }

  onMailQueued(context, () => isSending || sendIn(0));
  stopping.addEventListener('abort', () => clearTimeout(timer));
  sendIn(0);
}
