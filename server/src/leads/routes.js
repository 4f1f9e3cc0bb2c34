import { pageQuery } from '@punchline/rules/schemas/fields';
import { newLeadSchema } from '@punchline/rules/schemas/leads';
import { createdOnce } from '../http/replies.js';
import { createLead, listLeads } from './service.js';

export const leadRoutes = [
  {
    method: 'GET',
    path: '/leads',
    query: pageQuery,
    handle: ({ context, actor, query }) => listLeads(context, actor, query),
  },
  {
    method: 'POST',
    path: '/leads',
    body: newLeadSchema,
    handle: ({ context, actor, body }) => createdOnce(createLead(context, actor, body)),
  },
];
