import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSearch, readingsOf } from '@punchline/rules/leadSearch';
import fc from 'fast-check';
import { storeLeads } from '../../src/leads/store.js';
import { namesFor, outcomeOf, sellersFor } from './support.js';

const storeFor = ({ context, employee, status }, leads) =>
  storeLeads(
    context,
    leads.map((lead) => ({
      orgId: employee.user.orgId,
      ownerId: employee.id,
      statusId: status.New,
      ...lead,
    })),
  );

test('L1: search ignores case and accents, matches parts and digits, and takes signs as text', async (t) => {
  const company = await sellersFor(t);
  storeFor(company, [
    { name: 'Zoë Hart', company: 'Café Ñandú', phone: '(202) 555-0101' },
    { name: 'राम', phone: '+44 20 7946 0958' },
    { name: 'रीमा' },
    { name: 'Ελένη', company: '王记' },
    { name: `O’Neil "Bo"`, company: '100% a_b 7-11' },
  ]);
  const searches = {
    'Zoë Hart': ['ZOE', 'z', 'ë h', 'nandu', 'hart zoe', '555-01', '2025550101', '+1 202 555 0101'],
    राम: ['राम', 'रा', '020 7946 0958', '+44 20'],
    Ελένη: ['ΕΛΕΝΗ', '王', '王记'],
    'O’Neil "Bo"': ['%', '_', "o'n", '"', '"bo"', '7-11'],
  };
  for (const person of [company.admin, company.supervisor, company.employee]) {
    for (const [name, terms] of Object.entries(searches))
      for (const q of terms) assert.deepEqual(await namesFor(person, { q }), [name], q);
    for (const q of ['q', 'zz', 'z%', 'z_e', 'zoe*', 'zoe OR bo', 'hartz', '\u0000q'])
      assert.deepEqual(await namesFor(person, { q }), [], q);
  }
});

test("the server's search finds just what the phone's offline search does", async (t) => {
  const company = await sellersFor(t);
  const words = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...'aaaaábB1 -"😀र'), minLength: 1, maxLength });
  const leads = fc.sample(words(12), { seed: 3, numRuns: 600 }).map((name) => ({ name }));
  storeFor(company, leads);
  await fc.assert(
    fc.asyncProperty(
      words(5),
      fc.constantFrom('admin', 'supervisor', 'employee'),
      async (q, role) => {
        const expected = leads.filter((lead) => matchesSearch(lead, readingsOf(q))).reverse();
        assert.deepEqual(
          await namesFor(company[role], { q }),
          expected.slice(0, 50).map(({ name }) => name),
        );
      },
    ),
    { seed: 3, numRuns: 120 },
  );
});

test('an edit changes what a lead is found by', async (t) => {
  const { admin } = await sellersFor(t);
  const { id } = await admin.post('/leads', { name: 'Before' });
  await admin.patch(`/leads/${id}`, { name: 'After' });
  assert.deepEqual(await namesFor(admin, { q: 'bef' }), []);
  assert.deepEqual(await namesFor(admin, { q: 'aft' }), ['After']);
});

test("filters combine, and their days are the organisation's, both ends included", async (t) => {
  const company = await sellersFor(t, { organisation: { timeZone: 'Asia/Kolkata' } });
  const { admin, supervisor, status } = company;
  const midnight = Date.parse('2027-02-10T00:00:00+05:30');
  storeFor(company, [
    { name: 'A', source: 'web', createdAt: midnight - 1 },
    { name: 'B', source: 'web', createdAt: midnight, statusId: status.Won, closedAt: midnight },
    { name: 'C', ownerId: supervisor.id, statusId: status.Lost, lostReason: 'Price' },
  ]);
  const cases = [
    [{ statusId: status.Won }, 'B'],
    [{ ownerId: supervisor.id }, 'C'],
    [{ source: 'web' }, 'BA'],
    [{ source: 'web', kind: 'open' }, 'A'],
    [{ statusId: status.Won, kind: 'lost' }, ''],
    [{ createdTo: '2027-02-09' }, 'A'],
    [{ createdFrom: '2027-02-10', createdTo: '2027-02-10' }, 'B'],
    [{ createdFrom: '2027-02-10', q: 'c' }, 'C'],
    [{ closedTo: '2027-02-10' }, 'B'],
    [{ closedFrom: '2027-02-10' }, 'CB'],
    [{ lostReason: 'Price' }, 'C'],
    [{ q: '', source: '' }, 'CBA'],
  ];
  for (const person of [admin, supervisor]) {
    for (const [query, names] of cases) {
      assert.deepEqual(await namesFor(person, query), [...names]);
      assert.equal(
        (await person.get(`/leads/count?${new URLSearchParams(query)}`)).count,
        names.length,
      );
    }
  }
  assert.deepEqual(await outcomeOf(admin, 'GET', '/leads?cursor=x'), [422, 'cursor']);
});

test('paging neither skips nor repeats while leads are added, edited and deleted', async (t) => {
  const company = await sellersFor(t);
  const { admin, supervisor, employee } = company;
  for (const person of [admin, supervisor, employee]) {
    for (const filter of ['', 'q=lead', 'createdTo=2027-03-01']) {
      storeFor(company, Array(4).fill({ name: 'Lead' }));
      const expected = (await person.get('/leads?limit=200')).items.map(({ id }) => id);
      const seen = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await person.get(`/leads?limit=3&${filter}&cursor=${cursor}`);
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
        await employee.patch(`/leads/${expected.at(-1)}`, { name: `Lead ${seen.length}` });
        await employee.post('/leads', { name: 'Lead' });
        await employee.delete(`/leads/${seen.at(-1)}`);
      }
      assert.deepEqual(seen, expected);
    }
  }
});

test('the offline copy fits the phone, puts open leads first, and is sent only when it changed', async (t) => {
  const company = await sellersFor(t);
  const { supervisor, employee, status } = company;
  await employee.post('/leads', { name: 'Old but open' });
  const { version, complete } = await employee.get('/leads/own');
  assert.equal(complete, true);
  assert.deepEqual(await employee.get(`/leads/own?version=${version}`), { version });
  assert.deepEqual(await namesFor(supervisor, {}, '/leads/own'), []);

  storeFor(
    company,
    Array(100).fill({ name: 'Won', statusId: status.Won, notes: 'x'.repeat(9000) }),
  );
  const copy = await employee.get(`/leads/own?version=${version}`);
  assert.equal(copy.complete, false);
  assert.equal(copy.items[0].name, 'Old but open');
  assert.ok(JSON.stringify(copy).length < 340_000);
});
