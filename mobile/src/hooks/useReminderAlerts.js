export function useReminderAlerts() {}
