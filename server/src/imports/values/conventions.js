import { textOf } from '../file/cells.js';
import { isAmbiguousAmount, provenDecimalMark, readAmount } from './amounts.js';
import { dateOrderOf, isAmbiguousDate, readDate } from './dates.js';

const CONVENTIONS = {
  decimalMark: {
    fields: ['value'],
    answers: ['.', ','],
    provenBy: provenDecimalMark,
    isAmbiguous: isAmbiguousAmount,
    read: (text, answer) => readAmount(text, answer).value,
  },
  dateOrder: {
    fields: ['createdAt', 'closedAt'],
    answers: ['dayFirst', 'monthFirst'],
    provenBy: dateOrderOf,
    isAmbiguous: (text) => isAmbiguousDate(text) && readDate(text, 'dayFirst', 'UTC') !== null,
    read: (text, answer) => new Date(readDate(text, answer, 'UTC')).toJSON().slice(0, 10),
  },
};

function settle(kind, columns, rows, answer = null) {
  const { fields, answers, provenBy, isAmbiguous, read } = CONVENTIONS[kind];
  // A workbook's own numbers and dates are never in doubt.
  const cells = columns
    .filter(({ field }) => fields.includes(field))
    .flatMap(({ index }) => rows.map((row) => row.cells[index]))
    .filter((cell) => typeof cell === 'string');
  const texts = [...new Set(cells)].map(textOf);
  const example = texts.find(isAmbiguous);
  if (!example) return {};
  const proven = [...new Set(texts.map(provenBy))].filter(Boolean);
  if (proven.length === 1 && !answer) return { answer: proven[0] };
  const options = answers.map((option) => ({ answer: option, reading: read(example, option) }));
  return { answer, question: { kind, example, options, answer } };
}

/**
 * Whether "1,250" is a thousand and "01/02/2027" is in January. The file's other cells decide;
 * where they prove neither way, or both, there is a question for the user.
 */
export function settleConventions(columns, rows, mapping) {
  const [amounts, dates] = Object.keys(CONVENTIONS).map((kind) =>
    settle(kind, columns, rows, mapping[kind]),
  );
  return {
    decimalMark: amounts.answer,
    dateOrder: dates.answer,
    questions: [amounts.question, dates.question].filter(Boolean),
  };
}
