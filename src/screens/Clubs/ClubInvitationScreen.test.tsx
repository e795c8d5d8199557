import {fireEvent, screen, within} from '@testing-library/react-native';

import {INVITATION_CODE} from '../../../dev/api/routes/clubs';
import {storeClub} from '../../../dev/testing/clubs';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';
import type {Club} from '../../services/api/generated/types.gen';

const storeInvitation = (club: Club) =>
  api.records.invitations.push({id: INVITATION_CODE, clubId: club.id});

it('joins the club of an opened link', async () => {
  storeInvitation(storeClub(null, {visibility: 'approval'}));
  await renderApp({link: `invitations/${INVITATION_CODE}`});

  await pressButton('Join the club');

  await screen.findByText('About and rules');
  expect(screen.queryByText('Request to join')).toBeNull();
});

it('accepts a typed code in any case, with a hyphen', async () => {
  storeInvitation(storeClub(null));
  await renderApp({link: 'invitations'});

  await fillField('Invitation code', ' ktap-2345');
  await pressButton('Continue');

  expect(
    await screen.findByText('You’re invited to this club'),
  ).toBeOnTheScreen();
});

it('keeps an unknown code for correction', async () => {
  await renderApp({link: 'invitations/AAAA2222'});

  await pressButton('Enter a code');

  expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue(
    'AAAA2222',
  );
});

it('lets an admin create an invitation and share its link', async () => {
  const {sharing} = await renderApp({
    link: `clubs/${storeClub({role: 'admin'}).id}`,
  });

  await pressButton('Invite');
  await pressButton('Create invitation');
  await pressButton('Share link');

  expect(sharing.shareLink).toHaveBeenCalledWith({
    url: `${api.url}/links/invitations/${INVITATION_CODE}`,
    message: expect.stringContaining('KTAP-2345'),
  });
});

it('lets an admin revoke the invitation', async () => {
  const club = storeClub({role: 'admin'});
  storeInvitation(club);
  await renderApp({link: `clubs/${club.id}`});
  await pressButton('Invite');
  await pressButton('Revoke invitation');

  const dialog = await screen.findByLabelText('Revoke this invitation?');
  fireEvent.press(within(dialog).getByText('Revoke invitation'));

  expect(await screen.findByText('Create invitation')).toBeOnTheScreen();
});
