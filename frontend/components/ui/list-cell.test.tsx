import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { ListCell } from './list-cell';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

const listOf = (rows) => (
  <FlashList data={rows} CellRendererComponent={ListCell} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('a layout event from a row that has since gone is ignored', () => {
  render(listOf(['one', 'two']));
  const { onLayout } = screen
    .UNSAFE_getAllByType(ListCell)
    .find(({ props }) => props.index === 1)
    .findByType(View).props;
  screen.rerender(listOf(['one']));
  expect(() =>
    act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 100, width: 400, height: 50 } } })),
  ).not.toThrow();
});
