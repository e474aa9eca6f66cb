import { Image as ExpoImage } from 'expo-image';

export function Image({ uri, headers, contentFit, style, accessibilityLabel, onError }) {
  return (
    <ExpoImage
      source={{ uri, headers }}
      // An image that requires `headers` is private, and the disk cache outlives the session.
      cachePolicy={headers ? 'none' : 'memory-disk'}
      contentFit={contentFit}
      style={style}
      onError={onError}
      accessible={Boolean(accessibilityLabel)}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
