/** The WebView is replaced by a view whose messages each test sends. The page itself is tested in Chromium. */
import { act, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { RESPONSE_TIMEOUT_MS } from './encoderPageClient';
import { webViewEncoder } from './webViewEncoder';

const mockInjectJavaScript = jest.fn();

jest.mock('./dist/encoderPage.json', () => ({ html: '<script></script>' }), { virtual: true });
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <View testID="web-view" {...props} />;
    },
  };
});

const FILE_NAME = 'video.mp4';
const FORMAT = { width: 1080, height: 1920, frameRate: 30, frameCount: 1, bitrate: 1000 };
const UPDATE = { jpegBase64: 'AAAA', top: 0, frameCount: 1 };

function queryWebView() {
  return screen.queryByTestId('web-view', { includeHiddenElements: true });
}

function postFromPage(message) {
  return act(async () => queryWebView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
}

async function startVideo() {
  render(<webViewEncoder.Host />);
  let writerPromise;
  await act(async () => {
    writerPromise = webViewEncoder.startVideo(FILE_NAME, FORMAT);
  });
  await postFromPage({ type: 'ready' });
  await postFromPage({ type: 'ready' });
  return writerPromise;
}

/** Runs `causeFailure` while a request is pending, and returns the code that the request rejects with. */
async function getFailureCode(causeFailure) {
  const writer = await startVideo();
  const codePromise = writer.addFrames(UPDATE).catch(({ code }) => code);
  await causeFailure();
  await act(async () => writer.close());
  return codePromise;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the page is loaded in a secure context and receives the format', async () => {
  await startVideo();

  expect(queryWebView().props.source).toEqual({ html: '<script></script>', baseUrl: 'https://localhost/' });
  expect(mockInjectJavaScript).toHaveBeenLastCalledWith(expect.stringContaining(JSON.stringify(FORMAT)));
});

test('each chunk is written at its position, and the finished file is kept', async () => {
  const writer = await startVideo();

  const uriPromise = writer.finishVideo();
  await postFromPage({ type: 'chunk', position: 0, base64: btoa('....mdat') });
  await postFromPage({ type: 'chunk', position: 0, base64: btoa('moov') });
  await postFromPage({ type: 'ready' });
  await act(async () => writer.close());

  expect(await new File(await uriPromise).text()).toBe('moovmdat');
});

test('closing an unfinished video removes the WebView and the file', async () => {
  const writer = await startVideo();

  await act(async () => writer.close());

  expect(queryWebView()).toBeNull();
  expect(new File(Paths.cache, FILE_NAME).exists).toBe(false);
});

test("a request rejects with the page's error code", async () => {
  const code = await getFailureCode(() => postFromPage({ type: 'error', code: 'encoding', description: '' }));

  expect(code).toBe('encoding');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone', 'onError'])(
  '%s interrupts the render',
  async (eventName) => {
    expect(await getFailureCode(() => queryWebView().props[eventName]())).toBe('interrupted');
  },
);

test('a page that stops responding interrupts the render', async () => {
  expect(await getFailureCode(() => jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS))).toBe('interrupted');
});

test('unmounting the host interrupts the render', async () => {
  expect(await getFailureCode(() => screen.unmount())).toBe('interrupted');
});

test('a failed write is a storage error', async () => {
  const writeBytes = jest.fn(() => {
    throw new Error('No space left on device');
  });
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close: jest.fn() });

  expect(await getFailureCode(() => postFromPage({ type: 'chunk', position: 0, base64: 'AAAA' }))).toBe(
    'storage',
  );
});
