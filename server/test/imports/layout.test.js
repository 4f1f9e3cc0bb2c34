import assert from 'node:assert/strict';
import test from 'node:test';
import writeWorkbook from 'write-excel-file/node';
import { read } from './support.js';

const namesIn = async (...how) => (await read(...how)).leads.map((lead) => lead.name);
const refusedAs = (code) => ({ key: `imports:errors.${code}` });

test('a file with no headings keeps its first row and asks for the names', async () => {
  const file = 'Ann Lee,312 555 0140,Phone\nBo Yang,,Email\n';
  const { questions } = await read(file);
  assert.deepEqual([questions[0].kind, questions[0].field], ['column', 'name']);
  assert.deepEqual((await read(file, { columns: { 0: 'name' } })).leads, [
    { name: 'Ann Lee', phone: '312 555 0140', notes: 'Phone' },
    { name: 'Bo Yang', notes: 'Email' },
  ]);
});

test('two equally likely columns for the value are asked about', async () => {
  const file = 'Name,Value,Amount\nAnn,100,250\n';
  assert.deepEqual((await read(file)).questions[0].columns, [1, 2]);
  const { leads, questions } = await read(file, { columns: { 2: 'value' } });
  assert.deepEqual([leads, questions], [[{ name: 'Ann', value: 250, notes: 'Value: 100' }], []]);
});

test('leads that resemble a footer are kept, and repeated headings are not', async () => {
  const file =
    'Name,Phone\nTotal Fitness,\nName,Phone\nPrinted Tees,\nPage 1 of 2,\nPage 3 Media,\n\nAnn Lee\n';
  assert.deepEqual(await namesIn(file), [
    'Total Fitness',
    'Printed Tees',
    'Page 3 Media',
    'Ann Lee',
  ]);
});

test('a total is skipped in any column, and so is a ruled line', async () => {
  assert.deepEqual(await namesIn('Value,Name\n-----,----\n40,Ann\nUSD 40,TOTAL\n'), ['Ann']);
});

test('the unused rows of a numbered list count as empty', async () => {
  const { leads, refused, skipped } = await read('S.No,Party Name\n1,Raj\n2,\n3,\n');
  assert.deepEqual([leads, refused, skipped], [[{ name: 'Raj', notes: 'S.No: 1' }], [], []]);
  assert.deepEqual(await namesIn('Company,Phone\n1664,\n'), ['1664']);
});

test('a single column may hold commas', async () => {
  assert.deepEqual(await namesIn('Name\nLee, Ann\nYang, Bo\n'), ['Lee, Ann', 'Yang, Bo']);
});

test('a row shifted by an unquoted comma is refused', async () => {
  const { refused } = await read('Name,Value\nAnn,1,250\nBo,40\n');
  assert.deepEqual(refused, ['2 imports:causes.extraCells']);
});

test('a quote that would swallow later rows refuses the file and names its row', () =>
  assert.rejects(read('Name,Notes\nAnn,"wide\nBo,narrow\n'), {
    ...refusedAs('stray_quote'),
    params: { line: 2 },
  }));

test("a workbook's lead sheet is found, and its numbers and dates need no question", async () => {
  const day = { value: new Date('2027-01-02'), format: 'dd/mm/yyyy' };
  const workbook = await writeWorkbook([
    { sheet: 'Read me', data: [['Ask Maya before editing']] },
    {
      sheet: 'North',
      data: [
        ['Name', 'Phone', 'Value', 'Created'],
        ['Ann', 3125550140, 1.125, day],
      ],
    },
    { sheet: 'South', data: [['Name'], ['Bo']] },
  ]).toBuffer();
  const { sheet, leads, questions } = await read(workbook);
  assert.deepEqual([sheet, questions], ['North', []]);
  assert.deepEqual(leads, [
    { name: 'Ann', phone: '3125550140', value: 1.125, createdAt: '2027-01-02T06:00:00.000Z' },
  ]);
  assert.deepEqual(await namesIn(workbook, { sheet: 'South' }), ['Bo']);
});

test('a workbook is refused when it unpacks too far, or further than it states', async () => {
  const workbook = await writeWorkbook([['Name'], ['Ann']]).toBuffer();
  const statedSize = workbook.indexOf('PK\x01\x02') + 24;
  workbook.writeUInt32LE(300 * 1024 * 1024, statedSize);
  await assert.rejects(read(workbook), refusedAs('unpacks_too_large'));
  workbook.writeUInt32LE(1, statedSize);
  await assert.rejects(read(workbook), refusedAs('unreadable'));
});

test('a file that holds no table of leads is refused with the cause', async () => {
  await assert.rejects(read(''), refusedAs('empty'));
  await assert.rejects(read('Name,Phone\n,\n'), refusedAs('empty'));
  await assert.rejects(read('%PDF-1.7\n1 0 obj'), refusedAs('unreadable'));
  await assert.rejects(read('PK\x03\x04 cut short'), refusedAs('unreadable'));
  await assert.rejects(read(`Name\n${'A\n'.repeat(100001)}`), refusedAs('too_many_rows'));
  await assert.rejects(read(`Name${',x'.repeat(1000)}\nAnn`), refusedAs('too_many_columns'));
});
