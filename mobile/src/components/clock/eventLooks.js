export const EVENT_LOOKS = {
  in: { icon: 'log-in-outline', tone: 'success' },
  out: { icon: 'log-out-outline', tone: 'danger' },
};
