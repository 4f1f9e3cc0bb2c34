import { pageQuery } from '@punchline/rules/schemas/fields';
import {
  bulkChangeSchema,
  callSchema,
  contactQuery,
  leadChangesSchema,
  leadFiltersSchema,
  leadListQuery,
  mergeSchema,
  newLeadSchema,
  noteSchema,
  ownLeadsQuery,
} from '@punchline/rules/schemas/leads';
import attentionList from '../attention/listReport.js';
import { reported } from '../http/replies.js';
import { requireLead } from './access.js';
import { changeManyLeads } from './bulk.js';
import leadCount from './countReport.js';
import { possibleDuplicates } from './duplicates.js';
import { listLeads } from './list.js';
import { mergeLeads } from './merge.js';
import ownLeads from './ownReport.js';
import { presentLead } from './present.js';
import { repeatable, writeOf } from './repeats.js';
import { createLead, deleteLead, updateLead } from './service.js';
import { addNote, listActivities } from './timeline.js';

const BULK = { method: 'POST', path: '/leads/bulk' };

export const leadRoutes = [
  {
    method: 'GET',
    path: '/leads',
    query: leadListQuery,
    handle: ({ context, actor, query }) =>
      query.attention
        ? reported(context, attentionList, { actor, query })
        : listLeads(context, actor, query),
  },
  {
    method: 'GET',
    path: '/leads/count',
    query: leadFiltersSchema,
    handle: ({ context, actor, query }) => reported(context, leadCount, { actor, filters: query }),
  },
  {
    method: 'GET',
    path: '/leads/own',
    query: ownLeadsQuery,
    handle: ({ context, actor, query }) =>
      reported(context, ownLeads, { actor, knownVersion: query.version }),
  },
  {
    method: 'GET',
    path: '/leads/duplicates',
    query: contactQuery,
    handle: ({ context, actor, query }) => possibleDuplicates(context, actor, query),
  },
  repeatable({
    method: 'POST',
    path: '/leads',
    body: newLeadSchema,
    creates: true,
    handle: ({ context, actor, body }) => createLead(context, actor, body),
  }),
  {
    ...BULK,
    body: bulkChangeSchema,
    handle: (call) => changeManyLeads(call.context, call.actor, call.body, writeOf(BULK, call)),
  },
  {
    method: 'GET',
    path: '/leads/:id',
    handle: ({ context: { db }, actor, params }) =>
      presentLead(db, requireLead(db, actor, params.id)),
  },
  repeatable({
    method: 'PATCH',
    path: '/leads/:id',
    body: leadChangesSchema,
    handle: ({ context, actor, params, body }) => updateLead(context, actor, params.id, body),
  }),
  {
    method: 'DELETE',
    path: '/leads/:id',
    handle: ({ context, actor, params }) => deleteLead(context, actor, params.id),
  },
  repeatable({
    method: 'POST',
    path: '/leads/:id/merge',
    body: mergeSchema,
    handle: ({ context, actor, params, body }) => mergeLeads(context, actor, params.id, body),
  }),
  {
    method: 'GET',
    path: '/leads/:id/activities',
    query: pageQuery,
    handle: ({ context, actor, params, query, t }) =>
      listActivities(context, actor, params.id, query, t),
  },
  repeatable({
    method: 'POST',
    path: '/leads/:id/activities',
    body: noteSchema,
    creates: true,
    handle: ({ context, actor, params, body, t }) => addNote(context, actor, params.id, body, t),
  }),
  repeatable({
    method: 'POST',
    path: '/leads/:id/calls',
    body: callSchema,
    creates: true,
    handle: ({ context, actor, params, body, t }) => addNote(context, actor, params.id, body, t),
  }),
];
