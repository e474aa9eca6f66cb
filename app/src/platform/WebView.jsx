import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

// An inline page has the origin about:blank. The library opens any other origin in the browser.
const ALLOWED_ORIGINS = ['about:blank'];

export function WebView({ html, style, accessibilityLabel }) {
  const [restartCount, setRestartCount] = useState(0);
  const source = useMemo(() => ({ html }), [html]);

  // A web view stays blank after the system terminates its renderer, so a new key replaces it.
  const restartRenderer = () => setRestartCount(count => count + 1);

  return (
    <View style={style}>
      <NativeWebView
        key={restartCount}
        source={source}
        originWhitelist={ALLOWED_ORIGINS}
        nestedScrollEnabled
        bounces={false}
        accessibilityLabel={accessibilityLabel}
        onContentProcessDidTerminate={restartRenderer}
        onRenderProcessGone={restartRenderer}
      />
    </View>
  );
}
