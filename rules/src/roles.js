export const ROLES = ['employee', 'supervisor', 'admin'];
export const ADMINS = ['admin'];
export const MANAGERS = ['admin', 'supervisor'];
