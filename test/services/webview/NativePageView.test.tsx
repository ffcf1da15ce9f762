import { render } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import { NativePageView } from '../../../src/services/webview/NativePageView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

async function renderPageView(props = {}) {
  await render(<NativePageView html="" {...props} />);
  return WebView.mock.lastCall[0];
}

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
