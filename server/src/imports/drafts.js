// An import from its upload to its commit.
import { randomUUID } from 'node:crypto';
import { createQueue } from '../db/pacing.js';
import { conflict, notFound, ruleBroken } from '../http/errors.js';
import { requireOwner, requireStatus } from '../leads/access.js';
import { announceImport } from './notices.js';
import { buildPreview } from './preview.js';
import {
  findDraft,
  findImport,
  insertImport,
  insertRefusal,
  saveDraft,
  setState,
} from './queries.js';
import { carryOn, dropAbandonedPreviews } from './resume.js';
import { loadFile, storeFile } from './storedFile.js';

const inTurn = createQueue();

function requireOwnImport(db, actor, id) {
  const record = findImport(db, id);
  if (record?.userId !== actor.id) throw notFound();
  return record;
}

function withChanges(mapping, changes) {
  // What was chosen for one sheet's columns says nothing about another's.
  const kept = 'sheet' in changes && changes.sheet !== mapping.sheet ? {} : mapping;
  const merged = (name) => ({ [name]: { ...kept[name], ...changes[name] } });
  return { ...kept, ...changes, ...merged('columns'), ...merged('statuses'), ...merged('owners') };
}

async function applyChanges(context, actor, id, changes) {
  const { db } = context;
  const { statuses = {}, owners = {}, ownerId = actor.id } = changes;
  for (const statusId of new Set(Object.values(statuses))) requireStatus(db, actor, statusId);
  for (const userId of new Set([ownerId, ...Object.values(owners)]))
    requireOwner(db, actor, userId);

  const draft = findDraft(db, id);
  const mapping = withChanges({ ...draft.mapping, sheet: draft.preview.sheet }, changes);
  const preview = await buildPreview(context, actor, await loadFile(context, id), mapping);
  context.transaction(() => saveDraft(db, id, { mapping, preview }));
}

function requireAnswers({ questions }) {
  const open = questions.find((question) => question.answer === null);
  if (!open) return;
  throw ruleBroken(`imports:errors.unclear_${open.kind}`, {
    params: { example: open.example, field: `imports:fields.${open.field}` },
    details: { questions },
  });
}

export const startImport = (context, actor, filename, bytes) =>
  inTurn(context, async () => {
    const { db, clock } = context;
    const preview = await buildPreview(context, actor, bytes, {});
    const id = randomUUID();
    context.transaction(() => {
      insertImport(db, { id, orgId: actor.orgId, userId: actor.id, filename, createdAt: clock() });
      saveDraft(db, id, { mapping: {}, preview });
    });
    await storeFile(context, id, bytes);
    await dropAbandonedPreviews(context);
    return findImport(db, id);
  });

export const changeMapping = (context, actor, id, changes) =>
  inTurn(context, async () => {
    if (requireOwnImport(context.db, actor, id).state !== 'preview')
      throw conflict('imports:errors.already_started');
    await applyChanges(context, actor, id, changes);
    return findImport(context.db, id);
  });

/** A repeat changes nothing, and answers with the import as it stands. */
export const commitImport = (context, actor, id, changes) =>
  inTurn(context, async () => {
    const { db } = context;
    const record = requireOwnImport(db, actor, id);
    if (record.state !== 'preview') return record;
    if (Object.keys(changes).length > 0) await applyChanges(context, actor, id, changes);

    const { preview } = findDraft(db, id);
    requireAnswers(preview);
    context.transaction(() => {
      setState(db, id, 'running');
      insertRefusal(db, id, { line: 0, cells: preview.headings });
      announceImport(context, record);
    });
    carryOn(context, { id, state: 'running' });
    return findImport(db, id);
  });
