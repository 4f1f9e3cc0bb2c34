/** How each kind of notification looks, and the screen that shows its record. */
export const NOTIFICATION_KINDS = {
  lead: {
    icon: 'briefcase-outline',
    tone: 'primary',
    destinationOf: ({ refId }) => ({ screen: 'Lead', params: { id: refId } }),
  },
  attendance: {
    icon: 'time-outline',
    tone: 'success',
    destinationOf: ({ refId, params }) => ({
      screen: 'Day',
      params: { userId: refId, date: params.date },
    }),
  },
  leave: {
    icon: 'airplane-outline',
    tone: 'info',
    destinationOf: ({ refId }) => ({ screen: 'LeaveDetail', params: { id: refId } }),
  },
  announcement: {
    icon: 'megaphone-outline',
    tone: 'violet',
    destinationOf: ({ refId }) => ({ screen: 'Announcement', params: { id: refId } }),
  },
  // These always name their own screen.
  system: { icon: 'warning-outline', tone: 'danger' },
};
