import { sql } from '../db/sql.js';

const TEAMS = `
  SELECT teams.*, supervisor.name AS supervisorName,
    (SELECT count(*) FROM users WHERE teamId = teams.id AND active) AS memberCount
  FROM teams LEFT JOIN users supervisor ON supervisor.id = teams.supervisorId
  WHERE teams.orgId = ?`;

export const teamsOf = (db, orgId) =>
  sql(db, `${TEAMS} ORDER BY teams.name COLLATE NOCASE`).all(orgId);

export const findTeam = (db, orgId, id) => sql(db, `${TEAMS} AND teams.id = ?`).get(orgId, id);

export const insertTeam = (db, team) =>
  sql(
    db,
    'INSERT INTO teams (id, orgId, name, supervisorId) VALUES (@id, @orgId, @name, @supervisorId)',
  ).run(team);

export const superviseIfVacant = (db, teamId, userId) =>
  sql(db, 'UPDATE teams SET supervisorId = ? WHERE id = ? AND supervisorId IS NULL').run(
    userId,
    teamId,
  );
