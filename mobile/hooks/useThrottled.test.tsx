import { act, renderHook } from '@testing-library/react-native';
import { useThrottled } from './useThrottled';

test('a first change shows at once, and a run of them only once per pause, ending on the last', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook((value) => useThrottled(value, 500), { initialProps: 0 });
  const shown = [1, 2, 3, 4, 5].map((value) => {
    rerender(value);
    act(() => jest.advanceTimersByTime(150));
    return result.current;
  });
  expect(shown).toEqual([1, 1, 1, 4, 4]);
  act(() => jest.advanceTimersByTime(500));
  expect(result.current).toBe(5);
});
