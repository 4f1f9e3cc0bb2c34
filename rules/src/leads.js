export const LEAD_SOURCES = ['referral', 'web', 'call', 'walk_in', 'other'];

export const CALL_OUTCOMES = ['answered', 'no_answer', 'left_message'];

/** The `ownerId` that means "Assign automatically", within the lead's `teamId`. */
export const AUTO_OWNER = 'auto';

export const teamsToRouteTo = (user, teams) =>
  teams.filter(({ supervisorId }) => user.role === 'admin' || supervisorId === user.id);

/** Merging deletes a lead too. */
export const mayDeleteLead = (user, lead) => user.role === 'admin' || lead.ownerId === user.id;

/** Most pressing first. `imported` stands apart: it is listed, but not part of the total. */
export const ATTENTION_REASONS = [
  'owner_gone',
  'overdue',
  'never_contacted',
  'owner_away',
  'quiet',
  'no_next_step',
  'imported',
];
