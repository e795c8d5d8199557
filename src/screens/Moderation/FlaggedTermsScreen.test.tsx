import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

const renderTerms = async () => {
  api.records.currentUser.role = 'moderator';
  api.records.flaggedTerms.push('aptal');
  await renderApp({link: 'moderation/terms'});
};

it('adds a term in Turkish lower case', async () => {
  await renderTerms();
  fireEvent.changeText(await screen.findByLabelText('New term'), 'AKILSIZ');

  await pressButton('Add');

  expect(await screen.findByText('akılsız')).toBeOnTheScreen();
});

it('deletes a term', async () => {
  await renderTerms();

  await pressButton('Remove aptal');

  expect(await screen.findByText('The list is empty')).toBeOnTheScreen();
});
