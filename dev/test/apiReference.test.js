import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { projectPath } from '../expo.js';
import { declaredFields, routesByName } from '../testing/routes/fields.js';

const read = (file) => readFileSync(projectPath(file), 'utf8');
const reference = read('docs/api.md');

const rows = reference.split(/^## /m).flatMap((section) =>
  [...section.matchAll(/^\| `([A-Z]+ \S+)` +\| (.+?) +\|/gm)].map(([, name, who]) => ({
    name,
    who,
    section,
  })),
);

test('the reference has one row for each route, and no other', () => {
  assert.deepEqual(rows.map(({ name }) => name).sort(), [...routesByName.keys()].sort());
});

test('it says which routes are public and which are for Admins', () => {
  const wrong = rows.filter(({ name, who }) => {
    const route = routesByName.get(name);
    return (
      Boolean(route.public) !== (who === 'Anyone') ||
      (String(route.roles) === 'admin') !== /^Admin( with|$)/.test(who)
    );
  });
  assert.deepEqual(
    wrong.map(({ name }) => name),
    [],
  );
});

test('each route’s section names every field that it takes', () => {
  const COMMON = ['limit', 'cursor'];
  const leadFilters = declaredFields('GET /leads').map(({ path }) => path.at(-1));
  const missing = rows.flatMap(({ name, section }) =>
    declaredFields(name)
      .map(({ path }) => path.at(-1))
      .filter((field) => !COMMON.includes(field) && !new RegExp(`\\b${field}\\b`).test(section))
      .filter(
        (field) => !(section.includes('filters of `GET /leads`') && leadFilters.includes(field)),
      )
      .map((field) => `${name}: ${field}`),
  );
  assert.deepEqual(missing, []);
});

test('it lists every live event that the server sends', () => {
  const source = readdirSync(projectPath('server/src'), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => read(`server/src/${file}`))
    .join('\n');
  const firstCells = reference
    .split('## Live events')[1]
    .match(/^\|[^|]+/gm)
    .join();
  assert.deepEqual(
    new Set(firstCells.match(/(?<=`)[\w.]+(?=`)/g)),
    new Set(source.match(/(?<=\bevent: ')[\w.]+/g)),
  );
});
