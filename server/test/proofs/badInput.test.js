// SEED and ROUNDS in the environment give another run or a longer one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { sendAs } from '@punchline/dev/testing/routes/example.js';
import { examples, writes } from '@punchline/dev/testing/routes/index.js';
import { startPostbox } from '@punchline/dev/testing/routes/scene.js';
import fc from 'fast-check';
import { prepareCompany } from './support/companyCopies.js';
import { watchDatabase } from './support/databaseWatch.js';
import { ODD_BODIES, ODD_IDS, ODD_QUERIES, oddChanges } from './support/oddValues.js';
import {
  declaredFields,
  routesByName,
  sentFields,
  withValue,
} from '@punchline/dev/testing/routes/fields.js';

const SEED = Number(process.env.SEED ?? 1);
const ROUNDS = Number(process.env.ROUNDS ?? 5);

/** A route that answers with a page reads its own body, so its example says what the fields are. */
function fieldsOf(example, call) {
  const declared = declaredFields(example.route);
  if (routesByName.get(example.route).body) return declared;
  const posted = sentFields({ body: call.body });
  return [...declared, ...posted.map(({ path }) => ({ path, rules: { type: 'string' } }))];
}

function changesFor(example, call) {
  const fields = fieldsOf(example, call);
  const replacing = (part, values) => values.map((value) => [[[part], value]]);
  const takes = (part) => fields.some(({ path }) => path[0] === part);
  // Each mapping that passes starts a thread to read its file.
  const rounds = example.path.startsWith('/lead-imports') ? Math.ceil(ROUNDS / 5) : ROUNDS;
  const sampling = {
    seed: SEED * 1000 + examples.indexOf(example),
    numRuns: rounds * fields.length,
  };
  return [
    ...(example.path.includes(':') ? replacing('id', ODD_IDS) : []),
    ...(takes('query') ? replacing('query', ODD_QUERIES) : []),
    ...(takes('body') ? replacing('body', ODD_BODIES) : []),
    ...(fields.length > 0 ? fc.sample(oddChanges(fields), sampling) : []),
  ];
}

/** Sends each spoilt form of an example, by turns as those who may make it. */
async function sendOddCalls({ db, scene }, example, afterStoring) {
  const callers = example.who.filter((who) => scene[who]);
  let call = await example.prepare(scene);
  let changedTables = await watchDatabase(db);
  for (const [turn, changes] of changesFor(example, call).entries()) {
    const who = callers[turn % callers.length];
    const odd = changes.reduce((whole, change) => withValue(whole, ...change), call);
    const send = () => sendAs(call.as ?? scene[who], example, odd);
    const { status } = await send();
    const sent = `${who} got ${status} for ${inspect(changes, { depth: 5, maxStringLength: 60, maxArrayLength: 5, breakLength: Infinity })}`;
    assert.ok(status < 500, sent);
    if (example.method === 'GET') continue;
    if (status >= 400) assert.deepEqual(changedTables(), [], sent);
    else {
      afterStoring(sent);
      if (odd.body?.clientId) assert.equal((await send()).status, 200, `a repeat, after ${sent}`);
      // A save can be repeated, while an action may have used up its record or its clientId.
      if (example.method !== 'PATCH' || call.body.clientId) call = await example.prepare(scene);
      changedTables = await watchDatabase(db);
    }
  }
  assert.deepEqual(changedTables(), []);
}

test('bad input never gives a 500, a partial write or a record that cannot be read', async (t) => {
  const postbox = await startPostbox();
  t.after(postbox.stop);
  const company = await prepareCompany(t, postbox);

  for (const read of company.readCalls.keys())
    await t.test(read.name, () => sendOddCalls(company, read));

  for (const write of writes) {
    await t.test(write.name, async (subtest) => {
      const copy = await company.copyFor(subtest);
      const stored = [];
      await sendOddCalls(copy, write, (sent) => stored.push(sent));
      if (stored.length === 0) return;
      for (const [read, call] of company.readCalls) {
        const { status } = await sendAs(copy.scene.admin, read, call);
        assert.ok(status < 500, `${read.name} gave ${status} after\n${stored.join('\n')}`);
      }
    });
  }
});
