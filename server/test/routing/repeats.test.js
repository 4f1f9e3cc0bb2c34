import assert from 'node:assert/strict';
import test from 'node:test';
import { grantLeave } from '@punchline/dev/testing/leave.js';
import { leadNoticesOf, timelineOf } from '../leads/support.js';
import { TODAY, shopFor } from './support.js';

const ZOE = { name: 'Zoë Hart', phone: '(202) 555-0143' };
const withoutNonce = ({ status, html }) => [status, html.replace(/nonce="\w+"/g, '')];

test('a repeat becomes a note on the open lead, and gets the same thanks', async (t) => {
  const { employee, send, leads } = await shopFor(t);
  const first = await send(ZOE);
  const again = await send({
    name: 'zoe HART',
    phone: '+1 202 555 0143',
    email: 'zoe@example.com',
    notes: 'Any news?',
  });
  assert.deepEqual(withoutNonce(again), withoutNonce(first));

  const [lead, ...others] = await leads();
  assert.deepEqual([others, lead.email, lead.firstContactAt], [[], null, null]);
  assert.equal(
    (await timelineOf(employee, lead))[0],
    'Enquired again through the web form “Get a quote”\nAny news?\nPhone: +1 202 555 0143\nEmail: zoe@example.com',
  );
  assert.deepEqual(await leadNoticesOf(employee), [
    'Zoë Hart enquired again.',
    'New web enquiry from Zoë Hart.',
  ]);
});

test('a colleague on the same switchboard, or a namesake, is another lead', async (t) => {
  const { send, leads } = await shopFor(t);
  for (const enquiry of [ZOE, { ...ZOE, name: 'Yan Ito' }, { name: ZOE.name }, { name: ZOE.name }])
    await send(enquiry);
  assert.equal((await leads()).length, 4);
});

test('only an open lead takes a repeat', async (t) => {
  const { employee, status, send, leads } = await shopFor(t);
  const open = await employee.post('/leads', ZOE);
  await employee.post('/leads', { ...ZOE, statusId: status.Won });
  await send(ZOE);
  assert.match((await timelineOf(employee, open))[0], /Enquired again/);

  await employee.delete(`/leads/${open.id}`);
  await send(ZOE);
  assert.deepEqual(
    (await leads()).map(({ statusId }) => statusId),
    [status.New, status.Won],
  );
});

test("a repeat reaches someone when the lead's owner is away or gone", async (t) => {
  const { admin, supervisor, employee, colleague, send, leads } = await shopFor(t);
  await employee.post('/leads', ZOE);
  await grantLeave(admin, employee, TODAY);
  await send(ZOE);
  assert.deepEqual(await leadNoticesOf(supervisor), [
    'Zoë Hart enquired again, and Eve Evans is on leave.',
  ]);
  assert.deepEqual(await leadNoticesOf(colleague), []);

  await admin.patch(`/users/${employee.id}`, { active: false });
  await send(ZOE);
  assert.deepEqual(
    (await leads()).map(({ ownerId }) => ownerId),
    [colleague.id],
  );
  assert.deepEqual(await leadNoticesOf(colleague), ['Zoë Hart enquired again.']);
});
