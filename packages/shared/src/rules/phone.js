import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns `text` in E.164, or null. A number without a calling code belongs to `country`. */
export function parsePhone(text, country) {
  // Without a default country the parser does not recognize the international prefix 00.
  const phoneNumber = parsePhoneNumberFromString(text.trim().replace(/^00/, '+'), {
    defaultCountry: country ?? undefined,
  });
  return phoneNumber?.isValid() && !phoneNumber.ext ? phoneNumber.number : null;
}

/** Formats an E.164 number for display: "+371 21 234 567". */
export const formatPhone = phone => parsePhoneNumberFromString(phone).formatInternational();
