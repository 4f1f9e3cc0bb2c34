import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { TEST_PASSWORD } from '@punchline/dev/testing/company.js';
import { askForLeave, grantLeave } from '@punchline/dev/testing/leave.js';
import { clockFor, march } from './support.js';

test('C2: an online tap takes the server’s time less its wait, at most 6 s', async (t) => {
  const { online } = await clockFor(t);
  const first = await online('in', '01T09:00:04', { waitedMs: 4000, at: march('01T07:00') });
  assert.equal(first.status, 201);
  assert.equal(first.body.at, march('01T09:00'));
  assert.deepEqual([first.body.review, first.body.lat], [null, null]);
  const second = await online('out', '01T17:00:06', { waitedMs: 3_600_000 });
  assert.equal(second.body.at, march('01T17:00'));
});

test('C2: a queued tap keeps the phone’s time, and the Supervisor sees when it arrived', async (t) => {
  const { queued, clock, supervisor, employee } = await clockFor(t);
  clock.set(march('01T12:00'));
  await queued('in', '01T09:00');
  const [event] = (await supervisor.get(`/clock-events?userId=${employee.id}`)).items;
  assert.deepEqual(
    [event.source, event.at, event.receivedAt],
    ['queued', march('01T09:00'), march('01T12:00')],
  );
});

test('C3: a repeat or a tap within 5 s of a neighbour gives the stored row', async (t) => {
  const { online, queued } = await clockFor(t);
  const stored = (await online('in', '01T09:00', { clientId: 'first' })).body;
  const repeats = [
    await online('in', '01T09:00:02'),
    await online('out', '01T09:00:05'),
    await queued('out', '01T08:59:55'),
    await online('out', '01T12:00', { clientId: 'first' }),
  ];
  for (const { status, body } of repeats) assert.deepEqual([status, body], [200, stored]);
  assert.equal((await queued('out', '01T09:00:05.001')).status, 201);
});

test('C3: a clientId belongs to one person', async (t) => {
  const { online, outsider } = await clockFor(t);
  await online('in', '01T09:00', { clientId: 'same' });
  const theirs = await outsider.post('/clock-events', { type: 'in', clientId: 'same' });
  assert.equal(theirs.userId, outsider.id);
});

test('C5: an open clock-in lapses with its day, and the next morning starts afresh', async (t) => {
  const { online, day, hours, unresolved } = await clockFor(t);
  await online('in', '01T09:00');
  assert.deepEqual(await unresolved(), []);
  assert.equal((await online('in', '02T09:00')).status, 201);
  await online('out', '02T17:00');
  assert.equal((await day('01')).missingClockOut, true);
  assert.deepEqual([await hours('01'), await hours('02')], [0, 8]);
  assert.deepEqual(await unresolved(), ['01 missing_clock_out']);
});

test('C5: a clock-out after the day ended counts on the day of its clock-in, once confirmed', async (t) => {
  const { online, correct, hours, unresolved } = await clockFor(t);
  await online('in', '01T18:00');
  const late = (await online('out', '02T01:30')).body;
  assert.deepEqual([late.review, late.date], ['after_day_end', '2027-03-01']);
  assert.deepEqual([await hours('01'), await unresolved()], [0, ['01 after_day_end']]);
  await correct({ eventId: late.id, confirm: true });
  assert.deepEqual([await hours('01'), await hours('02'), await unresolved()], [7.5, 0, []]);
});

test('C5: a clock-out after midnight is told with its own date, and is not called missing', async (t) => {
  const { online, admin, supervisor, employee } = await clockFor(t);
  await online('in', '01T23:00');
  await online('out', '02T00:45');
  const [notice] = (await supervisor.get('/notifications')).items;
  assert.match(notice.text, /under review: Mar 2, 2027, 12:45/);
  assert.deepEqual(notice.params.open.params, { userId: employee.id, date: '2027-03-01' });
  const [day] = (await admin.get('/reports/month-close?month=2027-03')).unresolvedDays;
  assert.deepEqual([day.date, day.missingClockOut], ['2027-03-01', false]);
});

test('the open session of someone deactivated is listed to fix at once', async (t) => {
  const { online, clock, admin, employee, correct, unresolved } = await clockFor(t);
  await online('in', '01T09:00');
  clock.set(march('01T12:00'));
  assert.deepEqual(await unresolved(), []);
  await admin.patch(`/users/${employee.id}`, { active: false });
  assert.deepEqual(await unresolved(), ['01 missing_clock_out']);
  await correct({ userId: employee.id, type: 'out', at: march('01T12:00') });
  const { totals } = await admin.get(`/attendance?month=2027-03&userId=${employee.id}`);
  assert.deepEqual([totals.hours, await unresolved()], [3, []]);
});

test('C6: each queued arrival pairs its day afresh and clears the flags it resolves', async (t) => {
  const { queued, clock, hours, unresolved } = await clockFor(t);
  clock.set(march('01T18:00'));
  assert.equal((await queued('out', '01T17:00')).body.review, 'out_of_order');
  await queued('in', '01T09:00');
  assert.equal((await queued('in', '01T13:00')).body.review, 'out_of_order');
  assert.deepEqual([await hours('01'), await unresolved()], [8, ['01 out_of_order']]);
  await queued('out', '01T12:00');
  assert.deepEqual([await hours('01'), await unresolved()], [7, []]);
});

test('C6: a queued tap over 5 minutes ahead or 7 days behind is kept but not counted', async (t) => {
  const { queued, online, clock, day, correct } = await clockFor(t);
  clock.set(march('09T09:00'));
  const old = (await queued('in', '02T08:59')).body;
  assert.equal(old.review, 'too_old');
  assert.equal((await day('02')).status, 'absent');
  await correct({ eventId: old.id, confirm: true });
  assert.equal((await queued('out', '02T09:00')).body.review, null);

  assert.equal((await queued('in', '09T09:05')).body.review, null);
  const early = (await queued('out', '09T09:06')).body;
  assert.equal(early.review, 'future_time');
  assert.equal((await correct({ eventId: early.id, confirm: true })).status, 422);
  assert.equal((await online('out', '09T09:06:01')).status, 201);
});

test('C6: an online tap that breaks the order is refused and leaves nothing behind', async (t) => {
  const { online, employee } = await clockFor(t);
  assert.equal((await online('out', '01T08:30')).body.error.code, 'already_out');
  await online('in', '01T09:00');
  assert.equal((await online('in', '01T10:00')).status, 422);
  assert.equal((await employee.get('/clock-events')).items.length, 1);
});

test('two phones at once cannot make two clock-ins', async (t) => {
  const { employee, guest, url } = await clockFor(t);
  const login = { email: employee.email, password: TEST_PASSWORD };
  const otherPhone = createApiClient(url, (await guest.post('/auth/login', login)).token);
  const answers = await Promise.all(
    [0, 6000, 0, 6000].map((waitedMs, index) =>
      (index < 2 ? employee : otherPhone).send('POST', '/clock-events', {
        type: 'in',
        source: 'online',
        clientId: `tap ${index}`,
        waitedMs,
      }),
    ),
  );
  assert.equal(answers.filter(({ status }) => status === 201).length, 1);
  assert.equal((await employee.get('/clock-events')).items.length, 1);
});

test('N1: a person’s day is one notice that updates, for the Supervisor or else the Admins', async (t) => {
  const { online, queued, admin, supervisor, employee, outsider } = await clockFor(t);
  const noticesOf = async (person) =>
    (await person.get('/notifications')).items
      .filter(({ kind }) => kind === 'attendance')
      .map(({ text }) => text.replace(/\s/g, ' '));
  const [adminLine, outsiderLine] = [await admin.listen(), await outsider.listen()];
  await online('in', '01T13:00');
  const refresh = { event: 'attendance.changed', refId: employee.id, notification: null };
  assert.deepEqual([await adminLine.frames(), await outsiderLine.frames()], [[refresh], []]);

  await queued('in', '01T09:00');
  await queued('out', '01T12:00');
  await outsider.post('/clock-events', { type: 'in', clientId: 'a' });
  assert.deepEqual(await noticesOf(supervisor), ['Eve Evans clocked in at 1:00 PM.']);
  assert.deepEqual(await noticesOf(admin), ['Otto Olsen clocked in late at 1:00 PM.']);
  assert.deepEqual(await noticesOf(employee), []);

  await supervisor.post('/clock-events', { type: 'in', clientId: 'b', waitedMs: null });
  assert.ok((await noticesOf(admin)).includes('Sam Super clocked in late at 1:00 PM.'));
});

test('a notice calls a clock-in late only when the calendar does', async (t) => {
  const { online, queued, supervisor, employee, clock } = await clockFor(t);
  const latestNotice = async () =>
    (await supervisor.get('/notifications')).items[0].text.replace(/\s/g, ' ');
  await grantLeave(supervisor, employee, '2027-03-04', '2027-03-04', { halfDay: true });
  await askForLeave(employee, '2027-03-05', '2027-03-05', { halfDay: true });
  for (const [when, words] of [
    ['02T09:10:00', 'at 9:10 AM'],
    ['03T09:10:01', 'late at 9:10 AM'],
    ['04T13:00', 'at 1:00 PM'],
    ['05T13:00', 'late at 1:00 PM'],
    ['06T13:00', 'at 1:00 PM'],
  ]) {
    await online('in', when);
    assert.equal(await latestNotice(), `Eve Evans clocked in ${words}.`, when);
  }
  clock.set(march('08T12:00'));
  await queued('in', '08T09:20');
  assert.equal(await latestNotice(), 'Eve Evans clocked in late at 9:20 AM (queued).');
});

test('A6: events are listed newest first, by page and range, and only within scope', async (t) => {
  const { online, employee, outsider } = await clockFor(t);
  for (const number of ['01', '02', '03']) await online('in', `${number}T09:00`);
  const datesOf = ({ items }) => items.map(({ date }) => date.slice(8));
  const first = await employee.get('/clock-events?limit=2');
  const second = await employee.get(`/clock-events?cursor=${first.nextCursor}`);
  const range = await employee.get('/clock-events?from=2027-03-02&to=2027-03-02');
  assert.deepEqual([first, second, range].map(datesOf), [['03', '02'], ['01'], ['02']]);
  for (const path of ['/clock-events?', '/clock/day?date=2027-03-01&']) {
    assert.equal((await outsider.send('GET', `${path}userId=${employee.id}`)).status, 404);
  }
});

test('a malformed tap is a 422, and a phone with a wild date still has its tap kept', async (t) => {
  const { queued } = await clockFor(t);
  for (const fault of [
    { at: null },
    { at: 'noon' },
    { lat: 91, lng: 0 },
    { lat: 1 },
    { type: 1 },
  ]) {
    assert.equal((await queued('in', '01T08:00', fault)).status, 422);
  }
  const reviewAt = async (at) => (await queued('in', '01T08:00', { at })).body.review;
  assert.equal(await reviewAt('1970-01-01T00:00:00Z'), 'too_old');
  assert.equal(await reviewAt('2199-12-31T23:00:00Z'), 'future_time');
});
