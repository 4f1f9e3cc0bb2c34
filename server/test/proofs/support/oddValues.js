import fc from 'fast-check';

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'x\udfff',
  '\u202e\u200b\ufeff',
  '😀'.repeat(20),
  'İßǅﬃ',
  'e\u0301\u0301\u0301',
  'राम',
  '%',
  '_',
  '\\',
  '"',
  '""" OR *',
  "'; DROP TABLE users; --",
  'NEAR(a b) AND ^',
  '=1+1',
  'a\r\nBcc: b',
  '<script>',
  '{{name}} $t(common:errors.not_found)',
  '{{a, terms}}',
  '$& $`',
  '../..',
  '__proto__',
  'constructor',
  'null',
  'NaN',
  '1e999',
  '-0',
  '٣',
];
const ODD_DATES = [
  '1969-12-31',
  '1970-01-01',
  '2199-12-31',
  '2200-01-01',
  '0000-00-00',
  '9999-12-31',
  '2027-02-29',
  '2028-02-29',
  '2027-04-31',
  '2027-13-01',
  '2026-03-01',
  '2026-12-31',
  '2027-03-01',
];
const ODD_TIMES = ['00:00', '23:59', '24:00', '12:60', '9:5'];
const ODD_NUMBERS = [0, -1, 0.5, 1e-7, 5e-324, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308];

const text = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...ODD_TEXT) },
  fc.string({ unit: 'binary' }),
);
const number = fc.constantFrom(...ODD_NUMBERS);
const date = fc.constantFrom(...ODD_DATES);
const time = fc.constantFrom(...ODD_TIMES);
const instant = fc
  .tuple(date, time, fc.constantFrom(':00Z', ':59.9999999Z', ':00+23:59', ':00-23:59', ''))
  .map(([day, minute, rest]) => `${day}T${minute}${rest}`);
const cursor = fc
  .array(fc.oneof(number, text), { minLength: 1, maxLength: 3 })
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

const wrongKind = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], 'x'.repeat(12_000), Array(1000).fill(1)),
  // An object with its own toString cannot be put in a query.
  fc
    .json({ maxDepth: 3 })
    .filter((json) => !json.includes('toString'))
    .map((json) => JSON.parse(json)),
  text,
  number,
);

/** Values that may well pass the field's own check, and so reach the rules behind it. */
function rightKind(name, rules) {
  if (name === 'cursor') return cursor;
  if (name === 'month') return date.map((day) => day.slice(0, 7));
  if (rules.enum) return fc.constantFrom(...rules.enum);
  if (rules.format) return rules.format === 'date' ? date : instant;
  if (rules.pattern) return fc.oneof(time, fc.constantFrom('ZZ', 'XXX'));
  if (rules.type === 'boolean') return fc.boolean();
  if (rules.type === 'array') return fc.array(rightKind('', rules.items), { maxLength: 3 });
  if (rules.properties) {
    const fields = Object.entries(rules.properties).map((field) => [field[0], rightKind(...field)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: rules.required ?? [] });
  }
  if (rules.type === 'object') return fc.dictionary(text, text, { maxKeys: 2 });
  if (rules.type === 'string')
    return fc.oneof({ weight: 5, arbitrary: text }, fc.constant('ﷺ'.repeat(rules.maxLength ?? 1)));
  return fc.oneof(number, fc.constantFrom(rules.minimum ?? 0, rules.maximum ?? 1));
}

/** One or two `[path, value]` changes to a call that has these fields. */
export function oddChanges(fields) {
  const changes = fields.map(({ path, rules }) =>
    fc.tuple(
      fc.constant(path),
      fc.oneof({ weight: 2, arbitrary: rightKind(path.at(-1), rules) }, wrongKind),
    ),
  );
  return fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 2 });
}

export const ODD_IDS = ['%E0%A4%A', '%00', '__proto__', '2027-13', '%F0%9F%98%80'.repeat(500)];

export const ODD_QUERIES = ['limit=1&limit=2&month=a&month=b', 'userId[a]=1&__proto__[b]=2'];

export const ODD_BODIES = [
  '{"name":',
  'null',
  '[]',
  '{"__proto__":{"name":"x"},"name":{"toString":1}}',
  `{"name":${'['.repeat(20_000)}${']'.repeat(20_000)}}`,
].map((body) => Buffer.from(body));
