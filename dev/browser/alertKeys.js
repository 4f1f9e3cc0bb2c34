/** Where the browser's stand-in keeps its alerts in localStorage, by id. */
export const SCHEDULED_KEY = 'standIn.alerts';

/** Set this localStorage key to see the app with alerts refused. */
export const DENIED_KEY = 'standIn.alertsDenied';
