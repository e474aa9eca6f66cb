import { useMemo } from 'react';
import { Video as NativeVideo } from 'react-native-video';

export function Video({ uri, style, accessibilityLabel, onError }) {
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <NativeVideo
      source={source}
      controls
      paused
      resizeMode="contain"
      style={style}
      accessibilityLabel={accessibilityLabel}
      onError={onError}
    />
  );
}
