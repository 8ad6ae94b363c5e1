import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener = (eventType, listener) => {
    if (eventType === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
});

/** `appState` is `active`, `inactive` or `background`. */
export async function setAppState(appState) {
  await act(async () => {
    AppState.currentState = appState;
    for (const listener of [...listeners]) listener(appState);
  });
}

/** Moves the app to the background and back. */
export async function foregroundApp() {
  await setAppState('background');
  await setAppState('active');
}
