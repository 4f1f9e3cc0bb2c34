import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createMemoryStorage } from '@punchline/dev/testing/memoryStorage.js';
import { tapClock } from '@punchline/mobile/src/outbox/clockTap.js';
import { HOUR } from '@punchline/rules/time';
import { NO_LOCATION, openOutbox } from './phone.js';
import { clockFor, march } from './support.js';

const leadWrite = (name) => ({ lane: 'leads', method: 'POST', path: '/leads', body: { name } });

async function phoneFor(t) {
  const company = await clockFor(t);
  const { url, clock, employee } = company;
  const storage = createMemoryStorage();
  return {
    ...company,
    storage,
    open: (person = employee, line) => openOutbox({ url, storage, person, line }),
    tap: (outbox, type, location = NO_LOCATION) => tapClock({ outbox, location, clock }, type),
    eventsOf: async (person) => (await person.get('/clock-events')).items,
  };
}

test('C7: the tap is stored before location is asked for, and the wait is taken off', async (t) => {
  const { open, tap, storage, clock, eventsOf, employee } = await phoneFor(t);
  let storedFirst;
  await tap(open(), 'in', {
    async askPermission() {
      storedFirst = JSON.parse(await storage.getItem((await storage.getAllKeys())[0]));
      return true;
    },
    lastKnown: async () => null,
    async current() {
      clock.advance(3000);
      return { coords: { latitude: 51.5, longitude: 0, accuracy: 10 } };
    },
  });
  assert.deepEqual([storedFirst.version, storedFirst.entries[0].body.at], [1, march('01T08:00')]);
  const [{ source, at, lat }] = await eventsOf(employee);
  assert.deepEqual([source, at, lat], ['online', march('01T08:00'), 51.5]);
});

test('C7: a tap outlives a 401 and a sign-out, and goes under nobody else’s token', async (t) => {
  const { open, tap, clock, eventsOf, employee, outsider } = await phoneFor(t);
  const lapsed = open({ ...employee, token: 'lapsed' });
  await tap(lapsed, 'in');
  lapsed.close();
  clock.advance(HOUR);
  await open(outsider).drain();
  assert.deepEqual([await eventsOf(outsider), await eventsOf(employee)], [[], []]);
  await open().drain();
  const [{ source, at }] = await eventsOf(employee);
  assert.deepEqual([source, at], ['queued', march('01T08:00')]);
});

test('a refused or stuck lead write never holds up a clock tap', async (t) => {
  const { open, tap, faults, eventsOf, employee } = await phoneFor(t);
  const outbox = open();
  await outbox.add(leadWrite(''));
  await outbox.drain();
  faults.add({ path: '/leads', status: 503 });
  await outbox.add(leadWrite('Zoë Hart'));
  await tap(outbox, 'in');
  assert.equal((await eventsOf(employee))[0].source, 'online');
  await outbox.drain();
  assert.deepEqual(
    outbox.entries().map(({ state }) => state),
    ['refused', 'pending'],
  );
  faults.clear();
  await outbox.drain();
  assert.deepEqual(
    outbox.entries().map(({ error }) => error.fields),
    [{ name: 'Fill this in.' }],
  );
});

test('a phone with full storage says so, and still sends the tap', async (t) => {
  const { open, tap, storage, eventsOf, employee } = await phoneFor(t);
  const onUnsaved = t.mock.fn();
  storage.setItem = () => Promise.reject(new Error('database or disk is full'));
  await tap(open(employee, { onUnsaved }), 'in');
  assert.ok(onUnsaved.mock.callCount() > 0);
  assert.equal((await eventsOf(employee)).length, 1);
});

test('stored taps that could not be read are not written over, and go at the next launch', async (t) => {
  const { open, tap, storage, faults, clock, eventsOf, employee } = await phoneFor(t);
  faults.add({ fail: 'request', times: 1 });
  const firstLaunch = open();
  await tap(firstLaunch, 'in');
  firstLaunch.close();

  clock.advance(24 * HOUR);
  t.mock.method(storage, 'getItem', () => Promise.reject(new Error('busy')), { times: 1 });
  await tap(open(), 'in');
  await open().drain();
  assert.deepEqual(
    (await eventsOf(employee)).map(({ source }) => source),
    ['online', 'queued'],
  );
});

test('a web page that answers in the server’s place does not count as delivery', async (t) => {
  const portal = createServer((request, response) =>
    response.setHeader('Content-Type', 'text/html').end('<h1>Guest Wi-Fi</h1>'),
  ).listen(0, '127.0.0.1');
  t.after(() => portal.close());
  await once(portal, 'listening');
  const url = `http://127.0.0.1:${portal.address().port}`;
  const outbox = openOutbox({ url, storage: createMemoryStorage(), person: { id: 'eve' } });
  await tapClock({ outbox, location: NO_LOCATION }, 'in');
  assert.equal(outbox.entries()[0].state, 'pending');
});
