import { ADMINS, MANAGERS } from '@punchline/rules/roles';
import {
  approvalSchema,
  correctionRequestSchema,
  correctionRequestsQuery,
  correctionSchema,
  rejectionSchema,
} from '@punchline/rules/schemas/corrections';
import { pageQuery } from '@punchline/rules/schemas/fields';
import { createdOnce } from '../http/replies.js';
import { countWaiting, listRequests, listUnresolved } from './lists.js';
import { approveRequest, cancelRequest, rejectRequest, requestCorrection } from './requests.js';
import { correctEvent } from './service.js';

export const correctionRoutes = [
  {
    method: 'POST',
    path: '/clock-corrections',
    roles: ADMINS,
    body: correctionSchema,
    handle: ({ context, actor, body }) => createdOnce(correctEvent(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/clock-corrections/unresolved',
    roles: ADMINS,
    query: pageQuery,
    handle: ({ context, actor, query }) => listUnresolved(context, actor, query),
  },
  {
    method: 'GET',
    path: '/clock-corrections/waiting',
    roles: MANAGERS,
    handle: ({ context, actor }) => countWaiting(context, actor),
  },
  {
    method: 'GET',
    path: '/correction-requests',
    query: correctionRequestsQuery,
    handle: ({ context, actor, query }) => listRequests(context, actor, query),
  },
  {
    method: 'POST',
    path: '/correction-requests',
    body: correctionRequestSchema,
    handle: ({ context, actor, body }) => createdOnce(requestCorrection(context, actor, body)),
  },
  {
    method: 'POST',
    path: '/correction-requests/:id/approve',
    roles: MANAGERS,
    body: approvalSchema,
    handle: ({ context, actor, params, body }) => approveRequest(context, actor, params.id, body),
  },
  {
    method: 'POST',
    path: '/correction-requests/:id/reject',
    roles: MANAGERS,
    body: rejectionSchema,
    handle: ({ context, actor, params, body }) => rejectRequest(context, actor, params.id, body),
  },
  {
    method: 'POST',
    path: '/correction-requests/:id/cancel',
    handle: ({ context, actor, params }) => cancelRequest(context, actor, params.id),
  },
];
