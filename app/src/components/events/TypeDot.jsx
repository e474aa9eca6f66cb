import { View } from 'react-native';
import { lightColors } from '../../theme/colors.js';
import { useColors } from '../../theme/index.js';

/** The accent is light in both colour schemes, so a dot on it has the light scheme's colour. */
export function TypeDot({ type, size = 8, isOnAccent }) {
  const colors = useColors();
  const backgroundColor = (isOnAccent ? lightColors : colors)[type];
  return <View style={{ width: size, height: size, borderRadius: size, backgroundColor }} />;
}
