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
