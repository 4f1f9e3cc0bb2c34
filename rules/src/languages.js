export const LANGUAGES = ['en', 'es', 'hi'];
export const DEFAULT_LANGUAGE = 'en';
