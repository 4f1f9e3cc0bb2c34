import assert from 'node:assert/strict';
import test from 'node:test';
import { foundCompany } from '@punchline/dev/testing/company.js';
import { outcomeOf } from '../leads/support.js';
import { shopFor } from './support.js';

const ZOE = { name: 'Zoë Hart', email: 'zoe@example.com', notes: 'Six blinds' };

async function pageOf({ guest, form }, query = '', headers) {
  const answer = await guest.send('GET', `/f/${form.key}${query}`, undefined, headers);
  return { ...answer, html: answer.body.toString() };
}

test('only an Admin manages forms, in their own organisation, and each change is audited', async (t) => {
  const shop = await shopFor(t, { environment: { PUBLIC_URL: 'https://crm.example.com' } });
  const { admin, supervisor, form, team } = shop;
  const { admin: stranger } = await foundCompany(shop, { domain: 'other.example' });
  const path = `/lead-forms/${form.id}`;
  assert.equal(form.link, `https://crm.example.com/f/${form.key}`);
  assert.deepEqual(await outcomeOf(supervisor, 'GET', '/lead-forms'), [403]);
  assert.deepEqual(await outcomeOf(stranger, 'PATCH', path, { active: false }), [404]);
  assert.deepEqual(
    await outcomeOf(stranger, 'POST', '/lead-forms', { name: 'x', teamId: team.id }),
    [422, 'teamId'],
  );

  const create = () => outcomeOf(admin, 'POST', '/lead-forms', { name: 'Fair', clientId: 'a' });
  assert.deepEqual([await create(), await create()], [[201], [200]]);
  await admin.patch(path, { active: false });
  await admin.delete(path);
  assert.deepEqual(
    (await admin.get('/lead-forms')).items.map(({ name }) => name),
    ['Fair'],
  );
  assert.deepEqual(
    (await admin.get('/audit-log?limit=3')).items.map(({ text }) => text),
    [
      'Deleted the web form Get a quote',
      'Turned off the web form Get a quote',
      'Added the web form Fair',
    ],
  );
});

test('the page needs no script, may be framed, and keeps names as text', async (t) => {
  const shop = await shopFor(t);
  await shop.admin.patch(`/lead-forms/${shop.form.id}`, { name: 'Blinds <b>& more' });
  const { status, headers, html } = await pageOf(shop);
  assert.equal(status, 200);
  assert.match(html, /<h1>Blinds &lt;b&gt;&amp; more<\/h1>/);
  assert.doesNotMatch(html, /<script/);
  assert.equal(headers.get('X-Frame-Options'), null);
  assert.doesNotMatch(headers.get('Content-Security-Policy'), /frame-ancestors/);
  assert.equal(
    (await shop.guest.send('GET', '/health')).headers.get('X-Frame-Options'),
    'SAMEORIGIN',
  );
});

test("the page speaks the link's language, or else the browser's", async (t) => {
  const shop = await shopFor(t);
  const spanish = { 'Accept-Language': 'es-MX' };
  assert.match((await pageOf(shop, '?lang=xx&embed=maybe', spanish)).html, /Enviar consulta/);
  assert.match((await pageOf(shop, '?lang=hi', spanish)).html, /<html lang="hi">/);
  assert.match((await shop.send(ZOE, '?lang=es')).html, /Gracias/);
});

test("the business's own form may post in any usual way, and its other answers are kept", async (t) => {
  const { guest, form, employee, outsider, send, leads } = await shopFor(t);
  const multipart = new FormData();
  for (const entry of [
    ['name', 'राम शर्मा'],
    ['company', 'Hart & Co'],
    ['rooms', 'Hall'],
    ['rooms', 'Study'],
    ['message', 'Soon\r\nplease'],
    ['_csrf', 'x'],
  ])
    multipart.append(...entry);
  const { status, headers } = await send(multipart);
  assert.equal(status, 200);
  assert.equal(headers.get('Access-Control-Allow-Origin'), '*');
  await guest.post(`/f/${form.key}`, { Name: 'Yan Ito', PHONE: 2025550143, ownerId: outsider.id });

  const [yan, ram] = await leads();
  assert.deepEqual(
    [ram.name, ram.company, ram.notes, ram.source, ram.ownerId],
    ['राम शर्मा', 'Hart & Co', 'rooms: Hall, Study\nmessage: Soon\nplease', 'web', employee.id],
  );
  assert.deepEqual([yan.phone, yan.ownerName], ['2025550143', 'Cal Cole']);
});

test('a refused enquiry comes back with its words and the cause', async (t) => {
  const { guest, form, send, leads } = await shopFor(t);
  const { status, html } = await send({ ...ZOE, name: '"Zo" <Hart>', email: 'zoe@' });
  assert.equal(status, 422);
  for (const kept of [
    '&quot;Zo&quot; &lt;Hart&gt;',
    '>Six blinds</textarea>',
    'Enter a valid email',
  ])
    assert.ok(html.includes(kept), kept);
  assert.match((await send({ name: 'Zoë', _page: 1 })).html, /so that we can reply/);
  assert.equal((await send({})).status, 422);
  const cutShort = { 'Content-Type': 'multipart/form-data; boundary=x' };
  assert.equal(
    (await guest.send('POST', `/f/${form.key}`, Buffer.from('--x'), cutShort)).status,
    400,
  );
  assert.deepEqual(await leads(), []);
});

test('an enquiry that cannot be stored gets no thanks, and can be sent again', async (t) => {
  const { db, send, leads } = await shopFor(t, { environment: { LOG_LEVEL: 'silent' } });
  db.pragma('query_only = ON');
  const { status, html } = await send(ZOE);
  db.pragma('query_only = OFF');
  assert.equal(status, 503);
  assert.match(html, /Not sent yet.*Six blinds/s);
  await send(ZOE);
  assert.equal((await leads()).length, 1);
});

test('a bot that fills in the trap gets the same thanks and makes no lead', async (t) => {
  const { send, leads } = await shopFor(t);
  const trapped = await send({ ...ZOE, leave_blank: 'cheap watches' });
  assert.equal(trapped.status, 200);
  assert.match(trapped.html, /Thank you/);
  assert.deepEqual(await leads(), []);
});

test('past 30 posts an address is asked to wait, and keeps its words', async (t) => {
  const shop = await shopFor(t);
  await shop.nextOwners(30);
  const { status, html } = await shop.send(ZOE);
  assert.equal(status, 429);
  assert.match(html, /Not sent yet.*Six blinds/s);
  assert.equal((await shop.leads()).length, 30);
  assert.equal((await pageOf(shop)).status, 200);
});

test('a form that is switched off says so and takes nothing, until it is on again', async (t) => {
  const shop = await shopFor(t);
  const { admin, guest, form, send, leads } = shop;
  await admin.patch(`/lead-forms/${form.id}`, { active: false });
  for (const { status, html } of [await pageOf(shop), await send(ZOE)]) {
    assert.equal(status, 404);
    assert.match(html, /This form is closed/);
  }
  assert.equal((await guest.send('GET', '/f/unknown')).status, 404);
  assert.deepEqual(await leads(), []);

  await admin.patch(`/lead-forms/${form.id}`, { active: true });
  await send(ZOE);
  assert.equal((await admin.get(`/lead-forms/${form.id}`)).enquiryCount, 1);
});
