import { fireEvent, render, screen } from '@testing-library/react-native';
import { fetch } from 'expo/fetch';

import { createNativeWeb } from './web';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

const web = createNativeWeb({});

function renderWebView(props = {}) {
  render(<web.WebView url="http://example.com/" ref={null} {...props} />);
  return screen.root;
}

test('the web view uses no cache from before an upload', () => {
  expect(renderWebView().props).toMatchObject({ incognito: true, cacheEnabled: false });
});

test('a load error is reported with its description', () => {
  const onError = jest.fn();
  fireEvent(renderWebView({ onError }), 'error', { nativeEvent: { description: 'Timed out' } });

  expect(onError).toHaveBeenCalledWith('Timed out');
});

test('a status request reports a redirect without following it', async () => {
  fetch.mockResolvedValue({ status: 301, headers: new Map([['location', '/en/']]), body: null });

  expect(await web.requestStatus('http://example.com/')).toEqual({ status: 301, location: '/en/' });
  expect(fetch.mock.calls[0][1]).toMatchObject({ redirect: 'manual' });
});
