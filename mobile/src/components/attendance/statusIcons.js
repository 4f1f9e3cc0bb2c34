export const DAY_STATUS_ICONS = {
  present: 'checkmark',
  late: 'time-outline',
  absent: 'close',
  leave: 'airplane',
  holiday: 'star',
};
