import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '@dev/testing/createTestApp';

test('Retry starts the app after a failure at start-up', async () => {
  const app = createTestApp();
  jest.spyOn(app.dependencies, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  await app.launchAt('feed');

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByLabelText('Search news')).toBeOnTheScreen();
});

test('the install identifier is the same after a restart', async () => {
  const app = createTestApp();

  await app.launchAt('feed');
  await app.launchAt('feed');

  const installIds = app.server.requests.map(({ headers }) => headers['X-Install-Id']);
  expect(new Set(installIds).size).toBe(1);
});
