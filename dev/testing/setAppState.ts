import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

afterEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}
