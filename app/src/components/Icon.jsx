import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme/index.js';
import { BRAND_PATHS } from './brandPaths.js';

/** A decorative icon. `color` is a key of the theme's colours. */
export function Icon({ name, size = 24, color = 'text' }) {
  const colors = useColors();

  if (name in BRAND_PATHS) {
    // The view box adds the padding that the font's glyphs have.
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="-3 -3 30 30">
          <Path d={BRAND_PATHS[name]} fill={colors[color]} />
        </Svg>
      </View>
    );
  }
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
