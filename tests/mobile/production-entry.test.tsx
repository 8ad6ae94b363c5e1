import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// These libraries require a native module that jest-expo does not provide.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-passkeys', () => ({}));

test('the production entry point renders Welcome with the native adapters', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://sorrel.example.com';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../apps/mobile/index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const App = getRootComponent();

  await renderAsync(<App />);

  expect(
    await screen.findByRole('button', { name: 'I have an invitation' }, { timeout: 20_000 }),
  ).toBeOnTheScreen();
});
