import { digitsOf, searchTextOf } from '@punchline/rules/leadSearch';
import { fold } from '@punchline/rules/text';
import parsePhoneNumber from 'libphonenumber-js';

/** Makes a function that gives the line on which the file first had the same lead, if any. */
export function createRepeatFinder(country) {
  const firstOfName = new Map();
  const lines = new Map();

  function compare(name, lead, line) {
    const { phone, email } = lead;
    const phones = phone ? [digitsOf(phone), parsePhoneNumber(phone, country)?.number] : [];
    const marks = phone || email ? [email?.toLowerCase(), ...phones] : [searchTextOf(lead)];
    const keys = marks.filter(Boolean).map((key) => `${name}\n${key}`);
    const earlier = keys.map((key) => lines.get(key)).find(Boolean);
    for (const key of keys) lines.set(key, earlier ?? line);
    return earlier;
  }

  // Reading phone numbers is slow, so a lead is compared only once its name turns up again.
  return function earlierLineOf(lead, line) {
    const name = fold(lead.name);
    const waiting = firstOfName.get(name);
    const isNewName = waiting === undefined;
    firstOfName.set(name, isNewName ? { lead, line } : null);
    if (waiting) compare(name, waiting.lead, waiting.line);
    return isNewName ? undefined : compare(name, lead, line);
  };
}
