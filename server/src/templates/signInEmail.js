import { getTranslator } from './getTranslator.js';

export function renderSignInEmail(code, language) {
  const t = getTranslator(language);
  return { subject: t('signInEmail.subject', { code }), text: t('signInEmail.text', { code }) };
}
