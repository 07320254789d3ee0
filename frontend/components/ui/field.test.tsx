import { screen } from '@testing-library/react-native';
import { renderInApp } from '@/testing/render';
import { Field } from './field';

test('the counter counts a joined emoji as one character, and appears only near the limit', () => {
  renderInApp(<Field label="Bio" limit={10} value="Hi" />);
  expect(screen.queryByText(/\/ 10/)).toBeNull();
  screen.rerender(<Field label="Bio" limit={10} value={'👩‍👩‍👧'.repeat(9)} />);
  expect(screen.getByText('9 / 10')).toBeOnTheScreen();
});
