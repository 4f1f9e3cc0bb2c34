// Node has these and a phone's engine does not, so a use of one must fail here too.
const MISSING = [
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat']],
  [Intl, ['Segmenter', 'supportedValuesOf']],
];
for (const [owner, names] of MISSING) for (const name of names) delete owner[name];

require('intl-pluralrules');
