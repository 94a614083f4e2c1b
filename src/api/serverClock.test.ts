import { act, renderHook } from '@testing-library/react-native';

import { getServerTime, syncServerClock, useServerTime } from '@/api/serverClock';

beforeEach(() => jest.useFakeTimers());

test('server time advances with the monotonic timer and ignores the device clock', () => {
  syncServerClock('2027-03-01T14:59:00Z');

  jest.setSystemTime(new Date('2020-01-01T00:00:00Z'));
  jest.advanceTimersByTime(59_000);

  expect(new Date(getServerTime()).toISOString()).toBe('2027-03-01T14:59:59.000Z');
});

test('useServerTime updates on the boundary of its interval', () => {
  syncServerClock('2027-03-01T14:59:59Z');
  const { result } = renderHook(() => useServerTime(60_000));

  act(() => jest.advanceTimersByTime(1000));

  expect(new Date(result.current).toISOString()).toBe('2027-03-01T15:00:00.000Z');
});

test('useServerTime updates after a synchronization', () => {
  const { result } = renderHook(() => useServerTime(60_000));

  act(() => syncServerClock('2027-03-02T09:00:30Z'));

  expect(new Date(result.current).toISOString()).toBe('2027-03-02T09:00:30.000Z');
});
