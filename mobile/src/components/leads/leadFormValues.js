import { writeMoney } from '@punchline/rules/money';
import { leadCalls } from '../../api/leadWrites.js';

export const toFormValues = (lead, decimalMark) => ({
  name: lead.name ?? '',
  company: lead.company ?? '',
  phone: lead.phone ?? '',
  email: lead.email ?? '',
  source: lead.source ?? 'other',
  value: lead.value == null ? '' : writeMoney(lead.value).replace('.', decimalMark),
  statusId: lead.statusId,
  lostReason: lead.lostReason ?? '',
  ownerId: lead.ownerId,
  teamId: lead.teamId ?? null,
  notes: lead.notes ?? '',
});

/** An offered value that is left empty must not wipe one that a colleague has given meanwhile. */
export const withoutEmptyValue = ({ value, ...change }) =>
  value === null ? change : { ...change, value };

/** The `values` that differ from any of the `earlier` ones. */
export const changedFrom = (earlier, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => earlier.some((one) => one[name] !== value)),
  );

/** Only what was typed is sent, so a colleague's edits to other fields stand. */
export function callsToEdit(lead, { typed, attempts }, values) {
  const touched = Object.keys({ ...typed, ...changedFrom(attempts, values) });
  const edits = touched.map((name) => [name, values[name]]);
  return edits.length > 0 ? [leadCalls.update(lead, Object.fromEntries(edits))] : [];
}

/** An earlier attempt may have arrived unanswered, so what was corrected since follows as an edit. */
export function callsToCreate(lead, { attempts }, values) {
  const corrections = changedFrom(attempts, values);
  return [
    leadCalls.create(lead, { ...values, clientId: lead.id }),
    ...(Object.keys(corrections).length > 0 ? [leadCalls.update(lead, corrections)] : []),
  ];
}
