import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import test from 'node:test';
import { LANGUAGES } from '@punchline/rules/languages';
import { projectPath } from '../expo.js';

const PARTS = {
  app: { locales: 'mobile/src/locales', code: ['mobile/src'] },
  server: { locales: 'server/locales', code: ['server/src', 'rules/src'] },
};

const read = (file) => readFileSync(projectPath(file), 'utf8');

const flatten = (messages, prefix) =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

function messagesOf({ locales }, language) {
  const namespaces = readdirSync(projectPath(locales)).filter((name) => !name.includes('.'));
  const folders = [
    ['validation', 'rules/locales'],
    ...namespaces.map((name) => [name, `${locales}/${name}`]),
  ];
  return new Map(
    folders.flatMap(([name, folder]) =>
      flatten(JSON.parse(read(`${folder}/${language}.json`)), `${name}:`),
    ),
  );
}

/** The keys that the code spells out, as 'namespace:key' or as t('key') in the file's namespace. */
function keysUsedBy({ code }) {
  const files = code.flatMap((folder) =>
    readdirSync(projectPath(folder), { recursive: true }).map((file) => `${folder}/${file}`),
  );
  return files
    .filter((file) => file.endsWith('.js'))
    .map(read)
    .flatMap((source) => {
      const namespace = source.match(/useTranslation\('(\w+)'\)/)?.[1] ?? 'common';
      const whole = [...source.matchAll(/'((?!node:)[a-z]\w+:[a-z][\w.]*)'/g)].map(
        ([, key]) => key,
      );
      const short = [...source.matchAll(/\bt\('([\w.]+)'/g)].map(
        ([, key]) => `${namespace}:${key}`,
      );
      return [...whole, ...short];
    });
}

// A language may spell out "one" in place of the count.
const placeholdersOf = (message) => new Set(message.match(/(?<=\{\{)(?!count\b)\w+/g));

for (const [name, part] of Object.entries(PARTS)) {
  const english = messagesOf(part, 'en');

  test(`every key that the ${name} uses has a message`, () => {
    const known = [...english.keys()];
    // A key may also name a message's plural forms, or a group of messages.
    const isKnown = (key) =>
      english.has(key) ||
      english.has(`${key}_other`) ||
      known.some((other) => other.startsWith(`${key}.`));
    const missing = keysUsedBy(part).filter((key) => !isKnown(key));
    assert.deepEqual(missing, []);
  });

  for (const language of LANGUAGES.filter((other) => other !== 'en')) {
    test(`the ${name} has every message in ${language}, with the same placeholders`, () => {
      const translated = messagesOf(part, language);
      assert.deepEqual([...translated.keys()].sort(), [...english.keys()].sort());
      for (const [key, message] of english)
        assert.deepEqual(placeholdersOf(translated.get(key)), placeholdersOf(message), key);
    });
  }
}
