import { DAY, HOUR, toIso } from '@punchline/rules/time';
import { freeReserve } from '../db/reserve.js';
import { sql } from '../db/sql.js';
import { publish } from '../notifications/publish.js';
import { backUp, lastBackup } from './folder.js';

// The check is hourly, so this keeps the gap between two backups within a day.
const DUE_AFTER = DAY - HOUR;

const lastBackupAt = (settings) => lastBackup(settings)?.at ?? null;

export function readBackupStatus({ settings, clock }) {
  const at = lastBackupAt(settings);
  return { lastBackupAt: toIso(at), overdue: clock() - at > DAY + HOUR };
}

function tellAdmins(context) {
  const to = sql(context.db, "SELECT id FROM users WHERE role = 'admin' AND active").pluck().all();
  const notice = {
    to,
    kind: 'system',
    key: 'backups:notices.failed',
    params: { open: { screen: 'Backups' } },
    groupKey: 'backup',
  };
  context.transaction(() =>
    publish(context, { event: 'backup.failed', refId: 'backup', viewers: to, notices: [notice] }),
  );
}

export async function backUpIfDue(context) {
  const { settings, clock } = context;
  try {
    if (clock() - lastBackupAt(settings) >= DUE_AFTER) await backUp(settings, clock());
  } catch (error) {
    context.log.error(error.message);
    freeReserve(settings);
    tellAdmins(context);
  }
}
