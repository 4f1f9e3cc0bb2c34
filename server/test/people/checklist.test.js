import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { serverFor } from '@punchline/dev/testing/serverTest.js';

test('the hours count as checked once looked at or changed, from any screen', async (t) => {
  const server = await serverFor(t);
  const ways = [
    ['PATCH', '/checklist', { checkedHours: true }],
    ['PATCH', '/organisation', { workStart: '08:30' }],
    ['POST', '/schedules', { name: 'Shop', workdays: [2, 3], start: '10:00', end: '18:00' }],
  ];
  for (const [index, call] of ways.entries()) {
    const { admin } = await foundCompany(server, { domain: `shop${index}.example` });
    assert.equal((await admin.get('/checklist')).checkedHours, false);
    await admin.send(...call);
    assert.equal((await admin.get('/checklist')).checkedHours, true);
  }
});
