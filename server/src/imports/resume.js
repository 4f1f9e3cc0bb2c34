import { DAY } from '@punchline/rules/time';
import { createQueue } from '../db/pacing.js';
import { storeRemainingRows } from './commit.js';
import { abandonedPreviews, removeDraft, removeImport, unfinishedImports } from './queries.js';
import { sweepFiles } from './storedFile.js';
import { removeUntouchedLeads } from './undo.js';

const PREVIEWS_PER_PERSON = 10;
const WORK = { running: storeRemainingRows, undoing: removeUntouchedLeads };
const inTurn = createQueue();

function inBackground(context, job) {
  inTurn(context, job).catch((error) => {
    if (!context.stopping.aborted) context.log.error({ stack: error.stack }, 'import failed');
  });
}

/** Does what an import's state calls for, in the background. */
export function carryOn(context, { id, state }) {
  inBackground(context, () => WORK[state](context, id));
  inBackground(context, () => sweepFiles(context));
}

export function dropAbandonedPreviews(context) {
  const { db, clock } = context;
  for (const id of abandonedPreviews(db, clock() - DAY, PREVIEWS_PER_PERSON)) {
    context.transaction(() => {
      removeDraft(db, id);
      removeImport(db, id);
    });
  }
  return sweepFiles(context);
}

export function resumeImports(context) {
  for (const record of unfinishedImports(context.db)) carryOn(context, record);
  inBackground(context, () => dropAbandonedPreviews(context));
}
