import { useResource, useWholeList } from './reads.js';
import { CALENDAR_CHANGES, usePreviewedPatch } from './usePreviewedPatch.js';
import { useWrite } from './useWrite.js';

const live = [...CALENDAR_CHANGES, 'people.changed'];

export const useSchedules = () => useWholeList('/schedules', { live });

export const useSchedule = (id, options) => useResource(`/schedules/${id}`, { live, ...options });

/** `holder` has a `userId`, a `teamId` or, for the organisation, neither. */
export const useScheduleAssignment = (holder) =>
  useResource('/schedule-assignment', { params: holder, live });

export const useCreateSchedule = (options) =>
  useWrite({
    request: (api, schedule) => api.post('/schedules', schedule),
    changes: CALENDAR_CHANGES,
    ...options,
  });

export const useUpdateSchedule = (id, options) => usePreviewedPatch(`/schedules/${id}`, options);

export const useDeleteSchedule = (options) =>
  useWrite({
    request: (api, id) => api.delete(`/schedules/${id}`),
    changes: CALENDAR_CHANGES,
    ...options,
  });

export const useAssignSchedule = (options) => usePreviewedPatch('/schedule-assignment', options);
