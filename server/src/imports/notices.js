import { publish } from '../notifications/publish.js';
import { viewersOf } from '../scope.js';

export const noticeGroupOf = (record) => `import ${record.id}`;

export const announceImport = (context, record) =>
  publish(context, {
    event: 'import.changed',
    refId: record.id,
    viewers: viewersOf(context.db, record.userId),
  });

/** One notice an owner, however many rows were theirs. */
export const ownerNotices = (record, owners) =>
  owners.map(({ ownerId, total }) => ({
    to: [ownerId],
    kind: 'lead',
    refId: record.id,
    groupKey: noticeGroupOf(record),
    key: 'imports:notices.imported',
    params: { count: total, open: { screen: 'LeadList', params: { ownerId } } },
  }));
