import { conflict, notFound, orNotFound } from '../http/errors.js';
import { NEWEST, positionOf, toPage } from '../http/paging.js';
import { peopleInScope, requireInScope, seesEveryone } from '../scope.js';
import { announceImport } from './notices.js';
import { presentImport } from './present.js';
import { committedImports, findImport, setState } from './queries.js';
import { carryOn } from './resume.js';

// A file may hold anyone's leads, so besides its importer only those who see everyone may see it.
const importersSeenBy = (db, actor) =>
  seesEveryone(actor) ? peopleInScope(db, actor) : [actor.id];

export function requireImport({ db }, actor, id) {
  const record = orNotFound(findImport(db, id));
  requireInScope(db, actor, record.userId);
  const isShared = seesEveryone(actor) && record.state !== 'preview';
  if (record.userId !== actor.id && !isShared) throw notFound();
  return record;
}

export function listImports({ db }, actor, { limit, cursor }, t) {
  const position = positionOf(cursor, [NEWEST]);
  return toPage(committedImports(db, importersSeenBy(db, actor), position, limit + 1), {
    limit,
    keyOf: (row) => [row.seq],
    present: (row) => presentImport(db, row, t),
  });
}

/** A repeat changes nothing, and answers with the import as it stands. */
export const undoImport = (context, actor, id) =>
  context.transaction(() => {
    const record = requireImport(context, actor, id);
    if (['undoing', 'undone'].includes(record.state)) return record;
    if (!['done', 'failed'].includes(record.state)) throw conflict('imports:errors.not_finished');
    const undoing = { ...record, state: 'undoing' };
    setState(context.db, id, undoing.state);
    announceImport(context, record);
    context.afterCommit(() => carryOn(context, undoing));
    return undoing;
  });
