import { recordAudit } from '../audit/record.js';

export const NONE = '—';

const term = (key) => `people:terms.${key}`;

const WORDS_FOR = {
  role: (user) => term(user.role),
  teamId: (user) => user.teamName ?? NONE,
  active: (user) => term(user.active ? 'active' : 'deactivated'),
  expectedToClockIn: (user) => term(user.expectedToClockIn ? 'yes' : 'no'),
  staffNumber: (user) => user.staffNumber ?? NONE,
  name: (user) => user.name,
};

/** One entry for each field that differs. */
export function auditUserChange(context, actor, before, after) {
  for (const [field, wordFor] of Object.entries(WORDS_FOR)) {
    if (before[field] === after[field]) continue;
    recordAudit(context, actor, {
      area: 'role',
      userId: after.id,
      key: `people:audit.${field}`,
      params: { name: after.name, from: wordFor(before), to: wordFor(after) },
    });
  }
}
