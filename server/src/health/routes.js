import { isDiskFull } from '../db/reserve.js';
import { sql } from '../db/sql.js';
import { ApiError } from '../http/errors.js';

// The app knows its server by this, also while that server is in trouble.
const IDENTITY = { service: 'punchline' };

const noStorage = () => new ApiError(503, 'common:errors.no_storage', { details: IDENTITY });

function checkHealth(db) {
  try {
    sql(db, 'SELECT 1 FROM organisations LIMIT 1').get();
  } catch {
    throw noStorage();
  }
  if (isDiskFull(db)) throw noStorage();
  return { ...IDENTITY, status: 'ok' };
}

export const healthRoutes = [
  {
    method: 'GET',
    path: '/health',
    public: true,
    handle: ({ context }) => checkHealth(context.db),
  },
];
