import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ALERT_CONTENT } from '@dev/testing/alertFixtures';
import { createTestApp } from '@dev/testing/createTestApp';
import { ErrorResponse } from '@dev/testing/FakeServer';
import { buildNewsItem, buildNewsItems, buildNewsPage } from '@dev/testing/newsFixtures';

import { FilterSheet } from './FilterSheet';

async function launchFeed(responder) {
  const app = createTestApp();
  app.server.setResponse('GET /news', responder);
  await app.launchAt('feed');
  return app;
}

function getListedTitles() {
  return screen.getByTestId('feed-list').props.data.map((item) => item.title);
}

function scrollFeed(offset) {
  fireEvent.scroll(screen.getByTestId('feed-list'), {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { width: 390, height: 20_000 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });
}

test('a row shows the threat, title, region and source', async () => {
  await launchFeed(buildNewsPage([buildNewsItem({ title: 'Port closed', threat: 'high' })]));

  expect(
    await screen.findByRole('button', { name: /^High\. Port closed\. Europe\. Sample Wire/ }),
  ).toBeOnTheScreen();
});

test('the skeleton shows until the first page arrives', async () => {
  await launchFeed(() => new Promise(() => {}));

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('Retry loads the feed after a server error', async () => {
  const app = await launchFeed(new ErrorResponse(500, 'internal_error'));
  const retryButton = await screen.findByText('Retry');
  app.server.setResponse('GET /news', buildNewsPage([buildNewsItem({ title: 'Port closed' })]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Port closed')).toBeOnTheScreen();
});

test('pulling down loads new items', async () => {
  const app = await launchFeed(buildNewsPage([]));
  await screen.findByText('No news yet');
  app.server.setResponse('GET /news', buildNewsPage([buildNewsItem({ title: 'Port closed' })]));

  fireEvent(screen.UNSAFE_getByProps({ refreshing: false }), 'refresh');

  expect(await screen.findByText('Port closed')).toBeOnTheScreen();
});

test('the feed refreshes after five minutes', async () => {
  const app = await launchFeed(buildNewsPage([]));
  await screen.findByText('No news yet');
  app.server.setResponse('GET /news', buildNewsPage([buildNewsItem({ title: 'Port closed' })]));

  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));

  expect(await screen.findByText('Port closed')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const firstPage = buildNewsPage([buildNewsItem({ title: 'Newer' })], 'page-2');
  const secondPage = buildNewsPage([buildNewsItem({ title: 'Older' })]);
  await launchFeed(({ params }) => (params.cursor === 'page-2' ? secondPage : firstPage));
  await screen.findByText('Load older items');

  fireEvent(screen.getByTestId('feed-list'), 'endReached');

  await waitFor(() => expect(getListedTitles()).toEqual(['Newer', 'Older']));
});

test('a failed page is not requested again until Retry is pressed', async () => {
  const firstPage = buildNewsPage([buildNewsItem()], 'page-2');
  const app = await launchFeed(({ params }) =>
    params.cursor ? new ErrorResponse(429, 'rate_limited') : firstPage,
  );
  fireEvent.press(await screen.findByText('Load older items'));
  await screen.findByText('Could not load older items.');

  await act(async () => fireEvent(screen.getByTestId('feed-list'), 'endReached'));

  expect(app.server.requests.filter(({ params }) => params?.cursor)).toHaveLength(1);
});

test('loaded pages stay listed while scrolled when a refresh has no overlap', async () => {
  const latestPage = buildNewsPage([buildNewsItem()], 'after-latest');
  const firstPage = buildNewsPage([buildNewsItem({ title: 'Newer' })], 'page-2');
  const secondPage = buildNewsPage([buildNewsItem({ title: 'Older' })]);
  const app = await launchFeed(({ params }) => (params.cursor ? secondPage : firstPage));
  const loadButton = await screen.findByText('Load older items');
  scrollFeed(5000);
  fireEvent.press(loadButton);
  await waitFor(() => expect(getListedTitles()).toHaveLength(2));
  app.server.setResponse('GET /news', latestPage);

  act(() => app.server.announceChange('news'));
  await screen.findByText('1 new');

  expect(getListedTitles()).toEqual(['Newer', 'Older']);
});

describe('filters', () => {
  const europeItem = buildNewsItem({ title: 'Talks in Geneva', region: 'europe' });
  const asiaItem = buildNewsItem({ title: 'Blockade off Taiwan', region: 'asia', threat: 'high' });

  function respondWhen(isFiltered) {
    return ({ params }) => buildNewsPage(isFiltered(params) ? [asiaItem] : [europeItem]);
  }

  test('a region chip lists that region', async () => {
    await launchFeed(respondWhen((params) => params.region === 'asia'));

    fireEvent.press(screen.getByRole('radio', { name: 'Asia' }));

    await waitFor(() => expect(getListedTitles()).toEqual(['Blockade off Taiwan']));
  });

  test('a threat level in the sheet lists that level', async () => {
    await launchFeed(respondWhen((params) => params.threat?.join() === 'high'));

    fireEvent.press(screen.getByLabelText('Filters'));
    fireEvent.press(await screen.findByRole('checkbox', { name: /^High/ }));

    await waitFor(() => expect(getListedTitles()).toEqual(['Blockade off Taiwan']));
  });

  test('the sheet closes when a tapped alert opens an article', async () => {
    const app = await launchFeed(buildNewsPage([]));
    fireEvent.press(screen.getByLabelText('Filters'));
    await screen.findByText('Threat level');

    await act(async () => app.notifications.emitTap(ALERT_CONTENT));

    expect(screen.UNSAFE_getByType(FilterSheet).props.isOpen).toBe(false);
  });

  test('a search lists what the server found', async () => {
    await launchFeed(respondWhen((params) => params.q === 'taiwan'));

    fireEvent.press(screen.getByLabelText('Search news'));
    fireEvent.changeText(screen.getByPlaceholderText('Search news'), ' taiwan ');

    await waitFor(() => expect(getListedTitles()).toEqual(['Blockade off Taiwan']));
  });

  test('"Clear filters" restores the list after no match', async () => {
    await launchFeed(({ params }) => buildNewsPage(params.region ? [] : [europeItem]));
    fireEvent.press(screen.getByRole('radio', { name: 'Africa' }));

    fireEvent.press(await screen.findByText('Clear filters'));

    expect(await screen.findByText('Talks in Geneva')).toBeOnTheScreen();
  });
});

describe('stories', () => {
  const storyPage = buildNewsPage(
    Array.from({ length: 6 }, () => buildNewsItem({ storyId: 'strike', sourceCount: 6 })),
  );

  test('six reports of one story are one row with six sources', async () => {
    await launchFeed(storyPage);

    expect(await screen.findAllByText('6 sources')).toHaveLength(1);
  });

  test('"Show every item" gives each report a row', async () => {
    await launchFeed(storyPage);

    fireEvent.press(screen.getByLabelText('Filters'));
    fireEvent.press(await screen.findByText('Show every item'));

    await waitFor(() => expect(getListedTitles()).toHaveLength(6));
  });
});

describe('live updates', () => {
  const newItems = buildNewsItems(15);
  const loadedItems = buildNewsItems(50);

  async function receiveItemsAt(scrollOffset) {
    const app = await launchFeed(buildNewsPage(loadedItems));
    await screen.findByText(loadedItems[0].title);
    scrollFeed(scrollOffset);
    app.server.setResponse('GET /news', buildNewsPage([...newItems, ...loadedItems]));
    act(() => app.server.announceChange('news'));
  }

  test('new items appear at once at the top of the list', async () => {
    await receiveItemsAt(0);

    await waitFor(() => expect(getListedTitles()).toHaveLength(65));
  });

  test('the list stays still while the reader is on row 40', async () => {
    await receiveItemsAt(5000);

    await screen.findByText('15 new');

    expect(getListedTitles()).toHaveLength(50);
  });

  test('"15 new" inserts the waiting items', async () => {
    await receiveItemsAt(5000);

    fireEvent.press(await screen.findByText('15 new'));

    expect(getListedTitles()).toHaveLength(65);
  });
});
