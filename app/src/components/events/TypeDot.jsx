import { View } from 'react-native';
import { useColors } from '../../theme/index.js';

export function TypeDot({ type, size = 8 }) {
  const colors = useColors();
  return (
    <View
      style={{ width: size, height: size, borderRadius: size, backgroundColor: colors[type] }}
    />
  );
}
