import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { WebView } from 'react-native-webview';

import { DeviceWebView } from '@/device/DeviceWebView';
import { setAppState } from '@dev/testing/setAppState';
import { buildChannel, buildWebcam, launchWithStreams } from '@dev/testing/streamFixtures';

const PORTRAIT_WINDOW = Dimensions.get('window');

async function launchPlayer(stream = buildChannel(), ...otherStreams) {
  const app = await launchWithStreams(`broadcast/${stream.id}`, [stream, ...otherStreams]);
  await screen.findByLabelText('Mute');
  return app;
}

const queryWebView = () => screen.UNSAFE_queryByType(WebView);
const sendPageEvent = (data) =>
  act(() => queryWebView().props.onMessage({ nativeEvent: { data } }));
const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

function spyOnPostMessage() {
  const handle = screen.UNSAFE_getByType(DeviceWebView).props.ref.current;
  return jest.spyOn(handle, 'postMessage');
}

test('the buffering indicator shows only while the video is not advancing', async () => {
  await launchPlayer();
  expect(screen.getByText('Buffering…')).toBeOnTheScreen();

  sendPageEvent('progress');
  expect(screen.queryByText('Buffering…')).toBeNull();

  sendPageEvent('waiting');
  expect(screen.getByText('Buffering…')).toBeOnTheScreen();
});

test('the name and URL of a stream are never part of the page', async () => {
  const markup = '"></video></script><script>injected()</script>';

  await launchPlayer(buildChannel({ name: markup, hlsUrl: `https://tv.test/${markup}` }));

  expect(queryWebView().props.source.html).not.toMatch(/injected|tv\.test/);
});

test('the page receives the URL when it is ready', async () => {
  await launchPlayer();
  const postMessage = spyOnPostMessage();

  sendPageEvent('ready');

  expect(postMessage).toHaveBeenCalledWith('{"url":"https://tv.test/one.m3u8","isMuted":false}');
});

test('Mute tells the page', async () => {
  await launchPlayer();
  const postMessage = spyOnPostMessage();

  fireEvent.press(screen.getByLabelText('Mute'));

  expect(postMessage).toHaveBeenCalledWith('{"url":"https://tv.test/one.m3u8","isMuted":true}');
});

test('a stream that never starts is unavailable after 20 seconds', async () => {
  await launchPlayer();

  await advanceSeconds(20);

  expect(screen.getByText('Stream unavailable')).toBeOnTheScreen();
});

test('progress restarts the stall timeout', async () => {
  await launchPlayer();
  await advanceSeconds(15);
  sendPageEvent('progress');

  await advanceSeconds(19);
  expect(screen.queryByText('Stream unavailable')).toBeNull();

  await advanceSeconds(1);
  expect(screen.getByText('Stream unavailable')).toBeOnTheScreen();
});

test.each([
  ['failed', 'Retry'],
  ['paused', 'Play'],
])('a %s video is removed, and %s loads it again', async (eventName, label) => {
  await launchPlayer();

  sendPageEvent(eventName);
  expect(queryWebView()).toBeNull();

  fireEvent.press(screen.getByText(label));
  expect(queryWebView()).not.toBeNull();
});

test('a stream with the offline status is unavailable at once', async () => {
  await launchPlayer(buildChannel({ status: 'offline' }));

  expect(screen.getByText('Stream unavailable')).toBeOnTheScreen();
});

test('a link to a removed stream says that it is not listed', async () => {
  await launchWithStreams('broadcast/removed', [buildChannel()]);

  expect(await screen.findByText('This stream is no longer listed.')).toBeOnTheScreen();
});

test('playback stops offline and restarts on reconnection', async () => {
  const { server } = await launchPlayer();

  act(() => server.setOnline(false));
  expect(queryWebView()).toBeNull();

  act(() => server.setOnline(true));
  expect(await screen.findByText('Buffering…')).toBeOnTheScreen();
});

test('playback stops in the background', async () => {
  await launchPlayer();

  await setAppState('background');

  expect(queryWebView()).toBeNull();
});

test.each([
  ['Next channel', 'Channel Two'],
  ['Previous channel', 'Channel Three'],
])('%s skips webcams and offline channels', async (label, expected) => {
  await launchPlayer(
    buildChannel(),
    buildWebcam(),
    buildChannel({ id: 'two', name: 'Channel Two' }),
    buildChannel({ id: 'three', name: 'Channel Three' }),
    buildChannel({ id: 'four', name: 'Channel Four', status: 'offline' }),
  );

  fireEvent.press(screen.getByLabelText(label));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a webcam credits its operator', async () => {
  await launchPlayer(buildWebcam({ credit: 'Roads & Ports' }));

  expect(screen.getByText('Camera: Roads & Ports')).toBeOnTheScreen();
});

test('the screen can rotate only while the player is open', async () => {
  const { dependencies } = await launchPlayer();

  fireEvent.press(screen.getByLabelText('Rotate screen'));
  fireEvent.press(screen.getByLabelText('Close player'));
  await advanceSeconds(1);

  expect(dependencies.orientation.setMode.mock.calls.flat()).toEqual([
    'automatic',
    'landscape',
    'portrait',
  ]);
});

describe('in landscape', () => {
  beforeAll(() => Dimensions.set({ window: { ...PORTRAIT_WINDOW, width: 844, height: 390 } }));
  afterAll(() => Dimensions.set({ window: PORTRAIT_WINDOW }));

  async function playForFourSeconds({ hasScreenReader }) {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(hasScreenReader);
    await launchPlayer();
    sendPageEvent('progress');
    await advanceSeconds(4);
  }

  test('the controls hide during playback and return on a tap', async () => {
    await playForFourSeconds({ hasScreenReader: false });

    fireEvent.press(screen.getByLabelText('Show controls'));

    expect(screen.getByLabelText('Close player')).toBeOnTheScreen();
  });

  test('the controls stay for a screen reader', async () => {
    await playForFourSeconds({ hasScreenReader: true });

    expect(screen.getByLabelText('Close player')).toBeOnTheScreen();
  });
});
