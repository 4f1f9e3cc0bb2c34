export function planLeave() {}
