import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { convertPathToUri, convertUriToPath } from '../file-uri';
import { createNativeViewers } from '.';
import MediaPlayer from './media-player';
import { createPdfView } from './pdf-view';
import SystemDocumentView from './system-document-view';

jest.mock('react-native-pdf', () => ({ __esModule: true, default: 'Pdf' }));
jest.mock('react-native-video', () => ({ __esModule: true, default: 'Video' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const fileSystem = { getFileUri: convertPathToUri };

function renderPdf(props) {
  const PdfView = createPdfView(fileSystem);
  render(<PdfView path="/a.pdf" {...props} />);
  return screen.root.props;
}

test('a PDF path survives the decoding steps of react-native-pdf', () => {
  const path = '/files/100% off: menu%20#2.pdf';

  const { source } = renderPdf({ path });

  const nativeSource = decodeURIComponent(source.uri.replace(/file:\/\//i, ''));
  const decodeNatively = Platform.OS === 'ios' ? decodeURIComponent : convertUriToPath;
  expect(decodeNatively(nativeSource)).toBe(path);
});

test('PDF pages are reported from zero', () => {
  const onPageChange = jest.fn();

  renderPdf({ onPageChange }).onPageChanged(3, 9);

  expect(onPageChange).toHaveBeenCalledWith({ pageIndex: 2, pageCount: 9 });
});

test.each([
  ['Password required or incorrect password.', 'password'],
  ['Load pdf failed. path=/a.pdf', 'damaged'],
])('the PDF error "%s" is reported as %s', (message, expected) => {
  const onError = jest.fn();

  renderPdf({ onError }).onError(new Error(message));

  expect(onError).toHaveBeenCalledWith(expected);
});

test('the media player reports its duration in seconds', () => {
  const onLoad = jest.fn();
  render(<MediaPlayer uri="file:///a.mp3" onLoad={onLoad} />);

  screen.root.props.onLoad({ currentTime: 0, duration: 40 });

  expect(onLoad).toHaveBeenCalledWith(40);
});

test('only iOS has a system renderer', () => {
  const viewers = createNativeViewers({ fileSystem });

  expect(viewers.SystemDocumentView !== null).toBe(Platform.OS === 'ios');
});

test.each([
  ['file:///a.doc', 'other', true],
  ['file:///b.doc', 'click', false],
  ['https://site.example/', 'other', false],
])('the system renderer may load %s by %s: %s', (url, navigationType, expected) => {
  render(<SystemDocumentView uri="file:///a.doc" />);

  expect(screen.root.props.onShouldStartLoadWithRequest({ url, navigationType })).toBe(expected);
});
