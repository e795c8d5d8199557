import {fireEvent, screen} from '@testing-library/react-native';

import {renderComponent} from '../../../dev/testing/renderComponent';
import ExpandableText from './ExpandableText';

const renderLines = async (lineCount: number) => {
  await renderComponent(<ExpandableText text="Review" maxLines={3} />);
  fireEvent(screen.getByText('Review'), 'textLayout', {
    nativeEvent: {lines: Array(lineCount).fill({})},
  });
};

it('has no button when the text fits', async () => {
  await renderLines(3);

  expect(screen.queryByRole('button', {name: 'More'})).toBeNull();
});

it('clamps text that overflows', async () => {
  await renderLines(4);

  expect(screen.getByText('Review')).toHaveProp('numberOfLines', 3);
});

it('expands on request', async () => {
  await renderLines(4);

  fireEvent.press(screen.getByRole('button', {name: 'More'}));

  expect(screen.getByText('Review').props.numberOfLines).toBeUndefined();
});
