import { v4 as uuid } from 'uuid';
import { isTemporary, refusalOf } from '../api/client.js';
import { loadEntries, saveEntries } from './savedEntries.js';

const mayYetSucceed = (error) => isTemporary(error) || error.response.status === 401;

// A Wi-Fi sign-in page or a proxy's holding page answers 200 without the server having heard.
const isWebPage = (answer) => answer.headers['content-type']?.includes('html');

/**
 * The writes that one person has yet to get to one server. Each lane sends one write at a time, in
 * order, and waits for no other lane. A refused write is kept and stepped over.
 */
export function createOutbox({ storage, accountKey }) {
  const listeners = new Set();
  const runsByLane = new Map();
  const firstTries = new Map();
  let entries = [];
  let line = null;
  let saving = Promise.resolve();
  const reading = loadEntries(storage, accountKey).then(show);
  const loaded = Promise.allSettled([reading]);

  function show(next) {
    entries = next;
    for (const listener of listeners) listener();
  }

  function save(next) {
    show(next);
    // A list that could not be read must not be written over.
    saving = saving
      .then(() => reading)
      .then(() => saveEntries(storage, accountKey, next))
      .catch(() => line?.onUnsaved());
    return saving;
  }

  const find = (id) => entries.find((entry) => entry.id === id);
  const discard = (id) => save(entries.filter((entry) => entry.id !== id));
  const amend = (id, change) =>
    save(entries.map((entry) => (entry.id === id ? { ...entry, ...change } : entry)));

  async function bodyToSend({ id, body }) {
    const firstTry = firstTries.get(id);
    firstTries.delete(id);
    return firstTry ? firstTry.rewrite(await firstTry.body) : body;
  }

  // Once disconnected it writes nothing more: the next sign-in's outbox owns the stored list.
  async function deliver(entry) {
    const data = await bodyToSend(entry);
    if (!line) return;
    try {
      const answer = await line.api.request({ method: entry.method, url: entry.path, data });
      if (isWebPage(answer)) return;
      await line?.onAnswer(entry, answer.data);
      if (line) await discard(entry.id);
    } catch (error) {
      if (line && !mayYetSucceed(error)) {
        await amend(entry.id, { state: 'refused', error: refusalOf(error) });
        await line?.onAnswer(entry);
      }
    }
  }

  async function sendLane(lane) {
    const next = entries.find((entry) => entry.lane === lane && entry.state === 'pending');
    if (!next) return;
    await deliver(next);
    if (find(next.id)?.state !== 'pending') await sendLane(lane);
  }

  function drainLane(lane) {
    if (!runsByLane.has(lane)) {
      const run = sendLane(lane).finally(() => runsByLane.delete(lane));
      runsByLane.set(lane, run);
    }
    return runsByLane.get(lane);
  }

  async function completeBody({ id, body }, complete) {
    const whole = { ...body, ...(await complete()) };
    if (line) await amend(id, { body: whole });
    return whole;
  }

  return {
    entries: () => entries,
    find,
    discard,
    drainLane,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * Sends through `api` until the result is called. `onAnswer(entry, record)` hears of each write
     * that was stored or, with no record, refused, and `onUnsaved()` of a fault in the storage.
     */
    connect(newLine) {
      line = newLine;
      return () => {
        line = null;
      };
    },

    /**
     * Stores `{ lane, method, path, body, changes }`, starts to send it and gives the entry. Once it
     * is stored, `firstTry.complete()` may add to its body, and `firstTry.rewrite(body)` gives what
     * the first attempt alone sends.
     */
    async add(write, firstTry) {
      await loaded;
      const entry = { id: uuid(), ...write, state: 'pending', error: null };
      const stored = save([...entries, entry]);
      if (firstTry) {
        const body = stored.then(() => completeBody(entry, firstTry.complete));
        firstTries.set(entry.id, { body, rewrite: firstTry.rewrite });
      }
      await stored;
      drainLane(entry.lane);
      return entry;
    },

    async retry(id) {
      const { lane } = find(id);
      await amend(id, { state: 'pending', error: null });
      await drainLane(lane);
    },

    async drain() {
      await loaded;
      await Promise.all(entries.map((entry) => drainLane(entry.lane)));
    },
  };
}
