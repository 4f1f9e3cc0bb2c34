import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const RESERVE_BYTES = 2 * 1024 * 1024;
const ROOM_FOR_A_WRITE = 256 * 1024;

const reserveOf = ({ databasePath }) => `${databasePath}.reserve`;

/** Holds some of the disk back, since opening the database and storing a warning both need room. */
export function keepReserve({ settings }) {
  // Zeros would take no room on a disk that compresses.
  return fs.promises.writeFile(reserveOf(settings), randomBytes(RESERVE_BYTES));
}

export const freeReserve = (settings) => fs.rmSync(reserveOf(settings), { force: true });

export function isDiskFull(db) {
  const { bavail, bsize } = fs.statfsSync(path.dirname(db.name));
  return bavail * bsize < ROOM_FOR_A_WRITE;
}
