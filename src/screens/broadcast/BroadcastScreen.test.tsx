import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@dev/testing/createTestApp';
import { ErrorResponse } from '@dev/testing/FakeServer';
import { buildChannel, buildWebcam, launchWithStreams } from '@dev/testing/streamFixtures';

async function launchGrid(streams = [buildChannel(), buildWebcam()]) {
  const app = await launchWithStreams('broadcast', streams);
  await screen.findByText('Channel One');
  return app;
}

function searchStreams(query) {
  fireEvent.press(screen.getByLabelText('Search streams'));
  fireEvent.changeText(screen.getByPlaceholderText('Search streams'), query);
}

test('the header counts the live streams of the selected segment', async () => {
  const offlineChannel = buildChannel({ id: 'two', name: 'Channel Two', status: 'offline' });

  await launchGrid([buildChannel(), buildWebcam(), offlineChannel]);

  expect(screen.getByText('1 of 2 channels live')).toBeOnTheScreen();
});

test('state media is labelled', async () => {
  await launchGrid([buildChannel({ ownership: 'state' })]);

  expect(
    screen.getByLabelText('Channel One. Qatar · English. State media. Live'),
  ).toHaveTextContent(/State media/);
});

test.each([
  [0, '12:00 local'],
  [345, '17:45 local'],
  [-480, '04:00 local'],
])('a webcam with a UTC offset of %d minutes shows %s', async (utcOffsetMinutes, expected) => {
  await launchGrid([buildChannel(), buildWebcam({ utcOffsetMinutes })]);

  fireEvent.press(screen.getByText('Webcams'));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each(['harb', 'Tromsø', 'tromso', 'norway'])(
  'a search for %s counts the webcam only',
  async (query) => {
    await launchGrid();

    searchStreams(query);

    expect(screen.getByText('Channels · 0')).toBeOnTheScreen();
    expect(screen.getByText('Webcams · 1')).toBeOnTheScreen();
  },
);

test('a search without a match can be cleared', async () => {
  await launchGrid();
  searchStreams('atlantis');

  fireEvent.press(screen.getByText('Clear search'));

  expect(screen.getByText('Channel One')).toBeOnTheScreen();
});

test('a status change that the server announces updates the tile', async () => {
  const { server } = await launchGrid();
  server.setResponse('GET /streams', { items: [buildChannel({ status: 'offline' })] });

  act(() => server.announceChange('streams'));

  expect(await screen.findByText('Stream unavailable')).toBeOnTheScreen();
});

test('an offline start shows the cached streams disabled and without a status', async () => {
  const app = await launchGrid();
  act(() => app.server.setOnline(false));

  await app.launchAt('broadcast');

  expect(await screen.findByLabelText('Channel One. Qatar · English')).toBeDisabled();
});

test('Retry loads the grid after a server error', async () => {
  const app = createTestApp();
  app.server.setResponse('GET /streams', new ErrorResponse(500, 'internal_error'));
  await app.launchAt('broadcast');
  const retryButton = await screen.findByText('Retry');
  app.server.setResponse('GET /streams', { items: [buildChannel()] });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Channel One')).toBeOnTheScreen();
});

test('a segment without streams says so', async () => {
  await launchGrid([buildChannel()]);

  fireEvent.press(screen.getByText('Webcams'));

  expect(screen.getByText('No webcams yet')).toBeOnTheScreen();
});
