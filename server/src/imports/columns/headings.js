import { fold } from '@punchline/rules/text';

const LONGEST_HEADING = 80;

// Each field's headings, surest first, without case, accents, digits or punctuation.
const HEADINGS = {
  name: [
    '(full|contact|person|lead|customer|client|prospect|party) name|contact person|nombre (completo|y apellidos?|del? (contacto|cliente))|persona de contacto|पूरा नाम|ग्राहक का नाम',
    '(your |display )?names?|name of (the )?(customer|client|contact)|nombres?|नाम|nom|nome',
    'contact|person|customer|client|lead|prospect|contacto|cliente|prospecto|ग्राहक|संपर्क',
  ],
  firstName: ['(first|given|fore) name|first|f name|nombre de pila|पहला नाम|prenom|vorname'],
  middleName: ['(middle|additional) name|segundo nombre|मध्य नाम'],
  lastName: [
    '(last|family|sur) name|last|l name|(primer |segundo )?apellidos?( [pm]aterno)?|उपनाम|सरनेम|अंतिम नाम|nachname|sobrenome',
  ],
  company: [
    '(company|organi[sz]ation|business|firm|shop)( name)?|company account|account name|(nombre de la )?(empresa|compania|organizacion)|razon social|(कंपनी|कम्पनी|संस्था)( का नाम)?|societe|entreprise|firma',
    'associated company( primary)?|account|employer|org|negocio',
  ],
  subject: ['(deal|opportunity|potential) (name|title)|lead title|deal|opportunity|topic'],
  phone: [
    '(primary |main |contact )?(phone|telephone|tel|ph)( no| number)?|contact (no|number)|(numero de )?telefonos?|tele?fon|telefone|tlf|tfno|(फ़ोन|फोन|संपर्क)( नंबर)?',
    '(mobile|mob|cell|whatsapp)( phone)?( no| number)?|(telefono )?(movil|celular)|मोबाइल( नंबर)?',
  ],
  countryCode: [
    '((phone|mobile) )?(country( phone)?|(country )?(dial|diall?ing|calling)|isd) code|isd|phone (code|prefix)|(codigo|prefijo|indicativo) (del? )?pais|prefijo (telefonico|internacional)|(देश|कंट्री) कोड',
  ],
  email: [
    '(primary |contact )?(e )?mail( address| id)?|(direccion de )?correo( electronico)?|ई मेल( पता| आईडी)?|courriel',
  ],
  source: [
    '(lead |original (traffic )?)?source|(origen|fuente)( del? .+)?|स्रोत',
    '(source )?channel|canal|heard (from|via|about us)|(how|where) did (you|they) (hear|find)( .+)?|como nos (conocio|conociste|encontro)',
  ],
  value: [
    '((est|estimated|expected|deal|lead|opportunity|potential) )?(value|amount)|deal size|(valor|importe|monto)( estimado)?|(अनुमानित )?(मूल्य|राशि|रकम)',
    'budget|price|quote|presupuesto|precio|बजट',
  ],
  status: [
    '(lead |deal )?status|estado del? (prospecto|lead)|estatus|स्थिति',
    '(deal |lead |pipeline )?stage|estado|etapa|fase|चरण',
  ],
  outcome: ['status kind|tipo de estado|स्थिति का प्रकार'],
  owner: [
    '((lead|contact|deal|opportunity) )?owner( name)?|assigned( to)?|assignee|sales (person|rep)|responsable|propietario|vendedor|asignado a|मालिक|ज़िम्मेदार|प्रभारी',
    'owner e mail|rep|agent',
  ],
  notes: [
    '(note|comment|remark|nota|comentario)s?|description|message|observaciones|descripcion|नोट|नोट्स|टिप्पणी|विवरण',
  ],
  createdAt: [
    '(date |(deal|lead|person) )?(created?|added)( (date|time|at|on))?|(creation|[ei]nquiry) date|fecha de (creacion|alta)|creado( el)?|जोड़ने की तारीख',
  ],
  closedAt: [
    '(date |deal )?clos(ed?|ing)( (date|time|at|on))?|fecha de cierre|cerrado( el)?|बंद होने की तारीख',
    'won (time|date|on)',
  ],
  lostReason: [
    '(closed )?los[ts] reason|reason (lost|for loss)|motivo de (la )?perdida|हारने का कारण',
  ],
  // The two columns that our file of refused rows adds.
  skip: [
    'original row|why it was left out|fila original|motivo de la omision|मूल पंक्ति|छोड़ने का कारण',
  ],
};

// Contact apps have a column for every kind of phone and email, and as many that only describe one.
const KINDS = {
  phone: /\b(?:(?:tele)?phones?|mobile|cell|whatsapp|telefono|movil|celular)\b/,
  email: /\b(?:e ?mails?|correo)\b/,
};
const ONLY_DESCRIBES =
  /\b(?:label|type|tipo|display|name|nombre|assistant|asistente|manager|owner|referr\w+|fax|tty|ext|extension|code|opt\w*|status|domain|date|time|by|consent|verified|valid|count|source|model|app|not)\b/;

// A space is optional, so "FirstName", "first_name" and "First name" are alike.
const PATTERNS = Object.entries(HEADINGS).flatMap(([field, tiers]) =>
  tiers.map((tier, rank) => ({
    field,
    rank,
    pattern: new RegExp(`^(?:${fold(tier).replaceAll(' ', ' ?')})$`),
  })),
);

const wordsOf = (heading) =>
  fold(heading.replace(/(\p{Ll})(\p{Lu}\p{Ll}{3})/gu, '$1 $2'))
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .trim();

/** Drops the record's type from "Deal - Value", and the unit from "Value (USD)". */
const coreOf = (heading) =>
  heading
    .replace(/^(?:deal|lead|person|contact|trato|persona)[ _:-]+/i, '')
    .replace(/[([].*[)\]]|[ _](?:in )?(?:usd|eur|gbp|inr|mxn|cad|aud)$/i, '');

/** `{ field, rank }` for a known heading. One that is `loose` must be borne out by its cells. */
export function meaningOf(heading) {
  if (heading.length > LONGEST_HEADING) return undefined;
  const readings = [wordsOf(heading), wordsOf(coreOf(heading))];
  const [exact] = readings.flatMap((words) =>
    PATTERNS.filter(({ pattern }) => pattern.test(words)),
  );
  if (exact || ONLY_DESCRIBES.test(readings[0])) return exact;
  const field = Object.keys(KINDS).find((kind) => KINDS[kind].test(readings[0]));
  return field && { field, rank: HEADINGS[field].length, loose: true };
}
