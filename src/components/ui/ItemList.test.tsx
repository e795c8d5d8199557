import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {renderComponent} from '../../../dev/testing/renderComponent';
import AppText from './AppText';
import ItemList from './ItemList';

const ShrinkingList = () => {
  const [items, setItems] = useState([{id: 'Huzur'}, {id: 'Kar'}]);

  return (
    <ItemList
      items={items}
      renderItem={({item}) => (
        <AppText onPress={() => setItems(items.slice(0, 1))}>{item.id}</AppText>
      )}
    />
  );
};

// Fails without the FlashList patch in patches/.
it('ignores a layout event of a row that was removed', async () => {
  await renderComponent(<ShrinkingList />);
  const {onLayout} = screen.root.findAll(
    ({props}) => props.index === 1 && props.onLayout,
  )[0].props;
  const layoutEvent = {nativeEvent: {layout: {width: 390, height: 40}}};

  fireEvent.press(screen.getByText('Kar'));

  expect(() => onLayout(layoutEvent)).not.toThrow();
});
