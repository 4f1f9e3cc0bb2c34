export const TYPE_ICONS = {
  annual: 'sunny-outline',
  sick: 'medkit-outline',
  unpaid: 'wallet-outline',
};

export const STATUS_LOOKS = {
  pending: { tone: 'warning', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'remove-circle' },
  revoked: { tone: 'neutral', icon: 'arrow-undo' },
};

/** On a calendar, approved leave takes the colour that it has in attendance. */
export const OUT_LOOKS = {
  approved: { tone: 'info', icon: 'person' },
  pending: STATUS_LOOKS.pending,
};
