import {fireEvent, screen} from '@testing-library/react-native';

import {buildSanction} from '../../../dev/api/fixtures/moderation';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

const fillAppeal = async () => {
  api.records.ownSanctions.push(buildSanction());
  await renderApp({link: 'settings/sanctions'});
  await pressButton('Appeal');
  fireEvent.changeText(await screen.findByLabelText(/^Why/), 'A mistake');
};

it('offers no second appeal', async () => {
  await fillAppeal();

  await pressButton('Send appeal');

  await screen.findByText('Appeal under review');
  expect(screen.queryByRole('button', {name: 'Appeal'})).not.toBeOnTheScreen();
});

it('keeps the text when the appeal fails', async () => {
  api.failRoute('appealSanction');
  await fillAppeal();

  await pressButton('Send appeal');

  await screen.findByRole('button', {name: 'Try again'});
  expect(screen.getByDisplayValue('A mistake')).toBeOnTheScreen();
});
