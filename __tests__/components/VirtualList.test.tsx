import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import VirtualList from '../../src/components/layout/VirtualList';
import VirtualListCell from '../../src/components/layout/VirtualListCell';

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 60 } },
};

function createList(names: string[]) {
  return (
    <VirtualList
      data={names}
      keyExtractor={name => name}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function getCellLayoutHandler(text: string) {
  return screen.getByText(text).parent?.props.onLayout;
}

it.each([
  ['was removed', ['first']],
  ['moved to a lower index', ['last']],
  ['was removed with all other rows', []],
])('ignores a late layout event of a row that %s', async (_, names) => {
  await render(createList(['first', 'last']));
  const handleLayout = getCellLayoutHandler('last');

  await screen.rerender(createList(names));

  await act(() => expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow());
});

it('reports the layout of a cell that still shows its index', async () => {
  const onLayout = jest.fn();
  await render(
    <VirtualListCell index={0} onLayout={onLayout}>
      <Text>first</Text>
    </VirtualListCell>,
  );

  getCellLayoutHandler('first')(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});
