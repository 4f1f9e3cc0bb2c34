import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storeLeads } from '../../src/leads/store.js';
import { updateLead } from '../../src/leads/service.js';
import { findUser } from '../../src/users/queries.js';
import { leadNoticesOf, sellersFor, timelineOf } from './support.js';

const TOTAL = 450;

async function busySellers(t) {
  const company = await sellersFor(t);
  const { context, employee, status } = company;
  const lead = { orgId: employee.user.orgId, ownerId: employee.id, statusId: status.New };
  const leads = Array.from({ length: TOTAL }, (_, index) => ({ ...lead, name: `Lead ${index}` }));
  return { ...company, leads: storeLeads(context, leads) };
}

/** Runs `work` as the server's next task after the first lead has changed hands. */
function onceUnderWay({ db }, work) {
  const started = new Promise((resolve) => db.function('leadMoved', () => resolve()));
  db.exec(
    'CREATE TEMP TRIGGER watch AFTER UPDATE OF ownerId ON leads BEGIN SELECT leadMoved(); END',
  );
  return started.then(work);
}

test('other writes get through while many leads are reassigned, and they stand', async (t) => {
  const company = await busySellers(t);
  const { context, db, admin, supervisor, employee, outsider, leads } = company;
  const meanwhile = onceUnderWay(company, () =>
    updateLead(context, findUser(db, supervisor.id), leads[0].id, { ownerId: supervisor.id }),
  );
  const change = { filters: { ownerId: employee.id }, ownerId: outsider.id, clientId: 'a' };
  const send = () => admin.post('/leads/bulk', change);

  assert.deepEqual(await Promise.all([send(), send()]), [{ count: 449 }, { count: 449 }]);
  assert.deepEqual((await supervisor.get('/leads')).items, [await meanwhile]);
  assert.deepEqual(await leadNoticesOf(outsider), ['Ada Admin gave you 449 leads.']);
});

test('a change to many leads that was cut short is finished by its retry', async (t) => {
  const { db, admin, outsider, leads } = await busySellers(t);
  db.exec(`CREATE TEMP TRIGGER fault BEFORE UPDATE OF ownerId ON leads WHEN old.name = 'Lead 0'
           BEGIN SELECT raise(ABORT, 'cut short'); END`);
  const change = { filters: {}, ownerId: outsider.id, clientId: 'a' };
  await assert.rejects(admin.post('/leads/bulk', change));

  db.exec('DROP TRIGGER fault');
  await admin.post('/leads/bulk', change);
  assert.deepEqual(await outsider.get('/leads/count'), { count: TOTAL });
  for (const lead of [leads[0], leads.at(-1)])
    assert.equal((await timelineOf(admin, lead)).length, 2);
});

test('a status with hundreds of leads is emptied and deleted', async (t) => {
  const { admin, employee, status } = await busySellers(t);
  await admin.delete(`/statuses/${status.New}?moveTo=${status.Contacted}`);
  assert.deepEqual(await admin.get(`/leads/count?statusId=${status.Contacted}`), { count: TOTAL });
  assert.equal((await admin.get('/statuses')).items.length, 3);
  assert.equal((await leadNoticesOf(employee)).length, 1);
});
