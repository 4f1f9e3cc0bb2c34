import assert from 'node:assert/strict';
import test from 'node:test';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { readText } from '../../src/imports/file/readText.js';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { fixture, read } from './support.js';

const EXPECTED = {
  'hand-typed.csv': [
    {
      name: 'Chloé Baird',
      company: 'Baird & Co',
      phone: '(312) 555-0140',
      email: 'chloe@example.com',
      value: 2480.75,
      notes: 'Room: Kitchen',
    },
    { name: "Seán D'Arcy", phone: '+1 312 555 0141', email: "d'arcy@example.com", value: 0 },
    {
      name: 'Una Pike',
      company: '=2+2',
      phone: '312.555.0143',
      value: 1500,
      notes: 'Tel. No: 312.555.0143 ext. 12',
    },
  ],
  'spanish.csv': [
    {
      name: 'Begoña Ibáñez Gil',
      company: 'Cerámicas León',
      phone: '+34 611 000 201',
      email: 'begona@example.com',
      value: 3400.25,
      statusId: 'won',
      notes: 'Importe: 3.400,25 €',
    },
    { name: 'Raúl Núñez', company: 'Óptica Sáez', phone: '+34 611 000 202', value: 7.5 },
  ],
  'google-contacts.csv': [
    {
      name: 'अनीता वर्मा',
      company: 'वर्मा फ़र्नीचर',
      phone: '+1 312 555 0150',
      email: 'anita@example.com',
      notes:
        'Two bay windows,\nring after five\nE-mail 1 - Value: anita@example.com ::: av@example.org\nPhone 1 - Label: Mobile\nPhone 1 - Value: +1 312 555 0150 ::: +1 312 555 0151',
    },
    { name: 'Quay Dental', company: 'Quay Dental', phone: '312-555-0152' },
  ],
  'lead-ads.tsv': [
    {
      name: 'Inès Roche',
      phone: '+13125550160',
      email: 'ines@example.com',
      createdAt: '2027-02-09T00:40:00.000Z',
      notes: 'id: l:77\ncampaign_name: Shutters\nform_name: Free measure',
    },
  ],
  'salesforce-report.csv': [
    {
      name: 'Ravi Menon',
      company: 'Menon Legal',
      phone: '312 555 0170',
      email: 'ravi@example.com',
      notes: 'Lead Source: Home Show',
    },
    {
      name: 'Ola Berg',
      company: 'Berg Yoga',
      phone: '312 555 0171',
      source: 'web',
      notes: 'Mobile: 312 555 0172',
    },
  ],
  'hubspot.csv': [
    {
      name: 'Nia Cole',
      company: 'Cole Studio',
      phone: '+13125550180',
      email: 'nia@example.com',
      source: 'web',
      ownerId: 'eve',
      createdAt: '2027-01-12T20:05:00.000Z',
      notes: 'Record ID: 90210445511\nEmail Domain: example.com',
    },
    {
      name: 'Abe',
      phone: '(312) 555-0181',
      email: 'abe@example.com',
      createdAt: '2027-02-03T15:30:00.000Z',
      notes: 'Record ID: 90210445512\nContact owner: Gus Gone\nLead Status: In Progress',
    },
  ],
  'pipedrive.csv': [
    {
      name: 'Kai Lund',
      company: 'Lund Media',
      phone: '312-555-0190',
      email: 'kai@example.com',
      value: 5200,
      statusId: 'won',
      ownerId: 'sam',
      createdAt: '2026-11-02T16:00:00.000Z',
      closedAt: '2026-12-15T22:20:00.000Z',
      notes:
        'Deal - Title: Office blinds\nDeal - Currency of Value: USD\nDeal - Stage: Proposal\nPerson - Name: Kai Lund',
    },
    {
      name: 'Awning for the pier',
      value: 900.5,
      statusId: 'lost',
      lostReason: 'Price',
      ownerId: 'sam',
      createdAt: '2026-11-20T14:15:00.000Z',
      notes: 'Deal - Currency of Value: USD\nDeal - Stage: Qualified',
    },
  ],
  'zoho.csv': [
    {
      name: 'Dev Rao',
      company: 'Rao Textiles',
      phone: '98450 00002',
      email: 'dev@example.com',
      source: 'call',
      statusId: 'contacted',
      ownerId: 'eve',
      createdAt: '2027-01-25T21:45:00.000Z',
      notes:
        'Wants samples\nRecord Id: zcrm_41\nTitle: Buyer\nFax: 080 4000 0001\nAnnual Revenue: Rs. 12,00,000\nEmail Opt Out: false',
    },
  ],
  'outlook.csv': [
    {
      name: 'Ida May Quinn',
      company: 'Quinn Clinic',
      phone: '(312) 555-0101',
      email: 'ida@example.com',
      notes:
        "Title: Dr.\nAssistant's Phone: (312) 555-0100\nE-mail Type: SMTP\nE-mail Display Name: Ida Quinn (ida@example.com)",
    },
    {
      name: 'Bo Yang',
      phone: '(312) 555-0104',
      email: 'bo@example.org',
      notes: 'Neighbour\nHome Phone: (312) 555-0103',
    },
  ],
};

const WAYS_TO_SAVE = {
  'semicolons and a mark': (rows) =>
    stringify(rows, { delimiter: ';', bom: true, quoted: true, record_delimiter: 'windows' }),
  'tabs in UTF-16': (rows) => iconv.encode(stringify(rows, { delimiter: '\t' }), 'utf-16'),
  'a title and bars': (rows) => `Sales, 2027\n\n${stringify(rows, { delimiter: '|' })}`,
  'a workbook': (rows) => writeWorkbook(rows).toBuffer(),
};

for (const [name, leads] of Object.entries(EXPECTED)) {
  test(`${name} gives its leads, however it is saved`, async () => {
    const original = await read(fixture(name));
    assert.deepEqual([original.leads, original.questions], [leads, []]);

    const delimiter = { 'spanish.csv': ';', 'lead-ads.tsv': '\t' }[name] ?? ',';
    const rows = Papa.parse(fixture(name), { delimiter }).data;
    for (const [way, save] of Object.entries(WAYS_TO_SAVE))
      assert.deepEqual((await read(await save(rows))).leads, leads, way);
  });
}

test('a file saved by Excel on Windows keeps its accents', async () => {
  const { leads } = await read(iconv.encode(fixture('spanish.csv'), 'windows-1252'));
  assert.deepEqual(leads, EXPECTED['spanish.csv']);
});

test('a file that is not Unicode shows one of its accented words, however far down', async () => {
  const text = `Nombre,Teléfono\n${'Ann Lee,\n'.repeat(50)}Ana Muñoz,\nBo Yang,\n`;
  const wordIn = async (encoding) => (await read(iconv.encode(text, encoding))).wordToCheck;
  assert.equal(await wordIn('windows-1252'), 'Muñoz');
  assert.equal(await wordIn('macintosh'), 'Mu–oz');
  assert.equal(await wordIn('utf-8'), undefined);
  assert.equal(await wordIn('utf-16'), undefined);
  assert.equal((await read('Name\nAnn Lee')).wordToCheck, undefined);
});

test('every row that is not a lead is accounted for', async () => {
  const { refused, skipped } = await read(fixture('hand-typed.csv'));
  assert.deepEqual(refused, ['7 imports:causes.repeat', '8 validation:phone']);
  assert.deepEqual(
    skipped.map((row) => row.line),
    [1, 10],
  );
});

test('a lone accent after pages of English is read as it was saved', async () => {
  const english = 'John Smith,he wants a quote for the kitchen and the hall\n'.repeat(4000);
  for (const name of ['Zoë Hart', 'Tom O’Neil']) {
    for (const encoding of ['utf-8', 'windows-1252']) {
      const { rows } = readText(iconv.encode(`Name,Notes\n${english}${name},\n`, encoding));
      assert.equal(rows.at(-1).cells[0], name, encoding);
    }
  }
});

test('any list of accented names is read as it was saved', () => {
  const words = 'José María Raúl Íñigo Begoña Zoë Núñez Muñoz López O’Neil Müller Ann'.split(' ');
  const word = fc.constantFrom(...words);
  const name = fc.tuple(word, word).map((parts) => parts.join(' '));
  const encodings = fc.constantFrom('windows-1252', 'utf-8', 'utf-16');
  fc.assert(
    fc.property(fc.array(name, { minLength: 1 }), encodings, (names, encoding) => {
      const text = names.map((each) => `${each},312 555 0140`).join('\n');
      const { rows } = readText(iconv.encode(`Name,Phone\n${text}`, encoding));
      assert.deepEqual(
        rows.slice(1).map(({ cells }) => cells[0]),
        names,
      );
    }),
    { seed: 7, numRuns: 200 },
  );
});
