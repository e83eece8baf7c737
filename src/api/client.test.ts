import { ErrorResponse, FakeServer } from '@dev/testing/FakeServer';

import { createApiClient } from './client';

function createClient(adapter) {
  return createApiClient({
    apiUrl: 'https://api.test',
    installId: 'install-1',
    adapter,
    onReachabilityChange: jest.fn(),
  });
}

test('a request carries the install identifier in a header', async () => {
  const server = new FakeServer();
  server.setResponse('GET /news', {});

  await createClient(server.httpAdapter).get('/news');

  expect(server.requests[0].headers['X-Install-Id']).toBe('install-1');
});

test('a list is sent as a repeated parameter', () => {
  const uri = createClient(jest.fn()).getUri({ url: '/news', params: { threat: ['high', 'low'] } });

  expect(uri).toBe('https://api.test/news?threat=high&threat=low');
});

test('an error has the code that the server sent', async () => {
  const server = new FakeServer();
  server.setResponse('GET /news', new ErrorResponse(429, 'rate_limited'));

  await expect(createClient(server.httpAdapter).get('/news')).rejects.toMatchObject({
    code: 'rate_limited',
  });
});

test('the page of a captive portal counts as an unreachable server', async () => {
  const client = createClient(async (config) => ({
    config,
    status: 200,
    headers: {},
    data: '<html>',
  }));

  await expect(client.get('/news')).rejects.toMatchObject({ code: 'unreachable' });
});
