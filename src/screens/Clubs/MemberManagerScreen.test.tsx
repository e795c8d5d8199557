import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {storeClub, storeClubMember} from '../../../dev/testing/clubs';
import {pressButton, pressControl} from '../../../dev/testing/interactions';
import {api, renderApp, waitForSocket} from '../../../dev/testing/renderApp';
import type {
  Club,
  MembershipRole,
} from '../../services/api/generated/types.gen';

const openManager = (club: Club) =>
  renderApp({link: `clubs/${club.id}/members`});

const openRequests = async () => {
  const club = storeClub(
    {role: 'admin'},
    {visibility: 'approval', requestCount: 2},
  );
  const requests = ['Mert', 'Zeynep'].map(name =>
    storeClubMember(club, name, {state: 'requested'}),
  );
  await openManager(club);
  return requests;
};

const openMemberMenu = async (role: MembershipRole) => {
  const club = storeClub({role});
  storeClubMember(club, 'Mert');
  await openManager(club);
  await pressButton('Manage Mert');
};

it('accepts all requests at once', async () => {
  const requests = await openRequests();

  await pressControl('checkbox', 'Select all');
  await pressButton('Accept');

  await screen.findByText('No pending requests');
  expect(requests.map(request => request.state)).toEqual(['active', 'active']);
});

it('declines only the selected request', async () => {
  const requests = await openRequests();

  await pressControl('checkbox', 'Select Zeynep');
  await pressButton('Decline');

  await waitFor(() =>
    expect(requests.map(request => request.state)).toEqual([
      'requested',
      'left',
    ]),
  );
});

it('lists only the members that match the search', async () => {
  const club = storeClub({role: 'admin'});
  storeClubMember(club, 'Mert');
  storeClubMember(club, 'Zeynep');
  await openManager(club);
  await screen.findByText('Mert');

  fireEvent.changeText(screen.getByPlaceholderText('Search members'), 'zey');

  await waitFor(() => expect(screen.queryByText('Mert')).not.toBeOnTheScreen());
  expect(screen.getByText('Zeynep')).toBeOnTheScreen();
});

it('stays on the touched member list when a request arrives', async () => {
  const club = storeClub({role: 'admin'}, {visibility: 'approval'});
  storeClubMember(club, 'Mert');
  await openManager(club);
  fireEvent(await screen.findByText('Mert'), 'touchStart');
  await waitForSocket();

  club.requestCount = 7;
  api.emit('members:changed', {clubId: club.id});

  await screen.findByText('7');
  expect(screen.getByText('Mert')).toBeOnTheScreen();
});

it('shows the role of a promoted member', async () => {
  await openMemberMenu('owner');

  await pressButton('Make organiser');

  expect(await screen.findByText(/Organiser$/)).toBeOnTheScreen();
});

it('offers an admin no transfer of ownership', async () => {
  await openMemberMenu('admin');

  await screen.findByText('Remove from club');

  expect(screen.queryByText('Transfer ownership')).toBeNull();
});

it('offers no action on the owner', async () => {
  const club = storeClub({role: 'admin'});
  storeClubMember(club, 'Mert', {role: 'owner'});

  await openManager(club);

  await screen.findByText('Mert');
  expect(screen.queryByLabelText('Manage Mert')).toBeNull();
});

it('moves a removed member to the Removed tab', async () => {
  await openMemberMenu('admin');
  await pressButton('Remove from club');
  await screen.findByText('Remove from the club?');

  await pressButton('Remove from club');
  await pressControl('tab', 'Removed');

  expect(await screen.findByText('Allow back')).toBeOnTheScreen();
});

it('lets a removed member rejoin', async () => {
  const club = storeClub({role: 'admin'});
  const member = storeClubMember(club, 'Mert', {state: 'removed'});
  await openManager(club);

  await pressControl('tab', 'Removed');
  await pressButton('Allow back');

  await waitFor(() => expect(member.state).toBe('left'));
});

it('is closed to an ordinary member', async () => {
  await openManager(storeClub({}));

  expect(
    await screen.findByText('Only the club’s organisers can see this page.'),
  ).toBeOnTheScreen();
});
