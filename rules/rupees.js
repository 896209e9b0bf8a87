/** Paise with Indian grouping: ₹1,25,000 and ₹452.25. */
export function formatPaise(paise) {
  const whole = String(Math.floor(paise / 100)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  const fraction = paise % 100;
  return `₹${whole}${fraction ? `.${String(fraction).padStart(2, '0')}` : ''}`;
}

export const formatRupees = (rupees) => formatPaise(rupees * 100);
