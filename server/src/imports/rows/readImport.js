import { searchTextOf } from '@punchline/rules/leadSearch';
import { columnQuestions, mapColumns } from '../columns/mapColumns.js';
import { filledTexts, textOf } from '../file/cells.js';
import { signsOf } from '../values/amounts.js';
import { settleConventions } from '../values/conventions.js';
import { createMatcher } from '../values/words.js';
import { createRowReader } from './readRow.js';
import { createRepeatFinder } from './repeats.js';

const MOST_SKIPPED_SHOWN = 20;
const excerpt = (text = '') => text.slice(0, 120);

function describeLayout({ rows, skipped, ...table }, columns, questions) {
  return {
    ...table,
    questions,
    columns: columns.map(({ index, heading, field, samples }) => ({
      index,
      heading: excerpt(heading),
      field,
      examples: [...new Set(samples)].slice(0, 2).map(excerpt),
    })),
    skipped: skipped
      .slice(0, MOST_SKIPPED_SHOWN)
      .map((row) => ({ line: row.line, text: excerpt(filledTexts(row).join(', ')) })),
  };
}

function* judgeRows(rows, readRow, country) {
  const earlierLineOf = createRepeatFinder(country);
  for (const { line, cells } of rows) {
    const { lead, name = lead?.name, causes } = readRow(cells);
    const row = { line, name: excerpt(name), cells: cells.map(textOf) };
    const earlier = lead && earlierLineOf(lead, line);
    if (causes) yield { ...row, verdict: 'invalid', causes };
    else if (earlier) {
      const repeat = { key: 'imports:causes.repeat', params: { line: earlier } };
      yield { ...row, verdict: 'duplicate', causes: [repeat] };
    } else yield { ...row, verdict: 'new', lead, searchText: searchTextOf(lead) };
  }
}

/**
 * Reads a table with the user's `mapping` over the guessed one. `rows` yields each row with its
 * `verdict`, as far as the file alone can tell. `layout()` is complete once they are all read.
 */
export function readImport(table, { mapping, organisation, statuses, people, userId, now }) {
  const columns = mapColumns(table, mapping.columns);
  const { questions, ...conventions } = settleConventions(columns, table.rows, mapping);
  const ownerId = mapping.ownerId ?? userId;
  const statusNames = createMatcher(
    statuses.map(({ id, name }) => ({ id, names: [name] })),
    mapping.statuses,
  );
  const owners = createMatcher(
    people.map(({ id, name, email }) => ({ id, names: [name, name.split(' ')[0], email ?? name] })),
    mapping.owners,
  );
  const readRow = createRowReader({
    ...conventions,
    columns,
    width: table.headings.length,
    statuses,
    statusNames,
    owners,
    ownerId,
    now,
    timeZone: organisation.timeZone,
    currencySigns: signsOf(organisation.currency),
    // Only our own export has this column, and its text must come back unchanged.
    isOwnExport: columns.some(({ field }) => field === 'outcome'),
  });
  return {
    rows: judgeRows(table.rows, readRow, organisation.country),
    layout: () => ({
      ...describeLayout(table, columns, [...columnQuestions(columns), ...questions]),
      ownerId,
      statuses: statusNames.unknownWords(),
      owners: owners.unknownWords(),
    }),
  };
}
