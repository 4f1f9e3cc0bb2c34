import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMemoryStorage } from '@punchline/dev/testing/memoryStorage.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { tapClock } from '@punchline/mobile/src/outbox/clockTap.js';
import { HOUR, SECOND } from '@punchline/rules/time';
import fc from 'fast-check';
import { NO_LOCATION, openOutbox } from './phone.js';
import { march } from './support.js';

const step = fc.record({
  after: fc.oneof(
    fc.integer({ min: 5 * SECOND + 1, max: 10 * SECOND }),
    fc.integer({ min: HOUR, max: 10 * HOUR }),
  ),
  loses: fc.constantFrom(null, 'request', 'request', 'reply'),
  // Which waiting tap, if any, reaches the server ahead of its turn, and so twice.
  overtakes: fc.option(fc.nat(), { freq: 2 }),
  restarts: fc.constantFrom(null, 'afterTap', 'duringTap'),
});

const historyOf = async (person) => ({
  taps: (await person.get('/clock-events')).items.map(({ type, at, review }) => [type, at, review]),
  days: (await person.get('/attendance?month=2027-03')).days.map(
    ({ status, hours, missingClockOut }) => [status, hours, missingClockOut],
  ),
});

test('C2, C3, C6, C7: on a bad line each tap is stored once, and the days equal a clean run’s', async (t) => {
  const { url, clock, faults, hire, admin } = await companyFor(t);
  let run = 0;

  async function holdsFor(steps) {
    clock.set(march('01T08:00'));
    run += 1;
    const [unlucky, lucky] = [await hire(`Unlucky${run}`), await hire(`Lucky${run}`)];
    const clean = openOutbox({ url, storage: createMemoryStorage(), person: lucky });
    const storage = createMemoryStorage();
    const launch = () => openOutbox({ url, storage, person: unlucky });
    let outbox = launch();

    for (const [index, { after, loses, overtakes, restarts }] of steps.entries()) {
      const type = index % 2 ? 'out' : 'in';
      clock.advance(after);
      await tapClock({ outbox: clean, location: NO_LOCATION, clock }, type);

      if (loses) faults.add({ path: '/clock-events', fail: loses });
      const location = restarts === 'duringTap' ? { askPermission: outbox.close } : NO_LOCATION;
      await tapClock({ outbox, location, clock }, type);
      faults.clear();

      const waiting = outbox.entries();
      if (overtakes !== null && waiting.length > 0) {
        await unlucky.post('/clock-events', waiting[overtakes % waiting.length].body);
      }
      if (restarts) {
        outbox.close();
        outbox = launch();
      }
    }

    await outbox.drain();
    const history = await historyOf(unlucky);
    assert.deepEqual([outbox.entries(), history.taps.length], [[], steps.length]);
    assert.deepEqual(history, await historyOf(lucky));

    const { items } = await admin.get('/clock-corrections/unresolved?limit=200');
    const toFix = ({ id }) =>
      items.filter(({ userId }) => userId === id).map(({ date, cause }) => [date, cause]);
    assert.deepEqual(toFix(unlucky), toFix(lucky));
  }

  const runs = fc.array(step, { minLength: 4, maxLength: 14 });
  await fc.assert(fc.asyncProperty(runs, holdsFor), { seed: 2027, numRuns: 20 });
});
