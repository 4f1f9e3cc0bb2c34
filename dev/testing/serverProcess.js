import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { projectPath } from '../expo.js';

const folders = [];
process.once('exit', () => {
  for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});

/** A folder that is removed when this process ends. */
export function temporaryFolder() {
  folders.push(mkdtempSync(path.join(tmpdir(), 'punchline-')));
  return folders.at(-1);
}

// Run from the database's folder, a program finds no .env of the developer's own.
const optionsFor = (environment) => ({
  cwd: path.dirname(environment.DATABASE_PATH),
  env: { PORT: '0', ...environment },
});

/** Runs the production server, or another `script` that prints its address, as a process of its own. */
export async function spawnServer(environment, script = 'server/src/main.js') {
  const child = spawn(process.execPath, [projectPath(script)], optionsFor(environment));
  const exited = once(child, 'close');
  let output = '';
  let url;
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (data) => {
        output += data;
        url ??= output.match(/listening on (\S+)\n/)?.[1];
        if (url) resolve();
      });
    }
    exited.then(() => reject(new Error(output)));
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** Runs one of the server's commands to its end. */
export const runServerCommand = (name, args, environment) =>
  new Promise((resolve) => {
    const script = projectPath(`server/src/commands/${name}.js`);
    execFile(
      process.execPath,
      [script, ...args],
      optionsFor(environment),
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
