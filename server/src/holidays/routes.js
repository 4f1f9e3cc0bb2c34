import { ADMINS } from '@punchline/rules/roles';
import {
  holidayBatchSchema,
  holidayChangeSchema,
  holidayQuery,
  holidaySchema,
  holidaySuggestionQuery,
} from '@punchline/rules/schemas/holidays';
import { pageOfAll } from '../http/paging.js';
import { createdOnce } from '../http/replies.js';
import {
  createHoliday,
  createHolidays,
  deleteHoliday,
  listHolidays,
  readHoliday,
  updateHoliday,
} from './service.js';
import { suggestHolidays } from './suggestions.js';

export const holidayRoutes = [
  {
    method: 'GET',
    path: '/holidays',
    query: holidayQuery,
    handle: ({ context, actor, query }) =>
      pageOfAll(listHolidays(context.db, actor.orgId, query.year), query),
  },
  {
    method: 'POST',
    path: '/holidays',
    roles: ADMINS,
    body: holidaySchema,
    handle: ({ context, actor, body }) => createdOnce(createHoliday(context, actor, body)),
  },
  {
    method: 'POST',
    path: '/holidays/batch',
    roles: ADMINS,
    body: holidayBatchSchema,
    handle: ({ context, actor, body }) => ({
      items: createHolidays(context, actor, body.holidays),
      nextCursor: null,
    }),
  },
  {
    method: 'GET',
    path: '/holidays/:id',
    handle: ({ context, actor, params }) => readHoliday(context, actor, params.id),
  },
  {
    method: 'PATCH',
    path: '/holidays/:id',
    roles: ADMINS,
    body: holidayChangeSchema,
    handle: ({ context, actor, params, body }) => updateHoliday(context, actor, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/holidays/:id',
    roles: ADMINS,
    handle: ({ context, actor, params }) => deleteHoliday(context, actor, params.id),
  },
  {
    method: 'GET',
    path: '/holiday-suggestions',
    roles: ADMINS,
    query: holidaySuggestionQuery,
    handle: ({ context, actor, query, language }) =>
      suggestHolidays(context, actor.orgId, query, language),
  },
];
