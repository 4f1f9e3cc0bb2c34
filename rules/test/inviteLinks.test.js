import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { inviteLink, readInviteLink, readServerUrl } from '../src/inviteLinks.js';
import { joinSchema } from '../src/schemas/accounts.js';

test('A2: a link inside a message gives back its server and its code', () => {
  const codes = fc.stringMatching(/^[A-Z3-9]{8}$/);
  const tails = fc.constantFrom('', ':8443', '/Punchline');
  fc.assert(
    fc.property(fc.domain(), tails, codes, (domain, tail, code) => {
      const serverUrl = `https://${domain}${tail}`;
      const read = readInviteLink(`Join us: ${inviteLink(serverUrl, code)}. See you!`);
      assert.equal(readServerUrl(read.server), serverUrl);
      assert.equal(joinSchema.shape.code.parse(read.code), code);
    }),
    { seed: 5 },
  );
});

test('a typed address is made whole, and a misleading one is refused', () => {
  assert.equal(readServerUrl(' Work.Example.com/ '), 'https://work.example.com');
  assert.equal(readServerUrl('HTTP://192.0.2.7:4000'), 'http://192.0.2.7:4000');
  const refused = [
    '',
    'two words',
    'https://work.example@other.example',
    'https://wоrk.example',
    'ftp://work.example',
  ];
  for (const address of refused) assert.equal(readServerUrl(address), null, address);
});

test('A2: a whole message pasted as the code is read, even with its line breaks dropped', () => {
  const pasted =
    'Open this on your phone:https://hr.example.com/join#RK3T-CTGAInvite code: RK3T-CTGA';
  assert.equal(readInviteLink(pasted).server, 'https://hr.example.com');
  assert.equal(joinSchema.shape.code.parse(pasted), 'RK3TCTGA');
});
