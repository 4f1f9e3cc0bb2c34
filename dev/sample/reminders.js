export function planReminders() {}
