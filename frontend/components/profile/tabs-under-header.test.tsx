import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ScrollView, Text } from 'react-native';
import { renderInApp } from '@/testing/render';
import { PaneList } from './pane-list';
import { TabsUnderHeader } from './tabs-under-header';

const HEADER_HEIGHT = 300;
const list = { items: [], loading: false, error: null, hasMore: false, refreshing: false, loadMore() {} };
const tabs = ['Posts', 'Listings'].map((name) => ({
  value: name,
  label: name,
  content: <PaneList testID={name} list={list} empty={<Text>No {name}</Text>} renderItem={() => null} />,
}));

function Tabs() {
  const [value, setValue] = useState('Posts');
  return <TabsUnderHeader header={<Text>Header</Text>} tabs={tabs} value={value} onChange={setValue} />;
}

function scroll(name, y) {
  fireEvent.scroll(screen.getByTestId(name), { nativeEvent: { contentOffset: { x: 0, y } } });
}

/** Opens a tab, and returns where its list was sent. */
function open(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  return ScrollView.prototype.scrollTo.mock.lastCall[0].y;
}

beforeEach(() => {
  jest.useFakeTimers();
  renderInApp(<Tabs />);
  fireEvent(screen.getByText('Header'), 'layout', { nativeEvent: { layout: { height: HEADER_HEIGHT } } });
});
afterEach(() => jest.useRealTimers());

test('a half-scrolled header stays where it is across tabs, and only one tab can be reached', () => {
  scroll('Posts', 120);
  expect(open('Listings')).toBe(120);
  expect(screen.getByText('No Listings')).toBeOnTheScreen();
  expect(screen.queryByText('No Posts')).toBeNull();
});

test('past the header, one copy of the tabs stays, and each list keeps its own place', () => {
  scroll('Posts', 2000);
  expect(screen.getAllByRole('tab')).toHaveLength(2);
  expect(open('Listings')).toBe(HEADER_HEIGHT);
  scroll('Listings', 0);
  expect(open('Posts')).toBe(2000);
});
