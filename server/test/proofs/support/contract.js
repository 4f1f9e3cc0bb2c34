import assert from 'node:assert/strict';

// The fields that other programs may rely on. A record can gain fields, but never loses these.
const RECORDS = {
  Session: 'token user',
  Organisation: 'id name timeZone workStart lateGraceMin annualLeaveDays createdAt',
  User: 'id orgId authId name email role teamId active',
  Team: 'id orgId name supervisorId',
  Invite: 'id orgId code role teamId expiresAt usedBy',
  LeadStatus: 'id orgId name order kind color',
  Lead: 'id orgId name company phone email source value statusId ownerId notes createdAt updatedAt deleted',
  LeadActivity: 'id leadId userId type text at',
  Reminder: 'id leadId userId dueAt note done',
  ClockEvent: 'id userId type at lat lng clientId source receivedAt review',
  LeaveRequest: 'id userId type start end halfDay days reason status reviewerId reviewNote',
  Announcement: 'id orgId title body teamId authorId at',
  Notification: 'id userId kind refId text read at',
  Schedule: 'id name workdays start end',
  Holiday: 'id date name',
  MonthLock: 'id month',
};
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/;
const FLAGS = ['active', 'deleted', 'done', 'halfDay', 'read'];

export function assertHolds(record, values) {
  const held = Object.keys(values).map((field) => [field, record[field]]);
  assert.deepEqual(Object.fromEntries(held), values);
}

export function assertRecord(kind, record, values = {}) {
  for (const field of RECORDS[kind].split(' ')) {
    assert.notEqual(record[field], undefined, `${kind}.${field}`);
    if (/^at$|At$/.test(field)) assert.match(record[field], INSTANT);
    if (FLAGS.includes(field)) assert.equal(typeof record[field], 'boolean', `${kind}.${field}`);
  }
  assertHolds(record, values);
  return record;
}

/** Makes a record, finds it in its list and under its id, and gives it. */
export async function assertCollection(person, path, kind, fields) {
  const record = assertRecord(kind, await person.post(path, fields), fields);
  const { items, nextCursor } = await person.get(path);
  assert.equal(nextCursor, null);
  assertRecord(
    kind,
    items.find(({ id }) => id === record.id),
    fields,
  );
  return assertRecord(kind, await person.get(`${path}/${record.id}`), fields);
}

export async function assertRefused(answer, status, field) {
  const { status: given, body } = await answer;
  assert.equal(given, status);
  assert.match(body.error.code, /^\w+$/);
  assert.match(body.error.message, /\w \w/);
  if (field) assert.equal(typeof body.error.fields[field], 'string');
  return body.error;
}
