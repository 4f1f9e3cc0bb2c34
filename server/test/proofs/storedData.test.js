import assert from 'node:assert/strict';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { brotliDecompressSync } from 'node:zlib';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { KEPT_RELEASES, openPhone } from '@punchline/dev/testing/keptRelease.js';
import { createMemoryStorage } from '@punchline/dev/testing/memoryStorage.js';
import { temporaryFolder } from '@punchline/dev/testing/serverProcess.js';
import { serverFor } from '@punchline/dev/testing/serverTest.js';

/** An answer without the fields that it has gained since `kept`. */
function asKept(answer, kept) {
  if (!(answer instanceof Object && kept instanceof Object)) return answer;
  if (Array.isArray(answer)) return answer.map((item, index) => asKept(item, kept[index]));
  return Object.fromEntries(Object.keys(kept).map((key) => [key, asKept(answer[key], kept[key])]));
}

const schemaOf = (db) =>
  db.prepare('SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name').pluck().all();

for (const version of readdirSync(KEPT_RELEASES)) {
  test(`the database and the phone queue of ${version} give the same figures`, async (t) => {
    const read = (file) => readFileSync(`${KEPT_RELEASES}/${version}/${file}`);
    const { now, admin, phone } = JSON.parse(read('release.json'));
    const figures = String(read('figures.jsonl'))
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    const DATABASE_PATH = `${temporaryFolder()}/punchline.db`;
    writeFileSync(DATABASE_PATH, brotliDecompressSync(read('punchline.db.br')));

    const { url, guest, db } = await serverFor(t, { now, environment: { DATABASE_PATH } });
    const fresh = await serverFor(t);
    assert.deepEqual(
      schemaOf(db),
      schemaOf(fresh.db),
      `A migration of ${version} was edited. Add a new one instead or, before its release, run: node dev/keepRelease.js`,
    );

    const reader = createApiClient(url, (await guest.post('/auth/login', admin)).token);
    async function assertFigures(stage) {
      const kept = figures.filter((figure) => figure.stage === stage);
      for (const { path, answer } of kept)
        assert.deepEqual(asKept(await reader.get(path), answer), answer);
      return kept.map(({ answer }) => answer);
    }

    const opened = await assertFigures('opened');
    const outbox = openPhone(url, phone, createMemoryStorage(phone.storage));
    await outbox.drain();
    assert.deepEqual(outbox.entries(), []);
    assert.notDeepEqual(await assertFigures('synced'), opened);
  });
}
