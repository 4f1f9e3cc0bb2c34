import { randomUUID } from 'node:crypto';
import { pageOfAll } from '../http/paging.js';
import { publish } from '../notifications/publish.js';
import { peopleInScope, viewersOf } from '../scope.js';
import { findUsers, insertUser } from './queries.js';

export function addUser(context, person) {
  const id = randomUUID();
  insertUser(context.db, { ...person, id, joinedAt: context.clock() });
  publish(context, { event: 'people.changed', refId: id, viewers: viewersOf(context.db, id) });
  return id;
}

export const listUsers = ({ db }, actor, query) =>
  pageOfAll(findUsers(db, peopleInScope(db, actor)), query);
