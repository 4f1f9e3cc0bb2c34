import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import https from 'node:https';
import net from 'node:net';
import { json } from 'node:stream/consumers';
import test from 'node:test';
import { staffCompany } from '@punchline/dev/testing/company.js';
import WebSocket from 'ws';
import { siteFor } from './support.js';

const skip = !process.env.CI && spawnSync('nginx', ['-v']).error && 'nginx is not installed';

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs nginx on the shipped configuration, with only its ports and paths changed. */
async function startProxy(t, folder, serverUrl) {
  const port = await freePort();
  const certificate = `req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`;
  execFileSync('openssl', certificate.split(' '), { cwd: folder, stdio: 'ignore' });
  const site = readFileSync(new URL('../../../deploy/nginx.conf', import.meta.url), 'utf8')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('http://127.0.0.1:4000', serverUrl)
    .replaceAll(/\/etc\/letsencrypt\/live\/punchline.example.com|\/var\/log\/nginx/g, folder);
  const buffers = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  writeFileSync(
    `${folder}/nginx.conf`,
    `pid nginx.pid; events {} http { access_log off; ${buffers.join('')} ${site} }`,
  );

  const nginx = (...args) =>
    execFileSync('nginx', ['-p', folder, '-e', 'error.log', '-c', 'nginx.conf', ...args], {
      stdio: 'ignore',
    });
  nginx();
  t.after(() => nginx('-s', 'stop'));
  return { address: `127.0.0.1:${port}`, ca: readFileSync(`${folder}/fullchain.pem`) };
}

test('the shipped proxy configuration carries HTTPS calls and live frames', { skip }, async (t) => {
  const site = siteFor(t, { TRUST_PROXY: 'loopback' });
  const server = await site.start();
  const { supervisor, employee } = await staffCompany(server);
  const { address, ca } = await startProxy(t, site.folder, server.url);

  const socket = new WebSocket(`wss://${address}/live`, ['bearer', supervisor.token], { ca });
  await once(socket, 'open');
  const frame = once(socket, 'message');
  const headers = { Authorization: `Bearer ${employee.token}`, 'Content-Type': 'application/json' };
  const request = https.request(`https://${address}/clock-events`, { method: 'POST', headers, ca });
  const [response] = await once(
    request.end('{"type":"in","clientId":"tap","source":"online"}'),
    'response',
  );

  assert.equal((await json(response)).userId, employee.id);
  assert.equal(JSON.parse((await frame)[0]).event, 'attendance.changed');
  socket.terminate();
});
