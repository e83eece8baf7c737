import { fireEvent, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { createTestApp } from '@dev/testing/createTestApp';
import { buildNewsItem, buildNewsPage } from '@dev/testing/newsFixtures';

async function launchArticle(item, storyItems = [item]) {
  const app = createTestApp();
  app.server.setResponse(`GET /news/${item.id}`, item);
  app.server.setResponse(`GET /stories/${item.storyId}`, { items: storyItems });
  await app.launchAt(`news/${item.id}`);
  await screen.findByText(item.title);
  return app;
}

test('the rating names the matched words', async () => {
  await launchArticle(buildNewsItem({ threat: 'critical', keywords: ['missile strike'] }));

  expect(screen.getByText('Rated Critical for the words “missile strike”')).toBeOnTheScreen();
});

test('the byline has the source, the age and the UTC time', async () => {
  await launchArticle(buildNewsItem({ publishedAt: '2027-01-09T09:37:00Z' }));

  expect(screen.getByText('Sample Wire · 2 h ago · 09:37 UTC')).toBeOnTheScreen();
});

test('state media is labelled', async () => {
  await launchArticle(buildNewsItem({ ownership: 'state' }));

  expect(screen.getByText('State media')).toBeOnTheScreen();
});

test('an item without a summary points to its source', async () => {
  await launchArticle(buildNewsItem({ summary: '' }));

  expect(screen.getByText(/^Sample Wire gave no summary/)).toBeOnTheScreen();
});

test('the oldest report of a story is marked as the first', async () => {
  const item = buildNewsItem();
  const earlierItems = [
    buildNewsItem({ title: 'Blast heard' }),
    buildNewsItem({ title: 'Port hit' }),
  ];

  await launchArticle(item, [...earlierItems, item]);

  expect(await screen.findByLabelText(/^First report\. Blast heard/)).toBeOnTheScreen();
});

test('Share sends a citation', async () => {
  const app = await launchArticle(
    buildNewsItem({
      title: 'Port closed',
      publishedAt: '2027-01-09T09:37:00Z',
      url: 'https://news.test/port',
    }),
  );

  fireEvent.press(screen.getByLabelText('Share as a citation'));

  expect(app.dependencies.sharing.shareText).toHaveBeenCalledWith(
    '“Port closed”, Sample Wire, 9 Jan 2027, 09:37 UTC\nhttps://news.test/port',
  );
});

test('Follow adds a country to the watchlist', async () => {
  const app = await launchArticle(buildNewsItem({ countries: ['SD'] }));

  fireEvent.press(screen.getByText('Follow Sudan'));
  await app.launchAt('watchlist');

  expect(screen.getByLabelText('Remove Sudan')).toBeOnTheScreen();
});

test('an opened item is marked as read in the feed', async () => {
  const item = buildNewsItem();
  const app = await launchArticle(item);
  app.server.setResponse('GET /news', buildNewsPage([item]));

  await app.launchAt('feed');

  expect(await screen.findByLabelText(/\. Read$/)).toBeOnTheScreen();
});

test('a link to a deleted item says that it is gone', async () => {
  await createTestApp().launchAt('news/deleted');

  expect(await screen.findByText('This item is no longer available')).toBeOnTheScreen();
});

describe('in-app browser', () => {
  async function openSource() {
    await launchArticle(buildNewsItem({ url: 'https://news.test/port' }));
    fireEvent.press(screen.getByText('Read source'));
    await screen.findByText('news.test');
    return screen.UNSAFE_getByType(WebView);
  }

  test('"Read source" loads the URL of the item', async () => {
    const webView = await openSource();

    expect(webView.props.source).toEqual({ uri: 'https://news.test/port' });
  });

  test.each(['error', 'contentProcessDidTerminate', 'renderProcessGone'])(
    'the %s event shows the failure state',
    async (eventName) => {
      fireEvent(await openSource(), eventName);

      expect(screen.getByText('Could not load the page')).toBeOnTheScreen();
    },
  );

  test('the header shows the host of the current page', async () => {
    fireEvent(await openSource(), 'navigationStateChange', { url: 'https://other.test/login' });

    expect(screen.getByText('other.test')).toBeOnTheScreen();
  });

  test('a page can navigate only to web URLs', async () => {
    const { onShouldStartLoadWithRequest } = (await openSource()).props;
    const urls = ['https://other.test', 'about:srcdoc', 'watchfloor://pro', 'tel:123'];

    expect(urls.filter((url) => onShouldStartLoadWithRequest({ url }))).toEqual([
      'https://other.test',
      'about:srcdoc',
    ]);
  });

  test('an unparsable URL does not crash the app', async () => {
    await launchArticle(buildNewsItem({ url: 'https://news.test:port/' }));

    fireEvent.press(screen.getByText('Read source'));

    expect(await screen.findByLabelText('Open in your browser')).toBeOnTheScreen();
  });
});
