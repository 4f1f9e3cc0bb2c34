import { toIso } from '@punchline/rules/time';
import { storedText } from '../storedText.js';
import { findDraft } from './queries.js';

function describeCause({ field, key, params, quote }, t) {
  const message = storedText(t, key, params);
  if (!field) return message;
  const label = t(`imports:fields.${field}`);
  return quote ? `${label} “${quote}”: ${message}` : `${label}: ${message}`;
}

export const describeCauses = (causes, t) =>
  causes.map((cause) => describeCause(cause, t)).join(' ');

function presentPreview({ headings, rows, ...preview }, t) {
  const explain = ({ causes, ...row }) => ({ ...row, cause: describeCauses(causes, t) });
  return {
    ...preview,
    rows: { ...rows, duplicates: rows.duplicates.map(explain), invalid: rows.invalid.map(explain) },
  };
}

export const presentImport = (db, { seq, ...record }, t) => ({
  ...record,
  createdAt: toIso(record.createdAt),
  preview: record.state === 'preview' ? presentPreview(findDraft(db, record.id).preview, t) : null,
});
