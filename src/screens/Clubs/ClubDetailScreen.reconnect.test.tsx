import {screen} from '@testing-library/react-native';

import {buildMembership} from '../../../dev/api/fixtures/clubs';
import {storeClub, storeEvent} from '../../../dev/testing/clubs';
import {storeNote, storeReading} from '../../../dev/testing/readings';
import {api, renderApp, waitForSocket} from '../../../dev/testing/renderApp';

const renderClub = async () => {
  const reading = storeReading();
  const club = storeClub({}, {currentReading: reading});
  await renderApp({link: `clubs/${club.id}`});
  await screen.findByText('No upcoming events');
  await screen.findByText(/146/);
  await waitForSocket();
  return {club, reading};
};

it('shows a removal that the socket missed', async () => {
  const {club} = await renderClub();
  club.membership = buildMembership({state: 'removed'});

  api.disconnectSockets();

  expect(await screen.findByText(/You were removed/)).toBeOnTheScreen();
});

it('shows an event that the socket missed', async () => {
  const {club} = await renderClub();
  const event = storeEvent({club});

  api.disconnectSockets();

  expect(await screen.findByText(event.title)).toBeOnTheScreen();
});

it('shows a call that the socket missed', async () => {
  const {club} = await renderClub();
  api.records.clubCalls.push({
    clubId: club.id,
    isActive: true,
    participantCount: 0,
  });

  api.disconnectSockets();

  expect(await screen.findByText('Call in progress')).toBeOnTheScreen();
});

it('counts a note that the socket missed', async () => {
  const {reading} = await renderClub();
  storeNote(reading);

  api.disconnectSockets();

  expect(await screen.findByText('Margin notes · 1')).toBeOnTheScreen();
});
