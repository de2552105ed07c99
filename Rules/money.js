const TYPED_DOLLARS = /^(?:US)?\$?\s*(\d+|\d{1,3}(?:,\d{3})+)(?:[.,](\d{1,2}))?\s*(?:USD|\$)?$/i;

export function formatMoney(cents) {
  const decimals = cents % 100 === 0 ? 0 : 2;
  const dollars = (Math.abs(cents) / 100).toLocaleString('en-US', {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return `${cents < 0 ? '−' : ''}$${dollars}`;
}

/** Cents from dollars as people write them ("$1,250.5", "99,90"), or null if unclear. */
export function parseDollars(text) {
  const match = TYPED_DOLLARS.exec(text.trim());
  if (!match) return null;
  const [, dollars, fraction = ''] = match;
  return Number(dollars.replace(/,/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}
