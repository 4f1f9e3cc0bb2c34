import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { ANYONE, IN_SCOPE, SIGNED_OUT, sendAs } from '@punchline/dev/testing/routes/example.js';
import { examples, reads, writes } from '@punchline/dev/testing/routes/index.js';
import { reused } from '@punchline/dev/testing/routes/records.js';
import { watchDatabase } from './support/databaseWatch.js';
import {
  declaredFields,
  routesByName,
  sentFields,
  withValue,
} from '@punchline/dev/testing/routes/fields.js';
import { UUIDS, startTwoCompanies, textOf } from './support/twoCompanies.js';

const { db, home, otherTeam, foreign, people, sockets, leaksTo, stop } = await startTwoCompanies();
const triedFields = new Set();

const idsIn = (call) =>
  sentFields(call).filter(
    ({ path, value }) => path.at(-1) !== 'clientId' && String(value).match(UUIDS),
  );
const outcomeOf = ({ status, body }) => `${status} ${body.error?.code ?? textOf(body)}`;
// These only narrow what the caller may see anyway, so an unknown id is no fault in them.
const isFilter = ([part, name]) =>
  (part === 'query' && name !== 'moveTo') || ['filters', 'exceptIds'].includes(name);

async function refusesOthers(example, call) {
  const changedTables = await watchDatabase(db);
  for (const who of ANYONE.filter((name) => !example.who.includes(name))) {
    const outcome = outcomeOf(await sendAs(people[who], example, call));
    assert.match(
      outcome,
      SIGNED_OUT.includes(who) ? /^401/ : /^(403|404|422)/,
      `${who} got ${outcome}`,
    );
    if (IN_SCOPE.includes(who) || SIGNED_OUT.includes(who)) continue;

    const madeUp = idsIn(call)
      .filter(
        ({ path, value }) =>
          who === 'foreignAdmin' || path[0] === 'id' || home.personalIds.has(value),
      )
      .reduce((whole, { path }) => withValue(whole, path, randomUUID()), call);
    const forNothing = outcomeOf(await sendAs(people[who], example, madeUp));
    assert.equal(outcome, forNothing, `${who} can tell that the record exists: ${outcome}`);
  }
  assert.deepEqual(changedTables(), []);
}

/** Puts a stranger's id in each place of a valid call. It must fare as a made-up id does. */
async function refusesIds(example, call, who, ids) {
  for (const { path, value } of ids) {
    const send = async (id) =>
      outcomeOf(await sendAs(people[who], example, withValue(call, path, id)));
    const changedTables = await watchDatabase(db);
    // An accepted write changes what it finds the first time, so two later answers are compared.
    if (isFilter(path)) await send(randomUUID());
    const outcome = await send(value);
    const place = `${who} with a stranger's ${path.join('.')} got ${outcome}`;
    assert.equal(outcome, await send(randomUUID()), place);
    triedFields.add(`${example.route} ${path.join('.').replace(/\.\d+$/, '')}`);
    if (isFilter(path)) continue;
    assert.match(outcome, path[0] === 'id' ? /^404/ : /^422/, place);
    assert.deepEqual(changedTables(), [], place);
  }
}

async function answers(example, call, who) {
  const { status, body } = await sendAs(call.as ?? people[who], example, call);
  assert.ok(status < 300, `${who} got ${status} ${textOf(body)}`);
  // What a public route answers goes by the password or the key that it is sent.
  if (who !== 'guest') assert.deepEqual(leaksTo(who, body), [], `${who} read too much`);
}

async function proveIsolated(example) {
  const callIn = reused(example.prepare);
  for (const who of example.who) {
    const call = await (who === 'foreignAdmin' ? callIn(foreign) : example.prepare(home));
    if (who === example.who[0]) await refusesOthers(example, call);
    if (IN_SCOPE.includes(who) && idsIn(call).length > 0) {
      const colleagues = who === 'admin' ? [] : idsIn(await callIn(otherTeam));
      await refusesIds(example, call, who, [
        ...idsIn(await callIn(foreign)),
        ...colleagues.filter(({ value }) => otherTeam.personalIds.has(value)),
      ]);
    }
    await answers(example, call, who);
    // These calls are the same whoever makes them.
    if (who === 'guest' || call.as) break;
  }
  for (const [who, socket] of sockets)
    assert.deepEqual(leaksTo(who, await socket.frames()), [], `${who} was sent too much`);
}

describe('A6: isolation', () => {
  after(stop);

  test('every route has an example, and every example a route', () => {
    assert.deepEqual(new Set(examples.map(({ route }) => route)), new Set(routesByName.keys()));
  });

  // Writes go first, so that every list and export has something to leak.
  for (const example of [...writes, ...reads]) test(example.name, () => proveIsolated(example));

  test('the examples above tried every id field that a route declares', () => {
    const untried = [...routesByName.keys()]
      .flatMap((route) => declaredFields(route).map(({ path }) => `${route} ${path.join('.')}`))
      .filter((field) => /((?<!client)Ids?|\.ids)$/.test(field) && !triedFields.has(field));
    assert.deepEqual(untried, []);
  });

  test('a leak would be noticed in a list, a workbook, an archive and a frame', async () => {
    await home.employee.post('/leads', { name: home.secrets.personal });
    const seen = await Promise.all(
      ['/leads', '/lead-export?format=xlsx', '/organisation/export'].map((path) =>
        home.admin.get(path),
      ),
    );
    for (const content of seen) assert.notDeepEqual(leaksTo('teammate', content), []);
    assert.notDeepEqual(leaksTo('foreignAdmin', await sockets.get('admin').frames()), []);
  });

  test('a deactivated person cannot open a socket', () =>
    assert.rejects(people.deactivated.listen(), /401/));
});
