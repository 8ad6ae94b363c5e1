import { createDeviceMonitor } from './device-monitor';

function startMonitor(now) {
  jest.useFakeTimers({ now: new Date(now) });
  const clock = { getNow: () => new Date(), getTimeZone: jest.fn(() => 'America/New_York') };
  const monitor = createDeviceMonitor({ clock, network: { subscribe: () => jest.fn() } });
  monitor.start();
  return { clock, getState: monitor.store.getState };
}

test('the current date changes at local midnight', () => {
  const { getState } = startMonitor('2027-01-13T23:59:30-05:00');
  expect(getState().currentDate).toBe('2027-01-13');

  jest.advanceTimersByTime(30_000);

  expect(getState().currentDate).toBe('2027-01-14');
});

test('the current date follows a time zone change within a minute', () => {
  const { clock, getState } = startMonitor('2027-01-13T20:00:00-05:00');

  clock.getTimeZone.mockReturnValue('Europe/Berlin');
  jest.advanceTimersByTime(60_000);

  expect(getState()).toMatchObject({ currentDate: '2027-01-14', timeZone: 'Europe/Berlin' });
});
