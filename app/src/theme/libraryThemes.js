import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { darkColors, lightColors } from './colors.js';
import { fonts, typography } from './typography.js';

const paperFonts = {
  ...configureFonts({ config: fonts.regular }),
  ...typography,
  headlineSmall: typography.heading,
  titleLarge: typography.heading,
  labelLarge: typography.title,
  bodyLarge: typography.body,
  bodyMedium: typography.body,
};

const buildPaperTheme = (baseTheme, colors) => ({
  ...baseTheme,
  fonts: paperFonts,
  colors: {
    ...baseTheme.colors,
    primary: colors.text,
    onPrimary: colors.background,
    background: colors.background,
    surface: colors.background,
    onSurface: colors.text,
    surfaceVariant: colors.surface,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.surface,
    onSurfaceDisabled: colors.textSecondary,
    inverseSurface: colors.card,
    inverseOnSurface: colors.onCard,
    inversePrimary: colors.accent,
    outline: colors.outline,
    error: colors.error,
    backdrop: colors.backdrop,
    elevation: { ...baseTheme.colors.elevation, level3: colors.background },
  },
});

const buildNavigationTheme = (isDark, { text, background, card, outline }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: { ...DefaultTheme.colors, primary: text, text, background, card, border: outline },
});

const buildThemes = (baseTheme, colors) => ({
  paper: buildPaperTheme(baseTheme, colors),
  navigation: buildNavigationTheme(baseTheme.dark, colors),
});

export const lightThemes = buildThemes(MD3LightTheme, lightColors);
export const darkThemes = buildThemes(MD3DarkTheme, darkColors);
