/** The colour keys of a button, by variant. */
export const BUTTON_VARIANTS = {
  surface: { foreground: 'text', background: 'surface' },
  background: { foreground: 'text', background: 'background' },
  solid: { foreground: 'background', background: 'text' },
  accent: { foreground: 'onAccent', background: 'accent' },
  card: { foreground: 'onCard', background: 'cardControl' },
  danger: { foreground: 'error', background: 'errorContainer' },
  plain: { foreground: 'textSecondary' },
};
