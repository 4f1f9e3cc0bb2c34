export const STATE_LOOKS = {
  preview: { icon: 'document-text-outline', tone: 'primary' },
  running: { icon: 'sync-outline', tone: 'info' },
  done: { icon: 'checkmark-circle-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  undoing: { icon: 'sync-outline', tone: 'info' },
  undone: { icon: 'arrow-undo-outline', tone: 'neutral' },
};
