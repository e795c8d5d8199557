import {screen, waitFor} from '@testing-library/react-native';

import {storeClub} from '../../../dev/testing/clubs';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

const openNewClub = async (name: string) => {
  await renderApp({link: 'club-editor'});
  await fillField('Club name', name);
};

it('refuses a name of two characters', async () => {
  await openNewClub('ab');

  await pressButton('Create club');

  expect(
    await screen.findByText('Use at least 3 characters.'),
  ).toBeOnTheScreen();
});

it('creates the club with its uploaded cover and opens it', async () => {
  await openNewClub('Şiir Saati');
  await pressControl('radio', 'Approval required');
  await pressButton('Add a cover photo');
  await pressButton(/gallery/i);
  await screen.findByText('Change the cover');

  await pressButton('Create club');

  await screen.findByText('About and rules');
  expect(api.getRequests('createClub')[0]?.body).toMatchObject({
    name: 'Şiir Saati',
    visibility: 'approval',
    coverKey: expect.any(String),
  });
});

it('retries a failed creation under the same idempotency key', async () => {
  api.failRoute('createClub');
  await openNewClub('Şiir Saati');
  await pressButton('Create club');
  await screen.findByText('Try again');
  api.resetRoute('createClub');

  await pressButton('Try again');

  await screen.findByText('About and rules');
  const keys = api
    .getRequests('createClub')
    .map(({headers}) => headers['idempotency-key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('saves only the changed fields', async () => {
  await renderApp({
    link: `club-editor?clubId=${storeClub({role: 'admin'}).id}`,
  });
  await fillField('Club rules', 'Be kind');

  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('updateClub')[0]?.body).toEqual({rules: 'Be kind'}),
  );
});

it('warns that opening the club accepts its requests', async () => {
  const club = storeClub(
    {role: 'owner'},
    {visibility: 'approval', requestCount: 2},
  );
  await renderApp({link: `club-editor?clubId=${club.id}`});

  await pressControl('radio', 'Open');

  expect(
    await screen.findByText('Saving will accept 2 pending requests.'),
  ).toBeOnTheScreen();
});

it.each(['Club name', 'Description', 'Club rules'])(
  'asks before saving a flagged term in %s',
  async label => {
    api.records.flaggedTerms.push('aptal');
    await renderApp({
      link: `club-editor?clubId=${storeClub({role: 'admin'}).id}`,
    });
    await fillField(label, 'Aptal');

    await pressButton('Save');
    await screen.findByText('Want to take another look?');
    expect(api.getRequests('updateClub')).toHaveLength(0);
    await pressButton('Send anyway');

    await waitFor(() => expect(api.getRequests('updateClub')).toHaveLength(1));
  },
);
