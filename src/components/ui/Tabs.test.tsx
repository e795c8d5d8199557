import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {layout} from '../../theme/metrics';
import Tabs from './Tabs';

const TABS = [
  {value: 'chat', label: 'Chat'},
  {value: 'members', label: 'Members'},
];

it('scrolls the selected tab into view when an earlier tab widens', () => {
  render(<Tabs tabs={TABS} value="members" onChange={jest.fn()} />);

  fireEvent(screen.getByRole('tab', {name: 'Chat'}), 'layout', {
    nativeEvent: {layout: {width: 400}},
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: 400 - layout.touchTarget,
  });
});
