import { Asset } from 'expo-asset';
import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import type { PageViewProps } from '../../src/services/webview/PageView';
import { usePageHtml } from '../../src/services/webview/usePageHtml';

/** Dispatch this event on `window` to act as if the system had ended the page's process. */
export const TERMINATE_PAGE_EVENT = 'terminatepage';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };</script>`;
const IFRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

/** Stands in for the WebView in a browser. */
export function IframePageView({
  ref,
  htmlAsset,
  accessibilityLabel,
  onMessage,
  onTerminate,
}: PageViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const bridgedHtml = usePageHtml(htmlAsset, fetchBridgedHtml);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => iframeRef.current?.contentWindow?.focus(),
    }),
    [],
  );

  useEffect(() => {
    function forwardMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }

    // On a phone, only a text field takes focus from a WebView. In a browser, every button would.
    function retainFocus(event: MouseEvent): void {
      const isTextField = event.target instanceof Element && event.target.matches('input, textarea');
      if (document.activeElement === iframeRef.current && !isTextField) event.preventDefault();
    }

    const listeners = new AbortController();
    const { signal } = listeners;
    window.addEventListener('message', forwardMessage, { signal });
    window.addEventListener('mousedown', retainFocus, { signal, capture: true });
    window.addEventListener(TERMINATE_PAGE_EVENT, onTerminate, { signal });
    return () => listeners.abort();
  }, [onMessage, onTerminate]);

  if (!bridgedHtml) return null;
  // Without a tabIndex, a closing Modal sets -1 when it restores the focus.
  return (
    <iframe
      ref={iframeRef}
      tabIndex={0}
      title={accessibilityLabel}
      srcDoc={bridgedHtml}
      style={IFRAME_STYLE}
    />
  );
}

async function fetchBridgedHtml(asset: number): Promise<string> {
  const response = await fetch(Asset.fromModule(asset).uri);
  return (await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}
