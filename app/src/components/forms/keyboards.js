const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

/** TextInput props by kind of input. */
export const KEYBOARDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  url: { ...VERBATIM, inputMode: 'url', autoComplete: 'url' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // The decimal keypad of iOS has no minus sign. Android ignores this type and shows all keys.
  signedDecimal: { ...VERBATIM, keyboardType: 'numbers-and-punctuation' },
};
