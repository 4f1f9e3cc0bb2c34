export function useShiftEndAlert() {}
