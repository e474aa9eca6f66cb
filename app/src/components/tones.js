/** The colour keys of a badge or notice, by tone. */
export const TONES = {
  neutral: { foreground: 'text', background: 'surface' },
  // For a neutral badge on a row, which has the surface colour itself.
  inset: { foreground: 'text', background: 'background' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};
