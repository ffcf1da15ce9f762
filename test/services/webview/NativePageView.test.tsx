import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { runInNewContext } from 'node:vm';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import { NativePageView } from '../../../src/services/webview/NativePageView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const HTML = '<p>Page</p>';

async function renderPageView(props = {}) {
  const file = new File(Paths.cache, 'page.html');
  await file.write(HTML);
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });
  WebView.mockClear();
  await render(
    <QueryClientProvider client={new QueryClient()}>
      <NativePageView htmlAsset={1} {...props} />
    </QueryClientProvider>,
  );
  await waitFor(() => expect(WebView).toHaveBeenCalled());
  return WebView.mock.lastCall[0];
}

it('shows the HTML of the asset', async () => {
  const { source } = await renderPageView();
  expect(source).toEqual({ html: HTML });
});

it('delivers a message that looks like code as text', async () => {
  const ref = createRef();
  const webViewProps = await renderPageView({ ref });
  const window = { dispatchEvent: jest.fn() };
  webViewProps.ref.current = {
    injectJavaScript: (script) => runInNewContext(script, { window, MessageEvent }),
  };
  const message = 'say "\' }));\n</script> \\ ${name}';
  ref.current.postMessage(message);
  expect(window.dispatchEvent.mock.lastCall[0].data).toBe(message);
});

it('refuses to navigate away from the page', async () => {
  const { onShouldStartLoadWithRequest } = await renderPageView();
  expect(onShouldStartLoadWithRequest({ url: 'data:text/html,other' })).toBe(false);
});
