import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '@punchline/dev/testing/client.js';
import { sendAs } from '@punchline/dev/testing/routes/example.js';
import { examples } from '@punchline/dev/testing/routes/index.js';
import { castCompany, createScene, startPostbox } from '@punchline/dev/testing/routes/scene.js';
import { siteFor } from '../operations/support.js';
import { sentFields } from '@punchline/dev/testing/routes/fields.js';

const SECRET_FIELDS = [
  'token',
  'password',
  'newPassword',
  'code',
  'key',
  'lat',
  'lng',
  'email',
  'phone',
  'q',
];

test('no token, password, code or coordinate reaches the log of the production server', async (t) => {
  const postbox = await startPostbox();
  t.after(postbox.stop);
  const server = await siteFor(t, postbox.environment).start();
  const [cast] = await castCompany(server, 'Harbour');
  const scene = createScene({ url: server.url, clock: Date.now, postbox }, cast);
  const impostor = { token: 'a-token-that-has-lapsed' };
  const stranger = createApiClient(server.url, impostor.token);
  const exchanged = [cast, impostor];

  await scene.admin.listen();
  await assert.rejects(stranger.listen(), /401/);
  for (const example of examples) {
    const call = await example.prepare(scene);
    const caller = call.as ?? scene[example.who[0]];
    await sendAs(stranger, example, { ...call, body: undefined });
    // A parser's own error quotes the text that it could not read.
    if (call.body && !Buffer.isBuffer(call.body))
      await sendAs(caller, example, {
        ...call,
        body: Buffer.from(`${JSON.stringify(call.body)},`),
      });
    const { status, body } = await sendAs(caller, example, call);
    assert.ok(status < 300, `${example.name} gave ${status} ${body.error?.code}`);
    exchanged.push(call, body);
  }
  await server.stop();

  const log = server.output();
  const secrets = sentFields({ body: exchanged }).filter(
    ({ path, value }) => SECRET_FIELDS.includes(path.at(-1)) && String(value).length >= 6,
  );
  assert.deepEqual(new Set(secrets.map(({ path }) => path.at(-1))), new Set(SECRET_FIELDS));
  for (const { path } of examples)
    assert.ok(log.includes(`"route":"${path}"`), `${path} is logged`);
  // Six digits turn up by chance inside a time or an id.
  const words = log.replace(/"time":\d+|"userId":"[\da-f-]{36}"/g, '');
  assert.deepEqual(
    secrets.filter(({ value }) => words.includes(value)),
    [],
  );
});
