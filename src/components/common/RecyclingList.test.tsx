import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from './RecyclingList';

const createList = (items) => <RecyclingList data={items} renderItem={({ item }) => <Text>{item}</Text>} />;

jest.useFakeTimers();

it('ignores the layout event of a row that was removed before the event arrived', () => {
  render(createList(['first', 'second']));
  const { onLayout } = screen.root.find(
    (node) => node.type === 'View' && node.props.onLayout && node.props.style?.top > 0,
  ).props;

  screen.rerender(createList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 62 } } })).not.toThrow();
});

it('renders the remaining rows when a recycled cell points past the end of a shrunken list', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const items = ['first', 'second', 'third'];
  render(createList(items));

  // Shrinking the same array leaves FlashList's cells at their old indices, the state in which it throws.
  items.length = 1;
  screen.rerender(createList(items));

  expect(screen.getAllByText(/first|second|third/)).toHaveLength(1);
});

it("passes on an error of a row's own", () => {
  jest.spyOn(console, 'error').mockImplementation();
  const renderItem = () => {
    throw new Error('Row failed');
  };

  expect(() => render(<RecyclingList data={['first']} renderItem={renderItem} />)).toThrow('Row failed');
});
