// Crossing from SQLite costs far more for each row than for each byte, so a person's events come as
// one JSON list, in which a plain event is its time, less than zero for an "out".
import { sql } from '../db/sql.js';

/** One list for each span, `[userId, from, until]`. */
export const packedEventsIn = (db, spans) =>
  sql(
    db,
    `SELECT (
       SELECT json_group_array(iif(held IS NULL AND NOT confirmed, iif(type = 'in', at, -at),
         json_object('type', type, 'at', at, 'held', held, 'confirmed', confirmed)))
       FROM clockEvents INDEXED BY clockEventsByTime
       WHERE userId = value ->> 0 AND at >= value ->> 1 AND at < value ->> 2 AND voided = 0)
     FROM jsonb_each(?)`,
  )
    .pluck()
    .all(JSON.stringify(spans));

/** The events have only what pairing needs: `type`, `at`, `held` and `confirmed`. */
export const unpackEvents = (packed) =>
  JSON.parse(packed).map((event) =>
    typeof event === 'number'
      ? { type: event < 0 ? 'out' : 'in', at: Math.abs(event), held: null, confirmed: 0 }
      : event,
  );

export const bareEventsBetween = (db, ...span) => unpackEvents(packedEventsIn(db, [span])[0]);
