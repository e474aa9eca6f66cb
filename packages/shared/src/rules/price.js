// Constructing an Intl.NumberFormat is slow on Hermes, and every event row formats a price.
const formatters = new Map();

/** Formats `amount` with two decimals, or none if it is an integer: "€95", "95,50 €". */
export function formatPrice(amount, currency, language) {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  const key = `${language}:${currency}:${fractionDigits}`;
  if (!formatters.has(key)) {
    const options = {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    };
    formatters.set(key, new Intl.NumberFormat(language, options));
  }
  return formatters.get(key).format(amount);
}

const EURO_PATTERN = /^(€|eur)|(€|eur|euro|eurot|eurų|eiro)$/i;
// "120,-" means no cents. A period or comma groups thousands only if cents follow.
const AMOUNT_PATTERN =
  /^(\d{1,6}|\d{1,3}\s\d{3}|\d{1,3}[.,]\d{3}(?=[.,]))(?:[.,](?:[-–]|(\d{0,2})))?$/;

export const mentionsEuro = text => EURO_PATTERN.test(text);

/**
 * Parses a non-negative amount with a decimal comma or point, and an optional euro sign. Returns
 * null for anything else, including "1,200", whose separator is ambiguous.
 */
export function parsePrice(text) {
  const match = AMOUNT_PATTERN.exec(text.replace(EURO_PATTERN, '').trim());
  if (!match) return null;
  const [, units, cents] = match;
  return Number(`${units.replace(/\D/, '')}.${cents || 0}`);
}

/** Returns the price, "Free", or null if the event has no price. */
export function formatEventPrice({ priceAmount, priceCurrency, isMinimumPrice }, { t, language }) {
  if (priceAmount === null) return null;
  const price = formatPrice(priceAmount, priceCurrency, language);
  if (isMinimumPrice) return t('event.minimumPrice', { price });
  return priceAmount === 0 ? t('event.free') : price;
}
