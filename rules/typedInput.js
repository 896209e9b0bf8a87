// Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and Malayalam.
const INDIAN_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
// In each of these scripts, zero's code point ends in hexadecimal 6.
const westernDigit = (digit) => (digit.charCodeAt(0) % 16) - 6;

const CURRENCY = '(?:₹|rs\\.?|inr|rupees?|र[ुू](?:प(?:ये|ए|या)|[.॰])?)?';
const FIGURE = '(\\d{1,9}|\\d{1,2}(?:,\\d\\d)*,\\d{3})(?:\\.0{0,2})?';
const RUPEES = new RegExp(`^${CURRENCY}${FIGURE}${CURRENCY}(?:/(?:-|hr|hour|घंटा))?$`, 'i');

/** What was typed or pasted, with Western digits and without spaces or invisible marks. */
export const compactText = (text) =>
  text
    .normalize('NFKC')
    .replace(INDIAN_DIGITS, westernDigit)
    .replace(/[\s\p{Cf}]/gu, '');

/** A number such as a code or an account number, without its separators. Anything else stays. */
export const compactDigits = (text) => compactText(text).replace(/[\p{Pd}−().]/gu, '');

/** An Indian mobile number as `{ phone: '+91…' }`, or `{ problem }` with the refusal code. */
export function readPhone(text) {
  const digits = compactDigits(text);
  if (/[^\d]/.test(digits.replace(/^\+/, ''))) return { problem: 'phone_not_digits' };
  const national = /^(?:\+910?|0091|091|91|0)?(\d{10})$/.exec(digits)?.[1];
  if (!national) return { problem: /^\+(?!91)/.test(digits) ? 'phone_not_indian' : 'phone_wrong_length' };
  return /^[6-9]/.test(national) ? { phone: `+91${national}` } : { problem: 'phone_not_mobile' };
}

/** Whole rupees from "₹1,200", "Rs. 250/-" or "२००". Null if it is anything else. */
export function readRupees(text) {
  const amount = RUPEES.exec(compactText(text));
  return amount ? Number(amount[1].replace(/,/g, '')) : null;
}

/** Text limits count code points, so an emoji or a Devanagari sign costs one. */
export const textLength = (text) => [...text].length;

/** A code as typed so far, or picked out of a pasted SMS. Null if there are more digits than a code has. */
export function readCode(text, length) {
  const numbers = compactDigits(text).match(/\d+/g) ?? [];
  const whole = numbers.filter((number) => number.length === length);
  if (whole.length === 1) return whole[0];
  return numbers.join('').length <= length ? numbers.join('') : null;
}
