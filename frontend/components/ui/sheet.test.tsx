import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '@/testing/render';
import { Sheet } from './sheet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a long, slow pull', { points: 150, ms: 2000 }, 1],
  ['a flick', { points: 40, ms: 50 }, 1],
  ['a short, slow pull', { points: 40, ms: 600 }, 0],
  ['a shaky tap', { points: 8, ms: 10 }, 0],
  ['a push upward', { points: -150, ms: 100 }, 0],
])('%s on the top of a sheet (%j) closes it %i times', async (_, { points, ms }, closes) => {
  const onClose = jest.fn();
  renderInApp(<Sheet visible title="Sample" onClose={onClose} />);
  const grip = await screen.findByTestId('sheet-grip');
  fireEvent(grip, 'responderGrant', { nativeEvent: { pageY: 400, timestamp: 0 } });
  fireEvent(grip, 'responderRelease', { nativeEvent: { pageY: 400 + points, timestamp: ms } });
  expect(onClose).toHaveBeenCalledTimes(closes);
});
