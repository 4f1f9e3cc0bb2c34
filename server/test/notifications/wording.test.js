import assert from 'node:assert/strict';
import test from 'node:test';
import { translatorFor, translatorOf } from '../../src/i18n.js';
import { storedText } from '../../src/storedText.js';

const clockOut = (t, name = 'Eve') =>
  storedText(t, 'clock:notices.out.away', {
    name,
    time: '17:05',
    metresAway: 12500,
    workplace: 'Yard',
  }).replace(/\s/g, ' ');

test('N3: a notice takes the region and the clock of the phone that reads it', () => {
  const readWith = (header, language) =>
    clockOut(translatorOf({ headers: { 'accept-language': header } }, language));
  assert.equal(readWith(undefined, 'en'), 'Eve clocked out at 5:05 PM, 12,500 m from Yard.');
  assert.equal(readWith('en-GB', 'en'), 'Eve clocked out at 17:05, 12,500 m from Yard.');
  assert.match(readWith('en-US-u-hc-h23', 'en'), /at 17:05,/);
  assert.match(readWith('de-DE,en;q=0.5', 'en'), /at 5:05 PM, 12,500 m/);
  assert.match(readWith('es-ES', 'es'), /17:05, a 12\.500 m/);
});

test('wording many notices makes no more formatters than wording one', (t) => {
  clockOut(translatorFor('en'));
  const makers = ['DateTimeFormat', 'NumberFormat'].map((name) => t.mock.method(Intl, name));
  for (const name of ['Ada', 'Otto', 'Sam']) clockOut(translatorFor('en'), name);
  assert.deepEqual(
    makers.map(({ mock }) => mock.callCount()),
    [0, 0],
  );
});
