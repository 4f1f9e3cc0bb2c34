import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { leaveFrom } from '@punchline/dev/testing/leave.js';
import { createRandom } from '@punchline/dev/testing/random.js';
import { DAY, MINUTE, addDays, toIso, weekdayOf } from '@punchline/rules/time';
import Database from 'better-sqlite3';
import { siteFor } from '../operations/support.js';

const KILLS = 50;
const PHONES = 12;

/** One of each write that a phone repeats until it is answered, with the table that must hold it. */
async function writeRound(write, round, startedAt) {
  for (const [index, type] of ['in', 'out'].entries()) {
    const at = toIso(startedAt - DAY + (2 * round + index) * MINUTE);
    await write('clockEvents', '/clock-events', { type, at, source: 'queued' });
  }
  const lead = await write('leads', '/leads', { name: `Lead ${round}`, value: 0.1 });
  await write('leadActivities', `/leads/${lead.id}/activities`, { text: 'Rang them' });
  await write('reminders', '/reminders', { leadId: lead.id, dueAt: toIso(startedAt + DAY) });
  const today = toIso(startedAt).slice(0, 10);
  const monday = addDays(today, 8 - weekdayOf(today) + 7 * round);
  await write('leaveRequests', '/leave-requests', leaveFrom(monday, monday, { type: 'unpaid' }));
}

test(`after ${KILLS} kills under load, every acknowledged write is stored exactly once`, async (t) => {
  const site = siteFor(t);
  let server = await site.start();
  const { admin, hire } = await foundCompany(server);
  const staff = await Promise.all(Array.from({ length: PHONES }, (_, index) => hire(`P${index}`)));

  const events = new EventEmitter().setMaxListeners(0);
  const acknowledged = [];
  const startedAt = Date.now();
  let isOver = false;
  let cutShort = 0;

  const writerFor =
    ({ token }) =>
    async (table, path, fields) => {
      const body = { ...fields, clientId: randomUUID() };
      for (;;) {
        // A port that has been given up may be another program's by now, so nothing is sent to it.
        if (!server) await once(events, 'started');
        const target = server;
        try {
          const record = await createApiClient(target.url, token).post(path, body);
          acknowledged.push({ table, id: record.id });
          events.emit('acknowledged');
          return record;
        } catch (error) {
          if (target === server) throw error;
          cutShort += 1;
        }
      }
    };

  async function keepWriting(person) {
    for (let round = 0; !isOver; round += 1) await writeRound(writerFor(person), round, startedAt);
  }

  async function keepKilling(random) {
    for (let kill = 0; kill < KILLS; kill += 1) {
      for (let left = random.between(1, 30); left > 0; left -= 1)
        await once(events, 'acknowledged');
      const dying = server.stop('SIGKILL');
      server = null;
      await dying;
      server = await site.start();
      events.emit('started');
    }
    isOver = true;
  }

  await Promise.all([...staff.map(keepWriting), keepKilling(createRandom(8))]);
  t.diagnostic(`${acknowledged.length} writes, and ${cutShort} attempts cut short`);
  assert.ok(cutShort >= KILLS);

  const report = await createApiClient(server.url, admin.token).get('/reports/leads');
  await server.stop('SIGKILL');
  const db = new Database(site.environment.DATABASE_PATH);
  t.after(() => db.close());
  const column = (query) => db.prepare(query).pluck().all().sort();
  const idsIn = (table) =>
    acknowledged
      .filter((write) => write.table === table)
      .map(({ id }) => id)
      .sort();

  assert.deepEqual(column('PRAGMA integrity_check'), ['ok']);
  assert.deepEqual(column('PRAGMA foreign_key_check'), []);
  for (const table of ['clockEvents', 'leads', 'reminders', 'leaveRequests'])
    assert.deepEqual(column(`SELECT id FROM ${table}`), idsIn(table), table);
  assert.deepEqual(
    column("SELECT id FROM leadActivities WHERE type = 'note'"),
    idsIn('leadActivities'),
  );

  // What a write stores beside its record is there once as well.
  assert.deepEqual(
    column("SELECT leadId FROM leadActivities WHERE type = 'created'"),
    idsIn('leads'),
  );
  assert.deepEqual(
    column("SELECT refId FROM notifications WHERE kind = 'leave'"),
    idsIn('leaveRequests'),
  );
  assert.equal(report.pipelineValue, idsIn('leads').length / 10);
});
