import { Text } from 'react-native-paper';
import { useColors } from '../theme/index.js';

// Headings are large already; at 200% a single word would be wider than a small phone.
const MAX_FONT_SCALES = { display: 1.2, heading: 1.4 };

/** `variant` is a key of `typography`, and `color` a key of the theme's colours. */
export function AppText({ variant = 'body', color = 'text', style, ...props }) {
  const colors = useColors();
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
