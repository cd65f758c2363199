import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

const isSecure = url => /^https:\/\//i.test(url);

// The library hands any address outside this list to other apps, unasked.
const JUDGE_EVERY_ADDRESS = ['*'];

function mayLoad({ url, isTopFrame }) {
  // The dialler asks before it rings the garage.
  if (isTopFrame && /^tel:/i.test(url)) Linking.openURL(url).catch(() => {});
  return isSecure(url) || /^about:(blank|srcdoc)$/.test(url);
}

/** A partner's page. It is sent the driver's details, so only over https. */
export default function WebPage({ url, title, onLoad, onError }) {
  const isRefused = !isSecure(url);
  useEffect(() => {
    if (isRefused) onError();
  }, [isRefused, onError]);

  // The system reports its own error page as loaded too.
  const failedUrl = useRef(null);
  function fail() {
    failedUrl.current = url;
    onError();
  }

  return isRefused ? null : (
    <WebView
      incognito
      accessibilityLabel={title}
      source={{ uri: url }}
      originWhitelist={JUDGE_EVERY_ADDRESS}
      onShouldStartLoadWithRequest={mayLoad}
      onLoad={() => failedUrl.current !== url && onLoad()}
      onError={fail}
      onHttpError={({ nativeEvent }) => {
        // A later page's 4xx may be the partner's own "check this field".
        if (nativeEvent.url === url || nativeEvent.statusCode >= 500) fail();
      }}
      onRenderProcessGone={fail}
      onContentProcessDidTerminate={fail}
    />
  );
}
