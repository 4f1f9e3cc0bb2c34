import { randomUUID } from 'node:crypto';
import { toIso } from '@punchline/rules/time';
import { orNotFound } from '../http/errors.js';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { publish } from '../notifications/publish.js';
import { removeNotificationGroup } from '../notifications/queries.js';
import { requireOwnTeam } from '../teams/service.js';
import {
  announcementsBefore,
  findAnnouncement,
  findAnnouncementByClientId,
  insertAnnouncement,
  readersOf,
  removeAnnouncement,
} from './queries.js';

const present = ({ seq, at, ...announcement }) => ({ ...announcement, at: toIso(at) });
const idsOf = (readers) => readers.map((reader) => reader.id);
const groupKeyOf = (id) => `announcement ${id}`;

export function listAnnouncements({ db }, actor, { limit, cursor }) {
  const rows = announcementsBefore(db, actor.id, positionOf(cursor, [NEWEST]), limit + 1);
  return toPage(rows, { limit, keyOf: (row) => [row.seq], present });
}

export const readAnnouncement = ({ db }, actor, id) =>
  present(orNotFound(findAnnouncement(db, actor.id, id)));

export const postAnnouncement = (context, actor, fields) =>
  context.transaction(() => {
    const { db, clock } = context;
    const repeated = findAnnouncementByClientId(db, actor.id, fields.clientId);
    if (repeated) return { record: present(repeated), isNew: false };

    requireOwnTeam(db, actor, fields.teamId);
    const id = randomUUID();
    insertAnnouncement(db, { ...fields, id, orgId: actor.orgId, authorId: actor.id, at: clock() });
    const readers = readersOf(db, id);
    publish(context, {
      event: 'announcement.created',
      refId: id,
      actorId: actor.id,
      viewers: idsOf(readers),
      notices: [
        {
          to: idsOf(readers.filter((reader) => reader.addressed)),
          kind: 'announcement',
          key: 'announcements:notices.posted',
          params: { actor: actor.name, title: fields.title },
          groupKey: groupKeyOf(id),
        },
      ],
    });
    return { record: readAnnouncement(context, actor, id), isNew: true };
  });

export const deleteAnnouncement = (context, actor, id) =>
  context.transaction(() => {
    const { db } = context;
    orNotFound(findAnnouncement(db, actor.id, id));
    const viewers = idsOf(readersOf(db, id));
    removeAnnouncement(db, id);
    removeNotificationGroup(db, groupKeyOf(id));
    publish(context, { event: 'announcement.deleted', refId: id, viewers });
  });
