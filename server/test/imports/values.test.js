import assert from 'node:assert/strict';
import test from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { read } from './support.js';

const column = (heading, cells, mapping) =>
  read(
    stringify([['Name', heading], ...cells.map((cell, index) => [`Ann ${index}`, cell])], {
      bom: true,
    }),
    mapping,
  );

async function assertReads(heading, field, cases) {
  for (const [typed, expected] of Object.entries(cases)) {
    const { leads, questions } = await column(heading, [typed]);
    assert.deepEqual([leads.length, leads[0]?.[field], questions], [1, expected, []], typed);
  }
}

test('money is read as people write it', () =>
  assertReads('Value', 'value', {
    'USD 1,250.50': 1250.5,
    '$1,250': 1250,
    '1.250 €': 1250,
    '1 250,50': 1250.5,
    "1'250.50": 1250.5,
    'Rs. 1,25,000/-': 125000,
    '₹2.5 lakh': 250000,
    '१२००': 1200,
    '$1.2M': 1200000,
    '1.25E+03': 1250,
    33.333333: 33.333,
    TBD: undefined,
  }));

test('dates are read as people write them, in the zone of the organisation', () =>
  assertReads('Created', 'createdAt', {
    '2027-01-04': '2027-01-04T06:00:00.000Z',
    '4 Jan 2027': '2027-01-04T06:00:00.000Z',
    '04-Jan-27': '2027-01-04T06:00:00.000Z',
    'Monday, January 4th, 2027 12:30 am': '2027-01-04T06:30:00.000Z',
    '4 de enero de 2027': '2027-01-04T06:00:00.000Z',
    46391: '2027-01-04T06:00:00.000Z',
    '7/13/26 1:05 PM': '2026-07-13T18:05:00.000Z',
    '13.07.2026': '2026-07-13T05:00:00.000Z',
    '2027-01-04T10:15:00.250+05:30': '2027-01-04T04:45:00.250Z',
  }));

test('phones and emails lose only what is around them', async () => {
  await assertReads('Phone', 'phone', {
    "'+1 312 555 0140": '+1 312 555 0140',
    '="03125550140"': '03125550140',
    '3125550140.0': '3125550140',
    '(+34) 611 000 201': '+(34) 611 000 201',
    '030/1234567': '030 1234567',
    '312-555-0140/41': '312-555-0140',
    '3125550140 3125550141': '3125550140',
    'Cell: 312 555 0140': '312 555 0140',
    'N/A': undefined,
    'No phone': undefined,
    0: undefined,
  });
  await assertReads('Email', 'email', {
    'o’neil@example.com': "o'neil@example.com",
    'not given': undefined,
    'Sin correo': undefined,
    'mailto:ann@example.com': 'ann@example.com',
    'Lee, Ann <ann@example.com>': 'ann@example.com',
    'ann@example.com;al@example.org': 'ann@example.com',
  });
});

test('a dash or N/A is no name, but Nan is', async () => {
  const { leads } = await read('Name,Company\nN/A,Acme\nBo,-\nNan,n/a\n');
  assert.deepEqual(leads, [{ name: 'Acme', company: 'Acme' }, { name: 'Bo' }, { name: 'Nan' }]);
});

test('statuses and sources are matched however they are typed', async () => {
  await assertReads('Deal stage', 'statusId', { 'CONTACTED.': 'contacted', closed_won: 'won' });
  await assertReads('lead_source', 'source', { 'Walk-In': 'walk_in', 'Página web': 'web' });
});

test('what cannot be read refuses its row, with the cause', async () => {
  const cases = [
    ['Phone', '1.31256E+10', 'imports:causes.rounded'],
    ['Phone', '1,31256E+10', 'imports:causes.rounded'],
    ['Phone', '312-555-01O1', 'validation:phone'],
    ['Email', 'ann,lee@example.com', 'validation:email'],
    ['Value', '500-800', 'leads:validation.invalid'],
    ['Value', '-5', 'validation:tooSmall'],
    ['Created', '2027-02-30', 'imports:causes.date'],
  ];
  for (const [heading, typed, cause] of cases)
    assert.deepEqual((await column(heading, [typed])).refused, [`2 ${cause}`], typed);
});

test('an ambiguous column is asked about, unless its other cells settle it', async () => {
  const valuesOf = async (...how) =>
    (await column('Value', ...how)).leads.map((lead) => lead.value);
  assert.deepEqual(await valuesOf(['1.250', '7,5']), [1250, 7.5]);
  assert.deepEqual(await valuesOf(['1.250', '7.5']), [1.25, 7.5]);
  assert.deepEqual(await valuesOf(['1.250'], { decimalMark: ',' }), [1250]);
  for (const cells of [
    ['1.250', '300'],
    ['1.250', '7,5', '7.5'],
  ])
    assert.equal((await column('Value', cells)).questions[0].kind, 'decimalMark');

  const { leads } = await column('Created', ['01/02/2027', '25/01/2027']);
  assert.equal(leads[0].createdAt, '2027-02-01T06:00:00.000Z');
  assert.deepEqual((await column('Created', ['01/02/2027'])).questions[0].options, [
    { answer: 'dayFirst', reading: '2027-02-01' },
    { answer: 'monthFirst', reading: '2027-01-02' },
  ]);
});

test('amounts in any local style are read exactly or asked about', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.oneof(
          fc.nat(1e9),
          fc.nat(1e4).map((whole) => whole * 1000),
        ),
        { minLength: 1, maxLength: 4 },
      ),
      fc.constantFrom('en-US', 'en-IN', 'es-ES', 'de-DE', 'fr-FR', 'de-CH'),
      async (thousandths, locale) => {
        const values = thousandths.map((count) => count / 1000);
        const cells = values.map((value) => value.toLocaleString(locale));
        const { leads, questions } = await column('Value', cells);
        if (questions.length === 0)
          assert.deepEqual(
            leads.map((lead) => lead.value),
            values,
          );
      },
    ),
    { seed: 7, numRuns: 200 },
  ));

test('whatever the cells hold, each row becomes a lead or is refused', () => {
  const headings = ['Name', 'Phone', 'Email', 'Value', 'Created', 'Closed', 'Status', 'Owner'];
  const scraps = ['1', '02', '13', '250', '2027', '.', ',', '/', '-', ':', ' ', '@', '$', 'e', 'k'];
  const cell = fc.oneof(
    fc.string({ unit: fc.constantFrom(...scraps), maxLength: 8 }),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('Won', '__proto__', '01/02/2027', '1/2/2027 25:00', '2027-01-04 9:00 +99'),
  );
  const cells = fc.array(cell, { minLength: 7, maxLength: 7 });
  return fc.assert(
    fc.asyncProperty(fc.array(cells, { minLength: 1, maxLength: 3 }), async (rows) => {
      const named = rows.map((row, index) => [`Ann ${index}`, ...row]);
      const { leads, refused } = await read(stringify([headings, ...named], { bom: true }));
      assert.equal(leads.length + refused.length, rows.length);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('a country code in its own column joins the phone that it fits', async () => {
  const cases = {
    '+44,020 7946 0958': { phone: '+44 20 7946 0958' },
    '91,9845000002': { phone: '+91 98450 00002' },
    'India (+91),919845000002': { phone: '+91 98450 00002' },
    '0039,06 6988 4857': { phone: '+39 06 6988 4857' },
    ',312 555 0140': { phone: '312 555 0140' },
    '+44,+1 312 555 0140': { phone: '+1 312 555 0140', notes: 'Country code: +44' },
    '+1,555 0140': { phone: '555 0140', notes: 'Country code: +1' },
    'US,312 555 0140': { phone: '312 555 0140', notes: 'Country code: US' },
    '+34,': { notes: 'Country code: +34' },
  };
  for (const [cells, lead] of Object.entries(cases)) {
    const { leads } = await read(`Name,Country code,Phone\nAnn,${cells}`);
    assert.deepEqual(leads, [{ name: 'Ann', ...lead }], cells);
  }
});

test('each phone column takes its own country code', async () => {
  const { leads } = await read(
    'Name,Phone country code,Phone,Mobile country code,Mobile\nAnn,+1,,+34,611 000 201',
  );
  assert.deepEqual(leads, [
    { name: 'Ann', phone: '+34 611 00 02 01', notes: 'Phone country code: +1' },
  ]);
});

test('an owner is found by a first name alone', () =>
  assertReads('Assigned to', 'ownerId', { eve: 'eve', Sam: 'sam', 'Sam Smith': undefined }));

test('where someone heard of the business is their source', () =>
  assertReads('How did you hear about us?', 'source', { 'Word of mouth': 'referral' }));
