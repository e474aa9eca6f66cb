import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

const FILL = { position: 'absolute', width: '100%', height: '100%', border: 0 };
const CLIP = { overflow: 'hidden' };

// An <img> cannot send headers, so the file is fetched.
export function Image({ uri, headers, contentFit, style, accessibilityLabel = '', onError }) {
  const [objectUrl, setObjectUrl] = useState(null);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    const controller = new AbortController();
    fetch(uri, { headers, signal: controller.signal })
      .then(response => response.blob())
      .then(blob => setObjectUrl(URL.createObjectURL(blob)))
      .catch(() => controller.signal.aborted || reportError());
    return () => controller.abort();
  }, [uri, headers]);

  return (
    <View style={[CLIP, style]}>
      {objectUrl && (
        <img
          src={objectUrl}
          alt={accessibilityLabel}
          onError={onError}
          style={{ ...FILL, objectFit: contentFit }}
        />
      )}
    </View>
  );
}

export function Video({ uri, style, accessibilityLabel, onError }) {
  return (
    <View style={style}>
      <video
        src={uri}
        controls
        preload="none"
        aria-label={accessibilityLabel}
        onError={onError}
        style={FILL}
      />
    </View>
  );
}

export function WebView({ html, style, accessibilityLabel }) {
  return (
    <View style={style}>
      <iframe srcDoc={html} sandbox="allow-scripts" title={accessibilityLabel} style={FILL} />
    </View>
  );
}
