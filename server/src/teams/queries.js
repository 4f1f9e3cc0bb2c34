import { sql } from '../db/sql.js';

// Someone demoted or deactivated reads as no Supervisor, and has the team back if restored.
const TEAMS = `
  SELECT teams.id, teams.orgId, teams.name,
    supervisor.id AS supervisorId, supervisor.name AS supervisorName,
    (SELECT count(*) FROM users WHERE teamId = teams.id AND active) AS memberCount,
    (SELECT scheduleId FROM scheduleAssignments WHERE holderId = teams.id ORDER BY fromDate DESC) AS scheduleId
  FROM teams LEFT JOIN users supervisor
    ON supervisor.id = teams.supervisorId AND supervisor.active AND supervisor.role <> 'employee'
  WHERE teams.orgId = ? AND NOT teams.deleted`;

export const teamsOf = (db, orgId) =>
  sql(db, `${TEAMS} ORDER BY teams.name COLLATE NOCASE`).all(orgId);

export const findTeam = (db, orgId, id) => sql(db, `${TEAMS} AND teams.id = ?`).get(orgId, id);

export const findTeamByClientId = (db, orgId, clientId) =>
  sql(db, `${TEAMS} AND teams.clientId = ?`).get(orgId, clientId);

export const insertTeam = (db, team) =>
  sql(
    db,
    'INSERT INTO teams (id, orgId, name, clientId) VALUES (@id, @orgId, @name, @clientId)',
  ).run(team);

export const saveTeamName = (db, id, name) =>
  sql(db, 'UPDATE teams SET name = ? WHERE id = ?').run(name, id);

export const saveSupervisor = (db, id, supervisorId) =>
  sql(db, 'UPDATE teams SET supervisorId = ? WHERE id = ?').run(supervisorId, id);

export function markTeamDeleted(db, id) {
  sql(db, 'UPDATE teams SET deleted = 1, supervisorId = NULL, clientId = NULL WHERE id = ?').run(
    id,
  );
  sql(db, 'UPDATE invites SET teamId = NULL WHERE teamId = ?').run(id);
}
