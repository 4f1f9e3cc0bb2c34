// Exports the Android and iOS bundles, and fails if one is too large or holds code from this folder.
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { projectPath, runExpo } from './expo.js';

const MAX_MEGABYTES = 6;

const isFromDev = (source) => /^(\/|(\.\.\/)+)?dev\/|@punchline\/dev\//.test(source);

for (const platform of ['android', 'ios']) {
  const folder = projectPath(`mobile/dist/${platform}`);
  await runExpo('mobile', [
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    folder,
  ]);

  const files = readdirSync(folder, { recursive: true })
    .map((file) => path.join(folder, file))
    .filter((file) => statSync(file).isFile());
  const maps = files.filter((file) => file.endsWith('.map'));
  const sources = maps.flatMap((file) => JSON.parse(readFileSync(file, 'utf8')).sources);
  const bytes = files
    .filter((file) => !maps.includes(file))
    .reduce((sum, file) => sum + statSync(file).size, 0);

  if (!sources.includes('/mobile/App.js'))
    throw new Error(`The ${platform} source map does not list the app`);
  const leaked = sources.filter(isFromDev);
  if (leaked.length > 0)
    throw new Error(`The ${platform} bundle holds dev code: ${leaked.join(', ')}`);
  console.log(
    `${platform}: ${(bytes / 1e6).toFixed(2)} MB from ${sources.length} modules, none from dev/`,
  );
  if (bytes > MAX_MEGABYTES * 1e6)
    throw new Error(`The ${platform} export is larger than ${MAX_MEGABYTES} MB`);
}
