import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  decimalMarkOf,
  fitsMilli,
  fromMilli,
  readMoney,
  readTypedMoney,
  toMilli,
  writeMoney,
} from '../src/money.js';

const SEEDED = { seed: 5, numRuns: 300 };

test('L5: amounts are read as people write them', () => {
  const amounts = {
    '1,12': 1.12,
    '1,250.50': 1250.5,
    '1.250,50': 1250.5,
    '1 250,50 €': 1250.5,
    "CHF 1'250.50": 1250.5,
    '$1,250,000': 1250000,
    'Rs. 1,25,000/-': 125000,
    'R$ 99,9': 99.9,
    '0,125': 0.125,
    '1234,567': 1234.567,
    ',5': 0.5,
    '12.': 12,
    ' 0 ': 0,
    '-4': -4,
  };
  for (const [typed, value] of Object.entries(amounts))
    assert.deepEqual(readMoney(typed), { value }, typed);
});

test('L5: an amount with two readings is never guessed', () => {
  for (const typed of ['1,250', '1.250', '$12,000'])
    assert.deepEqual(readMoney(typed), { problem: 'ambiguous' });
  assert.deepEqual(readMoney('1,250', decimalMarkOf('99.95')), { value: 1250 });
  assert.deepEqual(readMoney('1,250', decimalMarkOf('99,95')), { value: 1.25 });
  assert.deepEqual(['1250', '1,250'].map(decimalMarkOf), [null, null]);
});

test('L5: the phone and the currency settle an amount only when they agree', () => {
  for (const [typed, decimalMark, currency, value] of [
    ['1,250', '.', 'USD', 1250],
    ['Rs. 25,000', '.', 'INR', 25000],
    ['1.250', ',', 'EUR', 1250],
    ['1.250', '.', 'KWD', 1.25],
    ['1,125', ',', 'TND', 1.125],
    ['1,12', '.', 'USD', 1.12],
    ['0.125', '.', 'USD', 0.125],
    [writeMoney(1.125), ',', 'EUR', 1.125],
    ['1.250', '.', 'EUR'],
    ['1,250', ',', 'USD'],
    ['1,250', '.', 'KWD'],
  ]) {
    const expected = value ? { value } : { problem: 'ambiguous' };
    assert.deepEqual(readTypedMoney(typed, { decimalMark, currency }), expected, typed + currency);
  }
});

test('what is not an amount is refused whole', () => {
  for (const typed of [
    '',
    '$',
    '.',
    '5k',
    '2 lakh',
    '5 MIL',
    '1e3',
    '1,2,3',
    '12,34.5',
    '10-20',
    '1 2',
  ])
    assert.deepEqual(readMoney(typed), { problem: 'invalid' }, typed);
});

test('any stored amount is written as text that reads back the same', () => {
  const amounts = fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: 1e14 }));
  fc.assert(
    fc.property(amounts, (milli) => {
      const { value } = readMoney(writeMoney(fromMilli(milli)));
      return fitsMilli(value) && toMilli(value) === milli;
    }),
    SEEDED,
  );
});

test("a price in any country's format reads as its amount", () => {
  const locales = fc.constantFrom('en-US', 'en-IN', 'es-ES', 'es-MX', 'fr-FR', 'de-CH', 'pt-BR');
  fc.assert(
    fc.property(
      locales,
      fc.constantFrom('USD', 'EUR', 'INR'),
      fc.nat(),
      (locale, currency, cents) => {
        const typed = (cents / 100).toLocaleString(locale, { style: 'currency', currency });
        assert.deepEqual(readMoney(typed), { value: cents / 100 }, typed);
      },
    ),
    SEEDED,
  );
});
