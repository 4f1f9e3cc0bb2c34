export function planAnnouncements() {}
