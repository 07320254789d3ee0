import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { RevealRowContext } from '@/components/ui/reveal-row';
import { renderInApp } from '@/testing/render';
import { FoldedText } from './folded-text';

const PARAGRAPH = 'Study notes for the test. '.repeat(23).trim();
const control = (name) => screen.queryByRole('button', { name });

/** Android rounds a height up to whole device pixels; iOS to thirds of a point. */
function heightOf(lines, fontScale) {
  const density = Platform.OS === 'android' ? 2.625 : 3;
  return Math.ceil(lines * 22 * fontScale * density) / density;
}

/** Sends both texts the events that the platform would, for a text that takes this many lines in full. */
function layOut(fullLines, fontScale = 1) {
  for (const node of [screen.getByTestId('text'), screen.getByTestId('fold-twin', { includeHiddenElements: true })]) {
    const drawn = Math.min(fullLines, node.props.numberOfLines ?? Infinity);
    // Both report lines after clamping, and Android can report one more than it drew.
    const lines = Array.from({ length: Platform.OS === 'android' ? drawn + 1 : drawn }, () => ({ text: '' }));
    act(() => {
      node.props.onTextLayout?.({ nativeEvent: { lines } });
      node.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 320, height: heightOf(drawn, fontScale) } } });
    });
  }
}

test('it is clamped from the first frame, with no control until it is measured', () => {
  renderInApp(<FoldedText id="first" text={PARAGRAPH} testID="text" />);
  expect(screen.getByTestId('text').props.numberOfLines).toBe(5);
  expect(control('See more')).toBeNull();
});

describe.each([0.85, 1, 1.3, 2])('at font scale %d', (fontScale) => {
  test.each([
    [1, false],
    [5, false],
    [6, true],
    [14, true],
  ])('%d lines: See more is %s', (lines, shown) => {
    renderInApp(<FoldedText id="sized" text={PARAGRAPH} testID="text" />);
    layOut(lines, fontScale);
    expect(control('See more') !== null).toBe(shown);
  });
});

test('a rotation that makes it fit takes the control away, folded or not', () => {
  renderInApp(<FoldedText id="rotated" text={PARAGRAPH} testID="text" />);
  layOut(9);
  layOut(4);
  expect(control('See more')).toBeNull();
  layOut(9);
  fireEvent.press(control('See more'));
  layOut(9);
  expect(control('See less')).toBeExpanded();
  layOut(4);
  expect(control('See less')).toBeNull();
});

test('expansion stays with its post when the cell is recycled', () => {
  renderInApp(<FoldedText id="one" text={PARAGRAPH} testID="text" />);
  layOut(12);
  fireEvent.press(control('See more'));
  expect(screen.getByTestId('text').props.numberOfLines).toBeUndefined();

  screen.rerender(<FoldedText id="two" text={`${PARAGRAPH}!`} testID="text" />);
  layOut(12);
  expect(control('See more')).toBeCollapsed();

  screen.rerender(<FoldedText id="one" text={PARAGRAPH} testID="text" />);
  expect(screen.getByTestId('text').props.numberOfLines).toBeUndefined();
});

test('only collapsing brings the row back into view', () => {
  const reveal = jest.fn();
  renderInApp(
    <RevealRowContext value={reveal}>
      <FoldedText id="reveal" text={PARAGRAPH} testID="text" />
    </RevealRowContext>,
  );
  layOut(12);
  fireEvent.press(control('See more'));
  layOut(12);
  expect(reveal).not.toHaveBeenCalled();
  fireEvent.press(control('See less'));
  expect(reveal).toHaveBeenCalledTimes(1);
});

test('a screen reader finds the text once, and a link opens its whole address', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderInApp(<FoldedText id="link" text="Notes at www.example.com/notes?week=3" testID="text" />);
  expect(screen.getAllByText(/Notes at/)).toHaveLength(1);
  fireEvent.press(screen.getByRole('link'));
  expect(openURL).toHaveBeenCalledWith('https://www.example.com/notes?week=3');
});
