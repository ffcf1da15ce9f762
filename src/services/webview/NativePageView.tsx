import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { type ReactNode, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { PageViewProps } from './PageView';
import { usePageHtml } from './usePageHtml';

const PAGE_URL = 'about:blank';
// The library opens a URL outside this list in the browser, so every URL must reach the request filter.
const ORIGIN_WHITELIST = ['*'];

export function NativePageView({
  ref,
  htmlAsset,
  accessibilityLabel,
  onMessage,
  onTerminate,
}: PageViewProps): ReactNode {
  const webViewRef = useRef<WebView<object>>(null);
  const html = usePageHtml(htmlAsset, readAsset);
  const source = useMemo(() => html && { html }, [html]);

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

  if (!source) return null;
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

/** In a release build, `downloadAsync` only locates or copies the bundled file. */
async function readAsset(asset: number): Promise<string> {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  if (localUri === null) throw new Error(`asset ${asset} has no local file`);
  return new File(localUri).text();
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
