import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildNewsItem, buildNewsPage } from '@dev/testing/newsFixtures';
import { buildSavedNews, createAppWithSavedItems } from '@dev/testing/savedFixtures';

async function openSaved(items) {
  const app = await createAppWithSavedItems(items);
  await app.launchAt('saved');
  return app;
}

async function openFeedWithItem(title) {
  const app = await createAppWithSavedItems([]);
  app.server.setResponse('GET /news', buildNewsPage([buildNewsItem({ title })]));
  await app.launchAt('feed');
  await screen.findByText(title);
  return app;
}

async function runAccessibilityAction(title, actionName) {
  fireEvent(await screen.findByText(title), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('the empty list leads to the Feed', async () => {
  await openSaved([]);
  await screen.findByText('Nothing saved yet');

  fireEvent.press(screen.getByText('Go to Feed'));

  expect(await screen.findByLabelText('Search news')).toBeOnTheScreen();
});

test('each segment shows its count', async () => {
  await openSaved([buildSavedNews(), buildSavedNews(), buildSavedNews({}, { state: 'archived' })]);

  expect(await screen.findByText('Saved · 2')).toBeOnTheScreen();
  expect(screen.getByText('Archived · 1')).toBeOnTheScreen();
});

test('the actions sheet archives an item without a swipe', async () => {
  await openSaved([buildSavedNews({ title: 'Port closed' })]);

  fireEvent.press(await screen.findByLabelText('More actions: Port closed'));
  fireEvent.press(await screen.findByLabelText('Archive'));

  expect(await screen.findByText('Archived · 1')).toBeOnTheScreen();
});

test('an accessibility action unarchives an item', async () => {
  await openSaved([buildSavedNews({ title: 'Port closed' }, { state: 'archived' })]);
  fireEvent.press(await screen.findByText('Archived · 1'));

  await runAccessibilityAction('Port closed', 'Unarchive');

  expect(await screen.findByText('Saved · 1')).toBeOnTheScreen();
});

test('a confirmed delete removes the item', async () => {
  await openSaved([buildSavedNews({ title: 'Port closed' })]);

  await runAccessibilityAction('Port closed', 'Delete');
  fireEvent.press(await screen.findByLabelText('Delete'));

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('a cancelled delete keeps the item and its note', async () => {
  const app = await openSaved([buildSavedNews({ title: 'Port closed' }, { note: 'Verify' })]);

  await runAccessibilityAction('Port closed', 'Delete');
  fireEvent.press(await screen.findByLabelText('Cancel'));
  await app.launchAt('saved');

  expect(await screen.findByText('Verify')).toBeOnTheScreen();
});

test('search matches notes, whatever the accents and letter case', async () => {
  await openSaved([
    buildSavedNews({ title: 'Port closed' }, { note: 'Ask the Côte d’Ivoire desk' }),
    buildSavedNews({ title: 'Talks resume' }),
  ]);

  fireEvent.press(await screen.findByLabelText('Search items and notes'));
  fireEvent.changeText(screen.getByPlaceholderText('Search items and notes'), 'COTE');

  await screen.findByText('Saved · 1');
  expect(screen.getByText('Port closed')).toBeOnTheScreen();
});

test('a saved article opens offline', async () => {
  const app = await createAppWithSavedItems([
    buildSavedNews({ title: 'Port closed', summary: 'No ship has left since Monday.' }),
  ]);
  app.server.setOnline(false);
  await app.launchAt('saved');

  fireEvent.press(await screen.findByText('Port closed'));

  expect(await screen.findByText('No ship has left since Monday.')).toBeOnTheScreen();
});

test('saving works offline', async () => {
  const app = await openFeedWithItem('Port closed');
  act(() => app.server.setOnline(false));
  await app.launchAt('feed');

  fireEvent.press(await screen.findByLabelText('Save: Port closed'));
  await screen.findByLabelText('Remove from Saved: Port closed');
  await app.launchAt('saved');

  expect(await screen.findByText('Port closed')).toBeOnTheScreen();
});

test('a failed save is shown', async () => {
  const app = await openFeedWithItem('Port closed');
  await app.failWrites();

  fireEvent.press(screen.getByLabelText('Save: Port closed'));

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Save: Port closed')).toBeOnTheScreen();
});

test('a failed read is not shown as an empty list', async () => {
  const app = await createAppWithSavedItems([buildSavedNews()]);
  await app.database.execAsync('ALTER TABLE saved_items RENAME TO unreadable_items');

  await app.launchAt('saved');

  expect(await screen.findByText('Could not open your saved items')).toBeOnTheScreen();
});
