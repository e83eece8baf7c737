import { openLiveConnection } from './liveConnection';

function openConnection() {
  const sockets = [];
  const openSocket = (url, listeners) => {
    sockets.push({ url, ...listeners });
    return jest.fn();
  };
  const closeConnection = openLiveConnection({
    network: { openSocket },
    apiUrl: 'https://api.test',
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  });
  return { sockets, closeConnection };
}

test('an https API address gives a wss socket', () => {
  expect(openConnection().sockets[0].url).toBe('wss://api.test/live');
});

test('a lost socket is reopened within a second', () => {
  const { sockets } = openConnection();

  sockets[0].onClose();
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('the retry delay never exceeds 20 seconds', () => {
  const { sockets } = openConnection();

  for (let failureCount = 0; failureCount < 10; failureCount += 1) {
    sockets.at(-1).onClose();
    jest.advanceTimersByTime(20_000);
  }

  expect(sockets).toHaveLength(11);
});

test('a closed connection does not retry', () => {
  const { sockets, closeConnection } = openConnection();
  sockets[0].onClose();

  closeConnection();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
