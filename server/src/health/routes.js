import { sql } from '../db/sql.js';
import { ApiError } from '../http/errors.js';

function checkHealth(db) {
  try {
    sql(db, 'SELECT 1 FROM organisations LIMIT 1').get();
  } catch {
    throw new ApiError(503, 'common:errors.no_storage');
  }
  return { service: 'punchline', status: 'ok' };
}

export const healthRoutes = [
  {
    method: 'GET',
    path: '/health',
    public: true,
    handle: ({ context }) => checkHealth(context.db),
  },
];
