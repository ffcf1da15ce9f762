import { type ReactElement, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PageViewProps } from './PageView';

const PAGE_URL = 'about:blank';
// The library opens a URL outside this list in the browser, so every URL must reach the request filter.
const ORIGIN_WHITELIST = ['*'];

export function NativePageView({
  ref,
  html,
  accessibilityLabel,
  onMessage,
  onTerminate,
}: PageViewProps): ReactElement {
  const webViewRef = useRef<WebView<object>>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      // WebView.postMessage targets `window` on iOS but `document` on Android.
      postMessage: (message) =>
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(message)} })); true;`,
        ),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  return (
    <WebView<object>
      ref={webViewRef}
      source={source}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={(request) => request.url === PAGE_URL}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      overScrollMode="never"
      allowsLinkPreview={false}
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
