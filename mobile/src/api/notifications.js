import { usePagedList, useResource } from './reads.js';
import { useWrite } from './useWrite.js';

const NOTIFICATIONS = ['notification.changed'];

export const useNotifications = () => usePagedList('/notifications', { live: NOTIFICATIONS });

export const useUnreadCount = () =>
  useResource('/notifications', { params: { limit: 1 }, live: NOTIFICATIONS, keep: true }).data
    ?.unreadCount ?? 0;

export const useMarkNotification = () =>
  useWrite({
    request: (api, { id, read }) => api.patch(`/notifications/${id}`, { read }),
    changes: NOTIFICATIONS,
  });
