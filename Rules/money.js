const CURRENCY_MARK = /^(?:US ?\$|USD|\$)\s*|\s*(?:US ?\$|USD|\$)$/gi;

// Dots group thousands only before a decimal comma: "1.250" alone could be either.
const AMOUNT_FORMS = [
  /^(\d+|[1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
];

export function formatMoney(cents) {
  const decimals = cents % 100 === 0 ? 0 : 2;
  const dollars = (Math.abs(cents) / 100).toLocaleString('en-US', {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return `${cents < 0 ? '−' : ''}$${dollars}`;
}

/**
 * Cents from dollars as people write them ("$1,250.5", "99,90", "1.250,00"), or null if unclear.
 */
export function parseDollars(text) {
  const amount = text.trim().replace(CURRENCY_MARK, '');
  const match = AMOUNT_FORMS.map((form) => form.exec(amount)).find(Boolean);
  if (!match) return null;
  const [, dollars, fraction = ''] = match;
  return Number(dollars.replace(/\D/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}
