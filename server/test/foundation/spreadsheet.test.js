import assert from 'node:assert/strict';
import test from 'node:test';
import { spreadsheetReport } from '../../src/reports/spreadsheet.js';

const numbered = (count) => [['Number'], ...Array.from({ length: count }, (_, index) => [index])];

const report = spreadsheetReport(import.meta.url, (db, { count }) => [{ rows: numbered(count) }]);

test('a CSV of any length has each row once, under one byte order mark', () => {
  for (const count of [0, 1, 498, 499, 500, 999, 1234]) {
    const file = report.render(report.read(null, { count }), {});
    assert.equal(file.toString(), `\uFEFF${numbered(count).join('\r\n')}\r\n`);
  }
});

test('an Excel sheet takes 200,000 rows, and one more is refused before it is built', () => {
  const [sheet] = report.read(null, { count: 200_000, format: 'xlsx' });
  assert.equal(sheet.data.length, 200_001);
  assert.throws(() => report.read(null, { count: 200_001, format: 'xlsx' }), {
    status: 422,
    key: 'common:errors.too_many_rows',
  });
});
