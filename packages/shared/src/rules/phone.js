import { parsePhoneNumberFromString } from 'libphonenumber-js';

// "…3456/7", "…3456-7" and "…3456 or 3457". The parser would join the digits into another number.
const SEVERAL_NUMBERS_PATTERN = /\d\s*([/,;|]|\p{L}+)\s*\+?\d|\d \d+[-–]\d$/u;

/**
 * Returns `{ phone }` in E.164, or `{ errorCode }` from FIELD_ERROR_CODES. A number without a
 * calling code belongs to `country`.
 */
export function parsePhone(text, country) {
  if (SEVERAL_NUMBERS_PATTERN.test(text)) return { errorCode: 'onePhoneOnly' };

  // Without a default country the parser does not recognize the international prefix 00.
  const numberText = text.replace(/^00/, '+');
  const phoneNumber = parsePhoneNumberFromString(numberText, country ?? undefined);
  if (phoneNumber?.isValid() && !phoneNumber.ext) return { phone: phoneNumber.number };

  const isNationalNumber = /^[\d\s().-]+$/.test(numberText);
  return { errorCode: isNationalNumber && !country ? 'callingCodeRequired' : 'invalidPhone' };
}

/** Formats an E.164 number for display: "+371 21 234 567". */
export const formatPhone = phone => parsePhoneNumberFromString(phone).formatInternational();
