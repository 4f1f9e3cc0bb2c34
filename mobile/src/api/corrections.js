import { ATTENDANCE_EVENTS as live } from './clock.js';
import { usePagedList, useResource, useWholeList } from './reads.js';
import { useWrite } from './useWrite.js';

const changes = ['attendance.changed'];

export const useWaitingCorrections = (enabled) =>
  useResource('/clock-corrections/waiting', { live, enabled });

export const useUnresolved = (enabled) =>
  usePagedList('/clock-corrections/unresolved', { live, enabled });

export const usePendingRequests = () => useWholeList('/correction-requests', { live });

/** An Admin's correction takes effect at once, and anyone else's is a request. */
export const useSendCorrection = ({ isAdmin, toBody, ...options }) =>
  useWrite({
    request: (api, values) =>
      api.post(isAdmin ? '/clock-corrections' : '/correction-requests', toBody(values)),
    changes,
    ...options,
  });

/** `decision` is approve, reject or cancel. */
export const useDecideRequest = (id, decision, options) =>
  useWrite({
    request: (api, body) => api.post(`/correction-requests/${id}/${decision}`, body),
    changes: [...changes, 'notification.changed'],
    ...options,
  });
