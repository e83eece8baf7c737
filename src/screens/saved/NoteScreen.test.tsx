import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildSavedNews, createAppWithSavedItems } from '@dev/testing/savedFixtures';
import { setAppState } from '@dev/testing/setAppState';

async function typeNote(text) {
  const app = await createAppWithSavedItems([buildSavedNews({}, { note: 'Old note' })]);
  await app.launchAt('saved');
  fireEvent.press(await screen.findByText('Old note'));
  fireEvent.changeText(await screen.findByDisplayValue('Old note'), text);
  return app;
}

test.each(['Done', 'Back'])('%s saves the note and returns to the list', async (label) => {
  await typeNote('Check insurer notices');

  fireEvent.press(screen.getByLabelText(label));

  expect(await screen.findByLabelText('Edit note: Check insurer notices')).toBeOnTheScreen();
});

test('a double tap on Done goes back once', async () => {
  await typeNote('Check insurer notices');
  const consoleError = jest.spyOn(console, 'error');
  const doneButton = screen.getByLabelText('Done');

  fireEvent.press(doneButton);
  fireEvent.press(doneButton);

  await screen.findByLabelText('Edit note: Check insurer notices');
  // React Navigation logs an error for a second, unhandled GO_BACK.
  expect(consoleError).not.toHaveBeenCalled();
});

test('input stops at 500 characters', async () => {
  await typeNote('a'.repeat(499));

  await userEvent.type(screen.getByLabelText('Note'), 'bc');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(/^a{499}b$/);
  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
});

test('the note is saved after a pause in typing', async () => {
  const app = await typeNote('Unfinished senten');

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await app.listNotes()).toEqual(['Unfinished senten']);
});

test('the note is saved at once when the app goes to the background', async () => {
  const app = await typeNote('Unfinished senten');

  await setAppState('background');

  expect(await app.listNotes()).toEqual(['Unfinished senten']);
});

test('a failed save keeps the typed text in the editor', async () => {
  const app = await typeNote('New note');
  await app.failWrites();

  fireEvent.press(screen.getByLabelText('Done'));
  fireEvent.press(await screen.findByLabelText('Keep editing'));

  expect(await screen.findByDisplayValue('New note')).toBeOnTheScreen();
});

test('discarding after a failed save keeps the stored note', async () => {
  const app = await typeNote('New note');
  await app.failWrites();

  fireEvent.press(screen.getByLabelText('Done'));
  fireEvent.press(await screen.findByLabelText('Discard changes'));

  expect(await screen.findByLabelText('Edit note: Old note')).toBeOnTheScreen();
});
