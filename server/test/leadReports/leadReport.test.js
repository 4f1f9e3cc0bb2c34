import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { createRandom } from '@punchline/dev/testing/random.js';
import { companyFor } from '@punchline/dev/testing/serverTest.js';
import { statusIdsOf } from '@punchline/dev/testing/statuses.js';
import { LEAD_SOURCES } from '@punchline/rules/leads';
import { HOUR, addDays } from '@punchline/rules/time';
import fc from 'fast-check';

const IN_INDIA = { organisation: { timeZone: 'Asia/Kolkata' } };
const search = (filters) =>
  new URLSearchParams(Object.entries(filters).filter(([, value]) => value));
const reportOf = (person, filters = {}) => person.get(`/reports/leads?${search(filters)}`);

test('with nothing won or lost the rate is null, and every status is still listed', async (t) => {
  const { admin } = await companyFor(t);
  const { byStatus, won, lost, conversionRate, pipelineValue } = await reportOf(admin);
  assert.deepEqual([won, lost, conversionRate, pipelineValue], [0, 0, null, 0]);
  assert.deepEqual(
    byStatus.map(({ statusId, count, value }) => [statusId, count, value]),
    Object.values(await statusIdsOf(admin)).map((id) => [id, 0, 0]),
  );
});

test("L4: conversion goes by the organisation's day of closing, and counts by the day of creation", async (t) => {
  const { admin, clock } = await companyFor(t, IN_INDIA);
  const { New, Won, Lost } = await statusIdsOf(admin);
  const add = async (value) => `/leads/${(await admin.post('/leads', { name: 'Lead', value })).id}`;
  const [won, lost, reopened] = [await add(100), await add(20), await add(3)];
  clock.set('2027-03-02T23:59:59.999+05:30');
  await admin.patch(won, { statusId: Won });
  await admin.patch(reopened, { statusId: Won });
  clock.advance(1);
  await admin.patch(lost, { statusId: Lost });
  await admin.patch(reopened, { statusId: New });

  async function figures(from, to) {
    const report = await reportOf(admin, { from, to });
    return [report.created, report.pipelineValue, report.won, report.lost, report.conversionRate];
  }
  assert.deepEqual(await figures(), [3, 3, 1, 1, 0.5]);
  assert.deepEqual(await figures('2027-03-01', '2027-03-01'), [3, 3, 0, 0, null]);
  assert.deepEqual(await figures('2027-03-02', '2027-03-02'), [0, 0, 1, 0, 1]);
  assert.deepEqual(await figures('2027-03-03'), [0, 0, 0, 1, 0]);
  assert.deepEqual(await figures(null, '2027-03-02'), [3, 3, 1, 0, 1]);
});

test('L5: values add up exactly, within a status and across statuses', async (t) => {
  const { admin } = await companyFor(t);
  const { New, Contacted } = await statusIdsOf(admin);
  for (const [statusId, value] of [
    [New, 0.1],
    [New, 0.2],
    [New, null],
    [Contacted, 9999999999.601],
  ])
    await admin.post('/leads', { name: 'Lead', statusId, value });
  const { byStatus, pipelineValue } = await reportOf(admin);
  assert.deepEqual([byStatus[0].value, pipelineValue], [0.3, 9999999999.901]);
});

test('A6: the report keeps to the scope of whoever asks', async (t) => {
  const { url, admin, supervisor, employee, outsider } = await companyFor(t);
  const stranger = (await foundCompany({ url }, { domain: 'other.example' })).admin;
  for (const person of [supervisor, employee, outsider, stranger])
    await person.post('/leads', { name: 'Lead' });
  assert.deepEqual([(await reportOf(admin)).created, (await reportOf(supervisor)).created], [3, 2]);
  await assert.rejects(reportOf(employee), /: 403/);
  await assert.rejects(reportOf(supervisor, { ownerId: outsider.id }), /: 404/);
  await assert.rejects(reportOf(admin, { ownerId: stranger.id }), /: 404/);
});

test('a range that is backwards or no date is refused', async (t) => {
  const { admin } = await companyFor(t);
  await assert.rejects(reportOf(admin, { from: '2027-03-02', to: '2027-03-01' }), /422.*"to":/);
  await assert.rejects(reportOf(admin, { from: '2027-02-30' }), /422.*"from":/);
});

async function addMixedLeads({ admin, supervisor, employee, outsider, clock }) {
  await admin.post('/statuses', { name: 'Paid', kind: 'won' });
  await admin.post('/statuses', { name: 'Gone', kind: 'lost' });
  const statuses = (await admin.get('/statuses')).items;
  const random = createRandom(4);
  const paths = [];
  for (let count = 0; count < 90; count += 1) {
    clock.advance(3 * HOUR);
    const { id } = await random.pick([supervisor, employee, outsider]).post('/leads', {
      name: 'Lead',
      source: random.pick(LEAD_SOURCES),
      value: random.between(0, 99999) / 1000,
    });
    paths.push(`/leads/${id}`);
    const { id: statusId, kind } = random.pick(statuses);
    const lostReason =
      kind === 'lost' ? random.pick(['Price', 'price', 'Timing', null]) : undefined;
    await admin.patch(random.pick(paths), { statusId, lostReason });
  }
  for (const path of paths.slice(0, 30))
    await admin.patch(
      path,
      random.pick([{ value: null }, { value: 7 }, { source: 'web' }, { ownerId: employee.id }]),
    );
  for (const path of paths.filter((_, index) => index % 9 === 0)) await admin.delete(path);
}

async function assertFiguresMatchLists(person, { from, to, ownerId }) {
  const report = await reportOf(person, { from, to, ownerId });
  async function listed(filters) {
    const { items } = await person.get(`/leads?${search({ limit: 200, ownerId, ...filters })}`);
    return [
      items.length,
      items.reduce((sum, { value }) => sum + Math.round(value * 1000), 0) / 1000,
    ];
  }
  const created = (filters) => listed({ createdFrom: from, createdTo: to, ...filters });
  const closed = (filters) => listed({ closedFrom: from, closedTo: to, ...filters });

  assert.deepEqual(await created({ kind: 'open' }), [report.open, report.pipelineValue]);
  for (const { statusId, count, value } of report.byStatus)
    assert.deepEqual(await created({ statusId }), [count, value]);
  for (const row of [report, ...report.bySource, ...report.byOwner]) {
    const filters = { source: row.source, ownerId: row.ownerId ?? ownerId };
    for (const kind of ['won', 'lost'])
      assert.equal((await closed({ ...filters, kind }))[0], row[kind]);
  }
  assert.equal((await closed({ kind: 'won' }))[1], report.wonValue);
  assert.equal(
    report.byOwner.reduce((sum, { won, lost }) => sum + won + lost, 0),
    report.won + report.lost,
  );
  for (const { reason, count } of report.lostReasons)
    assert.equal((await closed({ kind: 'lost', lostReason: reason }))[0], count);
}

test('L4: every figure equals the list of leads that it opens', async (t) => {
  const company = await companyFor(t, IN_INDIA);
  await addMixedLeads(company);
  const dayAfter = (first) =>
    fc.option(
      fc.nat(5).map((days) => addDays(first, days)),
      { freq: 3 },
    );
  const filters = fc.record({
    from: dayAfter('2027-03-01'),
    to: dayAfter('2027-03-06'),
    ownerId: fc.constantFrom(null, null, company.employee.id),
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('admin', 'supervisor'), filters, (role, chosen) =>
      assertFiguresMatchLists(company[role], chosen),
    ),
    {
      seed: 4,
      numRuns: 16,
      examples: [
        ['admin', {}],
        ['supervisor', {}],
      ],
    },
  );
});
