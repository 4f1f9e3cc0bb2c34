import { usePagedList, useResource } from './reads.js';
import { useWrite } from './useWrite.js';

const NOTIFICATIONS = ['notification.changed'];
// A deleted announcement takes its notifications with it, and a decided request's are read.
const live = [...NOTIFICATIONS, 'announcement.deleted', 'leave.reviewed'];

export const useNotifications = (params) => usePagedList('/notifications', { params, live });

export const useUnreadCount = () =>
  useResource('/notifications', { params: { limit: 1 }, live, keep: true }).data?.unreadCount ?? 0;

export const useMarkNotification = () =>
  useWrite({
    request: (api, { id, read }) => api.patch(`/notifications/${id}`, { read }),
    changes: NOTIFICATIONS,
  });

export const useMarkAllRead = () =>
  useWrite({ request: (api) => api.post('/notifications/read-all'), changes: NOTIFICATIONS });
