import { DAY, HOUR, MINUTE } from '@punchline/rules/time';
import { ipKeyGenerator } from 'express-rate-limit';
import { ApiError } from '../http/errors.js';

const LIMITS = {
  wrongPasswords: { most: 10, within: 15 * MINUTE },
  wrongCodes: { most: 15, within: 15 * MINUTE },
  wrongInvites: { most: 15, within: 15 * MINUTE },
  failuresFromAddress: { most: 100, within: 15 * MINUTE },
  signUpsFromAddress: { most: 60, within: HOUR },
  codesFromAddress: { most: 100, within: HOUR },
  mailToRecipient: { most: 5, within: HOUR },
  // Each new code brings five more guesses, so a slow and patient guesser is capped too.
  codesToRecipient: { most: 12, within: DAY },
  invitesMailed: { most: 600, within: DAY },
};

const talliesByContext = new WeakMap();

/** The caller's network address. An IPv6 subnet counts as one. */
export const addressOf = (request) => ipKeyGenerator(request.ip ?? '');

function talliesOf(context, limit) {
  if (!talliesByContext.has(context)) talliesByContext.set(context, {});
  return (talliesByContext.get(context)[limit] ??= new Map());
}

/** What `key` has lately counted against `limit`. Throws a 429 if there is no room for more. */
function tallyWithRoom(context, [limit, key]) {
  const { most, within } = LIMITS[limit];
  const since = context.clock() - within;
  const tallies = talliesOf(context, limit);

  // The map is kept in order of last use, so what has lapsed is at its front.
  for (const [oldKey, { marks, running }] of tallies) {
    if (running.size > 0 || marks.at(-1)?.at > since) break;
    tallies.delete(oldKey);
  }
  const tally = tallies.get(key) ?? { most, marks: [], running: new Set() };
  tallies.delete(key);
  tallies.set(key, tally);

  tally.marks = tally.marks.filter(({ at }) => at > since);
  if (tally.marks.length < most) return tally;
  const minutes = Math.ceil((tally.marks[0].at - since) / MINUTE);
  throw new ApiError(429, 'accounts:errors.too_often', { params: { minutes } });
}

const talliesWithRoom = (context, keys) =>
  Object.entries(keys).map((entry) => tallyWithRoom(context, entry));

/** Counts one use against each of `{ limit: key }`. */
export function spend(context, keys) {
  for (const { marks } of talliesWithRoom(context, keys)) marks.push({ at: context.clock() });
}

export function forgive(context, limit, key) {
  talliesOf(context, limit).get(key)?.marks.splice(0);
}

/**
 * Runs `guess()`, and counts a refusal against `limit` for that email and against the address.
 * Getting it right forgives that email's failures, so colleagues' slips never add up.
 */
export async function throttled(context, limit, { email, address }, guess) {
  const tallies = talliesWithRoom(context, { failuresFromAddress: address, [limit]: email });

  // Guesses under way may yet fail. Waiting for them holds the limit, and refuses no one early.
  const crowded = tallies.find(({ most, marks, running }) => marks.length + running.size >= most);
  if (crowded) {
    await Promise.allSettled(crowded.running);
    return throttled(context, limit, { email, address }, guess);
  }

  const guesser = `${limit} ${email}`;
  const outcome = guess();
  for (const { running } of tallies) running.add(outcome);
  try {
    const answer = await outcome;
    for (const tally of tallies) tally.marks = tally.marks.filter((mark) => mark.by !== guesser);
    return answer;
  } catch (error) {
    if (error instanceof ApiError)
      for (const { marks } of tallies) marks.push({ at: context.clock(), by: guesser });
    throw error;
  } finally {
    for (const { running } of tallies) running.delete(outcome);
  }
}
