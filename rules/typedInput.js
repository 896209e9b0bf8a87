const DEVANAGARI_ZERO = 0x966;

/** What was typed or pasted, with Western digits and without spaces or invisible marks. */
export const compactText = (text) =>
  text
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => digit.charCodeAt(0) - DEVANAGARI_ZERO)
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
  const amount =
    /^(?:₹|rs\.?|inr|रु\.?)?(\d{1,9}|\d{1,2}(?:,\d\d)*,\d{3})(?:\.00?)?(?:\/-|₹|rs\.?|रुपये|रु\.?)?$/i.exec(
      compactText(text),
    );
  return amount ? Number(amount[1].replace(/,/g, '')) : null;
}

/** Text limits count code points, so an emoji or a Devanagari sign costs one. */
export const textLength = (text) => [...text].length;
