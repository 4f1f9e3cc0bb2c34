import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const projectPath = (relative) => fileURLToPath(new URL(`../${relative}`, import.meta.url));

/** Starts Expo's command line in a workspace. It needs no account and calls no outside service. */
export const startExpo = (workspace, args, environment) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: projectPath(workspace),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
  });

export async function runExpo(...command) {
  const [code] = await once(startExpo(...command), 'exit');
  if (code !== 0) process.exit(code ?? 1);
}
