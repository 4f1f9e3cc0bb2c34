import { fold } from '@punchline/rules/text';

const LONGEST_WORD = 200;
const MOST_LISTED = 200;

const SOURCES = {
  referral:
    /^(?:(?:\w+ )?referrals?|referred|reference|word of mouth|recommendation|recomendacion|referido|referencia|रेफ़?रल)$/,
  web: /^(?:web ?(?:site|form|download|research)?|online(?: store)?|internet|(?:organic|paid) search|direct traffic|(?:sitio|pagina) web|वेब|वेबसाइट)$/,
  call: /^(?:(?:phone |cold |inbound )?call|(?:tele)?phone(?: [ei]nquiry)?|llamada|telefono|कॉल|फ़?ोन)$/,
  walk_in: /^(?:walk ?in|in person|visita|en persona|वॉक इन)$/,
  other: /^(?:others?|otros?|अन्य)$/,
};

const KINDS = {
  open: /^(?:open|new|abiert[oa]|nuev[oa]|खुली|नई)$/,
  won: /^(?:(?:closed ?)?won|(?:cerrado )?ganad[oa]|जीती)$/,
  lost: /^(?:(?:closed ?)?lost(?: lead)?|(?:cerrado )?perdid[oa]|हारी)$/,
};

const keyOf = (text) => fold(text.replace(/[_-]|[.!]$/g, ' '));

function meaningIn(patterns, text) {
  const words = keyOf(text);
  return Object.keys(patterns).find((name) => patterns[name].test(words));
}

export const sourceOf = (text) => meaningIn(SOURCES, text);
export const kindOf = (text) => meaningIn(KINDS, text);

/**
 * Turns a file's words into the ids of `records`, `{ id, names }`. `chosen` holds the user's own
 * matches. A name that two records share matches neither.
 */
export function createMatcher(records, chosen = {}) {
  const known = new Map();
  for (const { id, names } of records) {
    for (const key of new Set(names.map(keyOf))) known.set(key, known.has(key) ? null : id);
  }
  const picked = new Map(Object.entries(chosen).map(([word, id]) => [keyOf(word), id]));
  const unknown = new Map();

  return {
    /** Gives `{ id, isFallback }`. */
    match(text, fallbackId) {
      const word = text.slice(0, LONGEST_WORD);
      const key = keyOf(word);
      const id = picked.get(key) ?? known.get(key);
      if (!known.get(key)) {
        if (!unknown.has(key)) unknown.set(key, { word, count: 0, id: id ?? fallbackId });
        unknown.get(key).count += 1;
      }
      return { id: id ?? fallbackId, isFallback: !id };
    },
    /** The commonest words that matched nothing, as `{ word, count, id }`. */
    unknownWords: () =>
      [...unknown.values()].sort((a, b) => b.count - a.count).slice(0, MOST_LISTED),
  };
}
