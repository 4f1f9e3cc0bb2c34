import { usePagedList, useResource } from './reads.js';
import { useWrite } from './useWrite.js';

const ANNOUNCEMENTS = ['announcement.created', 'announcement.deleted'];
// A move to another team changes which ones a person may read.
const live = [...ANNOUNCEMENTS, 'people.changed'];

export const useAnnouncements = () => usePagedList('/announcements', { live });

export const useLatestAnnouncements = () =>
  useResource('/announcements', { params: { limit: 3 }, live, keep: true });

/** One that Home shows opens at once, and with no signal. */
export function useAnnouncement(id) {
  const initialData = useLatestAnnouncements().data?.items.find((item) => item.id === id);
  return useResource(`/announcements/${id}`, { live, initialData, initialDataUpdatedAt: 0 });
}

export const usePostAnnouncement = (options) =>
  useWrite({
    request: (api, announcement) => api.post('/announcements', announcement),
    changes: ANNOUNCEMENTS,
    ...options,
  });

export const useDeleteAnnouncement = (options) =>
  useWrite({
    request: (api, id) => api.delete(`/announcements/${id}`),
    changes: ANNOUNCEMENTS,
    ...options,
  });
