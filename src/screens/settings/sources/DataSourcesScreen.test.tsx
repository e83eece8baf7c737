import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestApp } from '@dev/testing/createTestApp';

const SOURCES = [
  {
    id: 'a',
    name: 'Alpha Wire',
    publisher: 'Alpha',
    ownership: 'independent',
    region: null,
    status: 'healthy',
    lastSuccessAt: '2027-01-09T12:00:00Z',
  },
  {
    id: 'b',
    name: 'Beta Wire',
    publisher: 'Beta',
    ownership: 'state',
    region: 'asia',
    status: 'failing',
    lastSuccessAt: null,
  },
];

async function openDataSources() {
  const app = createTestApp();
  app.server.setResponse('GET /sources', { items: SOURCES });
  await app.launchAt('settings/sources');
  await screen.findByText('Alpha Wire');
  return app;
}

function listSourceNames() {
  return screen.queryAllByText(/ Wire$/).map((element) => element.props.children);
}

test('the summary counts the healthy sources', async () => {
  await openDataSources();
  expect(screen.getByText(/^1 of 2 sources are up to date/)).toBeOnTheScreen();
});

test('a failing source is listed first', async () => {
  await openDataSources();
  expect(listSourceNames()).toEqual(['Beta Wire', 'Alpha Wire']);
});

test.each([
  ['alp', ['Alpha Wire']],
  ['state asia', ['Beta Wire']],
  ['gamma', []],
])('the search "%s" lists %j', async (query, expectedNames) => {
  await openDataSources();
  fireEvent.changeText(screen.getByLabelText('Search sources'), query);
  expect(listSourceNames()).toEqual(expectedNames);
});

test('the sources are cached for offline use', async () => {
  const app = await openDataSources();
  act(() => app.server.setOnline(false));
  await app.launchAt('settings/sources');
  expect(await screen.findByText('Alpha Wire')).toBeOnTheScreen();
});

test('Retry loads the sources after an error', async () => {
  const app = createTestApp();
  await app.launchAt('settings/sources');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.server.setResponse('GET /sources', { items: SOURCES });
  fireEvent.press(retryButton);
  expect(await screen.findByText('Alpha Wire')).toBeOnTheScreen();
});

test('a credit links to its source', async () => {
  const { server } = await openDataSources();
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  server.setResponse('GET /credits', {
    items: [{ name: 'Atlas', licence: 'CC BY 4.0', url: 'https://atlas.example/' }],
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Map and credits' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Atlas, CC BY 4.0' }));
  expect(openUrl).toHaveBeenCalledWith('https://atlas.example/');
});
