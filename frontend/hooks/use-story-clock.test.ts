import { act, renderHook } from '@testing-library/react-native';
import { useStoryClock } from './use-story-clock';

jest.useFakeTimers();
const wait = (milliseconds) => act(() => jest.advanceTimersByTime(milliseconds));

test('an image has five seconds of running time, however long it waits or is paused', () => {
  const onEnd = jest.fn();
  const { result, rerender } = renderHook((running) => useStoryClock(running, onEnd), { initialProps: false });
  for (const [running, milliseconds] of [
    [false, 9000],
    [true, 2500],
    [false, 9000],
  ]) {
    rerender(running);
    wait(milliseconds);
  }
  expect(result.current).toBe(0.5);

  rerender(true);
  wait(2450);
  expect(onEnd).not.toHaveBeenCalled();
  wait(50);
  wait(5000);
  expect(onEnd).toHaveBeenCalledTimes(1);
});
