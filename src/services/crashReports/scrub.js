const HIDDEN = '[hidden]';
const DEEPEST = 6;

const PERSONAL_KEY =
  /token|authorization|cookie|secret|phone|address|lat$|lng$|latitude|longitude|account|upi|ifsc|dob|name$|^(body|note|text|description)$/i;

// An address has no fixed shape, so a whole clause goes if it has a word that addresses use, or any
// Indian script: our own errors are all in English.
const CLAUSE = /[^:;"{}[\]\n]+/g;
const ADDRESS_WORD =
  /\b(flat|house|plot|floor|apartments?|apt|towers?|society|residency|road|rd|street|lane|marg|gali|nagar|colony|sector|chowk|village|opp|\d+(st|nd|rd|th))\b|[\u0900-\u0DFF]/i;

const PERSONAL_TEXT = [
  /\bBearer\s+\S+/gi,
  // Tokens and record ids. A long name from code has no digit or dash.
  /(?=[A-Za-z_]*[\d-])[\w-]{32,}/g,
  // UPI IDs
  /[\w.-]+@[\w.-]+/g,
  // Coordinates
  /\d+\.\d{3,}/g,
  // Phone, account and ID numbers, however they are spaced, then codes
  /\+?\d(?:[ -]?\d){7,}/g,
  /\d{4,}/g,
];

const URL_QUERY = /(\/[^\s?#"]*)[?#][^\s"]+/g;

const scrubText = (text) =>
  PERSONAL_TEXT.reduce(
    (scrubbed, pattern) => scrubbed.replace(pattern, HIDDEN),
    text.replace(URL_QUERY, '$1').replace(CLAUSE, (clause) => (ADDRESS_WORD.test(clause) ? HIDDEN : clause)),
  );

/** A copy of any value with nothing in it that points to a person. */
export function scrub(value, depth = 0) {
  if (typeof value === 'string') return scrubText(value);
  if (typeof value === 'number') return scrubText(String(value)) === String(value) ? value : HIDDEN;
  if (value === null || typeof value !== 'object') return value;
  if (depth === DEEPEST) return HIDDEN;
  if (Array.isArray(value)) return value.map((item) => scrub(item, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      PERSONAL_KEY.test(key) ? HIDDEN : scrub(item, depth + 1),
    ]),
  );
}
