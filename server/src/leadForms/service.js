import { randomBytes, randomUUID } from 'node:crypto';
import { leadFormLink } from '@punchline/rules/schemas/leadForms';
import { recordAudit } from '../audit/record.js';
import { orNotFound, ruleBroken } from '../http/errors.js';
import { publish } from '../notifications/publish.js';
import { requireOwnTeam } from '../teams/service.js';
import { NONE } from '../users/audit.js';
import { activeAdminIds } from '../users/queries.js';
import { deleteForm, formsOf, storeForm } from './queries.js';

const MOST_FORMS = 200;

export const announceForm = (context, { id, orgId }) =>
  publish(context, {
    event: 'leadForm.changed',
    refId: id,
    viewers: activeAdminIds(context.db, orgId),
  });

const audit = (context, actor, action, params) =>
  recordAudit(context, actor, { area: 'setting', key: `leadForms:audit.${action}`, params });

export const listForms = ({ db, settings: { publicUrl } }, actor) =>
  formsOf(db, actor.orgId).map((form) => ({
    ...form,
    active: Boolean(form.active),
    link: publicUrl ? leadFormLink(publicUrl, form.key) : null,
  }));

export const readForm = (context, actor, id) =>
  orNotFound(listForms(context, actor).find((form) => form.id === id));

export const addForm = (context, actor, { name, teamId, active = true, clientId }) =>
  context.transaction(() => {
    const existing = listForms(context, actor);
    const repeated = existing.find((form) => form.clientId === clientId);
    if (repeated) return { record: repeated, isNew: false };
    if (existing.length >= MOST_FORMS)
      throw ruleBroken('leadForms:errors.too_many', { params: { limit: MOST_FORMS } });
    requireOwnTeam(context.db, actor, teamId);

    const form = { id: randomUUID(), orgId: actor.orgId, key: randomBytes(10).toString('hex') };
    storeForm(context.db, { ...form, name, teamId, active, clientId });
    audit(context, actor, 'added', { name });
    announceForm(context, form);
    return { record: readForm(context, actor, form.id), isNew: true };
  });

export const changeForm = (context, actor, id, changes) =>
  context.transaction(() => {
    const old = readForm(context, actor, id);
    requireOwnTeam(context.db, actor, changes.teamId);
    storeForm(context.db, { ...old, ...changes });

    const form = readForm(context, actor, id);
    const { name } = form;
    if (name !== old.name) audit(context, actor, 'renamed', { from: old.name, to: name });
    if (form.teamId !== old.teamId)
      audit(context, actor, 'team', {
        name,
        from: old.teamName ?? NONE,
        to: form.teamName ?? NONE,
      });
    if (form.active !== old.active) audit(context, actor, form.active ? 'on' : 'off', { name });
    announceForm(context, form);
    return form;
  });

export const removeForm = (context, actor, id) =>
  context.transaction(() => {
    const form = readForm(context, actor, id);
    deleteForm(context.db, id);
    audit(context, actor, 'removed', { name: form.name });
    announceForm(context, form);
  });
