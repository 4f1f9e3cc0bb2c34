import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { clockFor } from './support.js';

const SHOP = { name: 'Shop', lat: 51.5, lng: 0, radius: 100 };
// A hundredth of a degree of latitude is 1,112 m.
const UP_THE_ROAD = { lat: 51.51, lng: 0 };

test('a tap outside every workplace, allowing for accuracy, is flagged and still counts', async (t) => {
  const { admin, online, hours } = await clockFor(t);
  const placeOf = ({ body }) => [body.workplace, body.metresAway];
  assert.deepEqual(placeOf(await online('in', '01T09:00', UP_THE_ROAD)), [null, null]);
  await admin.post('/workplaces', SHOP);
  await admin.post('/workplaces', { ...SHOP, name: 'Depot', lat: 52 });
  const answers = [
    await online('out', '01T10:00', { ...UP_THE_ROAD, accuracy: 1000 }),
    await online('in', '01T11:00', { ...UP_THE_ROAD, accuracy: 1020 }),
    await online('out', '01T12:00'),
  ];
  assert.deepEqual(answers.map(placeOf), [
    ['Shop', 1112],
    ['Shop', null],
    [null, null],
  ]);
  assert.equal(await hours('01'), 2);
});

test('workplaces are for the organisation’s own Admins', async (t) => {
  const company = await clockFor(t);
  const { admin, supervisor } = company;
  const stranger = (await foundCompany(company, { domain: 'other.example' })).admin;
  const { id } = await admin.post('/workplaces', { ...SHOP, clientId: 'once' });
  assert.equal((await admin.post('/workplaces', { ...SHOP, clientId: 'once' })).id, id);
  assert.equal((await supervisor.send('POST', '/workplaces', SHOP)).status, 403);
  assert.equal((await stranger.send('DELETE', `/workplaces/${id}`)).status, 404);
  assert.equal((await admin.send('PATCH', `/workplaces/${id}`, { radius: 0 })).status, 422);
  await admin.patch(`/workplaces/${id}`, { radius: 250 });
  assert.equal((await admin.get(`/workplaces/${id}`)).radius, 250);
  await admin.delete(`/workplaces/${id}`);
  assert.deepEqual((await admin.get('/workplaces')).items, []);
});

test('the audit log gives a position to the metre, and skips a save that changes nothing', async (t) => {
  const { admin } = await clockFor(t);
  const { id } = await admin.post('/workplaces', { ...SHOP, lat: 51.507351234567 });
  await admin.patch(`/workplaces/${id}`, { radius: SHOP.radius });
  const [latest] = (await admin.get('/audit-log')).items;
  assert.equal(latest.text, 'Added the workplace Shop (100 m around 51.50735, 0)');
});
