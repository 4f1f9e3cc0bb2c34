import assert from 'node:assert/strict';
import test from 'node:test';
import { serverFor } from '@punchline/dev/testing/serverTest.js';

async function writeTogether(t, statements) {
  const { db, context } = await serverFor(t);
  db.exec(
    'CREATE TABLE words (word TEXT UNIQUE, userId REFERENCES users DEFERRABLE INITIALLY DEFERRED)',
  );
  const announced = [];
  const outcomes = await Promise.allSettled(
    statements.map((statement, index) =>
      context.sharedTransaction(() => {
        context.afterCommit(() => announced.push(index));
        db.exec(statement);
      }),
    ),
  );
  return {
    succeeded: outcomes.map(({ status }) => status === 'fulfilled'),
    stored: db.prepare('SELECT word FROM words').pluck().all(),
    announced,
  };
}

const insert = (word) => `INSERT INTO words (word) VALUES ('${word}');`;

test('a write that fails leaves nothing behind, and spares those that share its commit', async (t) => {
  assert.deepEqual(await writeTogether(t, [insert('a'), insert('b') + insert('a'), insert('c')]), {
    succeeded: [true, false, true],
    stored: ['a', 'c'],
    announced: [0, 2],
  });
});

test('no write succeeds when the shared commit fails or is rolled back', async (t) => {
  for (const spoiler of [
    "INSERT INTO words VALUES ('b', 'nobody')",
    "INSERT OR ROLLBACK INTO words (word) VALUES ('a')",
  ]) {
    assert.deepEqual(await writeTogether(t, [insert('a'), spoiler, insert('c')]), {
      succeeded: [false, false, false],
      stored: [],
      announced: [],
    });
  }
});
