import {fireEvent, screen} from '@testing-library/react-native';

import {buildProfile} from '../../../dev/api/fixtures/users';
import {api, renderApp} from '../../../dev/testing/renderApp';

it('suggests users before anything is typed', async () => {
  api.records.profiles.push(buildProfile());

  await renderApp({link: 'user-search'});

  expect(await screen.findByText('Mert Kaya')).toBeOnTheScreen();
  expect(api.getRequests('searchUsers')).toHaveLength(0);
});

it('searches once for a burst of keystrokes', async () => {
  await renderApp({link: 'user-search'});

  for (const text of ['ı', 'ış', 'ışı']) {
    fireEvent.changeText(screen.getByPlaceholderText('Name or handle'), text);
  }
  await screen.findByText('No reader found');

  expect(api.getRequests('searchUsers')).toMatchObject([{query: {q: 'ışı'}}]);
});
