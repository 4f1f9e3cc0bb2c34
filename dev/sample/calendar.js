export function planCalendar() {}
