import { useResource, useWholeList } from './reads.js';
import { CALENDAR_CHANGES } from './usePreviewedPatch.js';
import { useWrite } from './useWrite.js';

const useHolidayWrite = (request, options) =>
  useWrite({ request, changes: CALENDAR_CHANGES, ...options });

export const useHolidays = (year) =>
  useWholeList('/holidays', { params: { year }, live: CALENDAR_CHANGES });

export const useHolidaySuggestions = (params) =>
  useResource('/holiday-suggestions', { params, live: CALENDAR_CHANGES });

/** With no `id` it adds one. */
export const useSaveHoliday = (id, options) =>
  useHolidayWrite(
    (api, holiday) => (id ? api.patch(`/holidays/${id}`, holiday) : api.post('/holidays', holiday)),
    options,
  );

export const useAddHolidays = (options) =>
  useHolidayWrite((api, holidays) => api.post('/holidays/batch', { holidays }), options);

export const useDeleteHoliday = (options) =>
  useHolidayWrite((api, id) => api.delete(`/holidays/${id}`), options);
