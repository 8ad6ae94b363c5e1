import { getCalendars } from 'expo-localization';

import { createNativeClock } from './native-clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test("the time zone follows the system's setting without a restart", () => {
  const clock = createNativeClock();
  getCalendars
    .mockReturnValueOnce([{ timeZone: 'America/New_York' }])
    .mockReturnValueOnce([{ timeZone: 'Europe/Berlin' }]);

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['America/New_York', 'Europe/Berlin']);
});

test("a zone name that Intl rejects is replaced by the engine's default zone", () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Unknown/Zone' }]);

  expect(createNativeClock().getTimeZone()).toBe(
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
});
