import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp} from '../../dev/testing/renderApp';

jest.mock('../screens/Feed/OutboxScreen', () => () => {
  throw new Error('Rendering failed.');
});

it('lets the user leave a screen that failed to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({link: 'outbox'});
  await screen.findByText('That didn’t work');

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
});
