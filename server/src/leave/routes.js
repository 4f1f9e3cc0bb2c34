import { ADMINS, MANAGERS } from '@punchline/rules/roles';
import { pageQuery } from '@punchline/rules/schemas/fields';
import {
  adjustmentSchema,
  allowanceSchema,
  approvalSchema,
  balanceQuery,
  leaveCalendarQuery,
  leaveListQuery,
  leavePolicySchema,
  leavePreviewQuery,
  leaveRequestSchema,
  recordedLeaveSchema,
  rejectionSchema,
  revocationSchema,
} from '@punchline/rules/schemas/leave';
import { createdOnce, reported } from '../http/replies.js';
import { adjustBalance, readBalance, setAllowance } from './allowances.js';
import { listApprovals } from './approvalsReport.js';
import calendarReport from './calendarReport.js';
import { approveRequest, cancelRequest, rejectRequest, revokeLeave } from './decisions.js';
import { listRequests, readRequest } from './lists.js';
import { changePolicy, readPolicy } from './policy.js';
import { previewRequest, recordLeave, requestLeave } from './service.js';

const action = (name, service, route) => ({
  method: 'POST',
  path: `/leave-requests/:id/${name}`,
  handle: ({ context, actor, params, body }) => service(context, actor, params.id, body),
  ...route,
});

export const leaveRoutes = [
  {
    method: 'GET',
    path: '/leave-requests',
    query: leaveListQuery,
    handle: ({ context, actor, query }) => listRequests(context, actor, query),
  },
  {
    method: 'POST',
    path: '/leave-requests',
    body: leaveRequestSchema,
    handle: ({ context, actor, body }) => createdOnce(requestLeave(context, actor, body)),
  },
  {
    method: 'POST',
    path: '/leave-requests/record',
    roles: MANAGERS,
    body: recordedLeaveSchema,
    handle: ({ context, actor, body }) => createdOnce(recordLeave(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/leave-requests/:id',
    handle: ({ context, actor, params }) => readRequest(context, actor, params.id),
  },
  action('approve', approveRequest, { roles: MANAGERS, body: approvalSchema }),
  action('reject', rejectRequest, { roles: MANAGERS, body: rejectionSchema }),
  action('cancel', cancelRequest),
  action('revoke', revokeLeave, { roles: ADMINS, body: revocationSchema }),
  {
    method: 'GET',
    path: '/leave-preview',
    query: leavePreviewQuery,
    handle: ({ context, actor, query, t }) => previewRequest(context, actor, query, t),
  },
  {
    method: 'GET',
    path: '/leave-approvals',
    roles: MANAGERS,
    query: pageQuery,
    handle: ({ context, actor, query }) => listApprovals(context, actor, query),
  },
  {
    method: 'GET',
    path: '/leave-calendar',
    roles: MANAGERS,
    query: leaveCalendarQuery,
    handle: ({ context, actor, query }) =>
      reported(context, calendarReport, { ...query, viewer: actor }),
  },
  {
    method: 'GET',
    path: '/leave-balance',
    query: balanceQuery,
    handle: ({ context, actor, query }) => readBalance(context, actor, query),
  },
  {
    method: 'POST',
    path: '/leave-allowances',
    roles: ADMINS,
    body: allowanceSchema,
    handle: ({ context, actor, body }) => setAllowance(context, actor, body),
  },
  {
    method: 'POST',
    path: '/leave-adjustments',
    roles: ADMINS,
    body: adjustmentSchema,
    handle: ({ context, actor, body }) => createdOnce(adjustBalance(context, actor, body)),
  },
  {
    method: 'GET',
    path: '/leave-policy',
    handle: ({ context, actor }) => readPolicy(context, actor),
  },
  {
    method: 'PATCH',
    path: '/leave-policy',
    roles: ADMINS,
    body: leavePolicySchema,
    handle: ({ context, actor, body }) => changePolicy(context, actor, body),
  },
];
