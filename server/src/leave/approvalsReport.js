import { pageOfAll } from '../http/paging.js';
import { presenterFor } from './present.js';
import { findRequest } from './queries.js';
import { awaitingReviewBy } from './reviewers.js';

/** Each request with its balance and who else is off, which means reading everyone's leave. */
function read(db, { viewer, ids }, now) {
  const present = presenterFor({ db, clock: () => now }, viewer);
  return ids.map((id) => present(findRequest(db, id)));
}

const approvalsReport = { url: import.meta.url, read };
export default approvalsReport;

export async function listApprovals(context, actor, query) {
  const waiting = awaitingReviewBy(context.db, actor).map(({ id }) => id);
  const { items: ids, nextCursor } = pageOfAll(waiting, query);
  const items = await context.runReport(approvalsReport, { viewer: actor, ids });
  return { items, nextCursor, total: waiting.length };
}
