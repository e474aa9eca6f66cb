const schemeIndependentColors = {
  accent: '#FFB020',
  onAccent: '#16171B',
  onCard: '#FFFFFF',
  onCardSecondary: '#B4B7C0',
  cardControl: '#FFFFFF1A',
  // Logos are often transparent images that were designed for a white page.
  logoBackground: '#FFFFFF',
  backdrop: '#00000099',
  // The colour of an event type that this version does not know.
  other: '#8A8D96',
};

export const lightColors = {
  ...schemeIndependentColors,
  background: '#FFFFFF',
  surface: '#F3F3F5',
  outline: '#DCDDE2',
  text: '#16171B',
  textSecondary: '#5F626B',
  card: '#16171B',
  race: '#D7263D',
  training: '#1F5FD6',
  warning: '#7A4B00',
  warningContainer: '#FFF3D9',
  error: '#B3182C',
  errorContainer: '#FDE8EA',
};

export const darkColors = {
  ...schemeIndependentColors,
  background: '#0E0F12',
  surface: '#1B1C21',
  outline: '#33353D',
  text: '#F3F3F5',
  textSecondary: '#A6A9B3',
  card: '#25272E',
  race: '#FF6B7A',
  training: '#6EA2FF',
  warning: '#FFCF70',
  warningContainer: '#3A2C0E',
  error: '#FF9AA5',
  errorContainer: '#41161C',
};
