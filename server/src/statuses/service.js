import { randomUUID } from 'node:crypto';
import { translatorFor } from '../i18n.js';
import { insertStatus } from './queries.js';

const DEFAULT_STATUSES = [
  { key: 'new', kind: 'open', color: '#2563EB' },
  { key: 'contacted', kind: 'open', color: '#D97706' },
  { key: 'won', kind: 'won', color: '#16A34A' },
  { key: 'lost', kind: 'lost', color: '#DC2626' },
];

export function addDefaultStatuses({ db }, orgId, language) {
  const t = translatorFor(language);
  DEFAULT_STATUSES.forEach(({ key, ...status }, order) => {
    insertStatus(db, {
      ...status,
      id: randomUUID(),
      orgId,
      order,
      name: t(`statuses:defaults.${key}`),
    });
  });
}
