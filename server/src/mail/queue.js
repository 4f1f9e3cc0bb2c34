export function startMailQueue() {}
