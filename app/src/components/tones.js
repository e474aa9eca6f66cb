/** The colour keys of a badge or notice, by tone. */
export const TONES = {
  neutral: { foreground: 'text', background: 'surface' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};
