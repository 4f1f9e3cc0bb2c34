import { ADMINS } from '@punchline/rules/roles';
import { pageQuery } from '@punchline/rules/schemas/fields';
import { leadFormChangeSchema, leadFormSchema } from '@punchline/rules/schemas/leadForms';
import { pageOfAll } from '../http/paging.js';
import { createdOnce } from '../http/replies.js';
import { addForm, changeForm, listForms, readForm, removeForm } from './service.js';

export const leadFormRoutes = [
  {
    method: 'GET',
    path: '/lead-forms',
    query: pageQuery,
    handle: ({ context, actor, query }) => pageOfAll(listForms(context, actor), query),
  },
  {
    method: 'POST',
    path: '/lead-forms',
    body: leadFormSchema,
    handle: ({ context, actor, body }) => createdOnce(addForm(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/lead-forms/:id',
    handle: ({ context, actor, params }) => readForm(context, actor, params.id),
  },
  {
    method: 'PATCH',
    path: '/lead-forms/:id',
    body: leadFormChangeSchema,
    handle: ({ context, actor, params, body }) => changeForm(context, actor, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/lead-forms/:id',
    handle: ({ context, actor, params }) => removeForm(context, actor, params.id),
  },
].map((route) => ({ ...route, roles: ADMINS }));
