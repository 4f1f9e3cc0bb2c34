import { usePagedList, useResource, useWholeList } from './reads.js';
import { useWrite } from './useWrite.js';

const CHANGES = ['leave.requested', 'leave.reviewed', 'leave.changed'];
// Holidays and schedules recount leave, and roles and teams decide who reviews it.
const live = [...CHANGES, 'organisation.changed', 'people.changed'];
const liveWithFollowUps = [...live, 'reminder.changed'];

const APPROVALS_A_PAGE = 10;

export const useLeaveRequests = (userId) =>
  usePagedList('/leave-requests', { params: { userId }, live, keep: true });

export const useYearOfLeave = (params) => useWholeList('/leave-requests', { params, live });

export const useLeaveRequest = (id) =>
  useResource(`/leave-requests/${encodeURIComponent(id)}`, { live: liveWithFollowUps });

export const useLeavePreview = (params) =>
  useResource('/leave-preview', { params, live: liveWithFollowUps });

export const useLeaveApprovals = () =>
  usePagedList('/leave-approvals', {
    params: { limit: APPROVALS_A_PAGE },
    live: liveWithFollowUps,
  });

/** The `total` of requests that wait for the signed-in person, and the most urgent in `items`. */
export const useFirstLeaveApproval = (enabled) =>
  useResource('/leave-approvals', { params: { limit: 1 }, live, enabled });

export const useLeaveCalendar = (params) => useResource('/leave-calendar', { params, live });

export const useLeaveBalance = (params) =>
  useResource('/leave-balance', { params, live, keep: !params });

/** Never cached, since a form starts from it. */
export const useLeavePolicy = () => useResource('/leave-policy', { gcTime: 0 });

const useLeaveWrite = (method, path, options) =>
  useWrite({ request: (api, body) => api[method](path, body), changes: CHANGES, ...options });

/** With a `userId`, it records that person's leave as approved. */
export const useSendLeave = (userId, options) =>
  useLeaveWrite('post', userId ? '/leave-requests/record' : '/leave-requests', options);

/** `action` is approve, reject, cancel or revoke. */
export const useLeaveAction = (id, action, options) =>
  useLeaveWrite('post', `/leave-requests/${id}/${action}`, options);

export const useSetAllowance = (options) => useLeaveWrite('post', '/leave-allowances', options);

export const useAdjustBalance = (options) => useLeaveWrite('post', '/leave-adjustments', options);

export const useChangeLeavePolicy = (options) => useLeaveWrite('patch', '/leave-policy', options);
