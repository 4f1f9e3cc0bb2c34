export function resumeImports() {}
