import { runExpo } from './expo.js';

// With no server built in, each browser test can point the app at its own.
await runExpo('dev', ['export', '--platform', 'web', ...process.argv.slice(2)], {
  EXPO_PUBLIC_SERVER_URL: '',
});
