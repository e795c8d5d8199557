import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildPostAuthor} from '../../../dev/api/fixtures/posts';
import {storeEvent} from '../../../dev/testing/clubs';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp, waitForSocket} from '../../../dev/testing/renderApp';
import type {ClubEvent} from '../../services/api/generated/types.gen';
import {buildMapUrl} from '../../utils/events';

const openEvent = (event: ClubEvent) => renderApp({link: `events/${event.id}`});

it('shows the saved answer', async () => {
  await openEvent(storeEvent());

  await pressButton('Going');

  expect(await screen.findByLabelText('Your answer: Going')).toBeOnTheScreen();
});

it('offers the waitlist when the event is full', async () => {
  api.failRoute('setRsvp', {status: 409, code: 'event_full'});
  await openEvent(storeEvent({capacity: 1, goingCount: 1}));
  await pressButton('Going');
  await screen.findByText('Event full');

  await pressButton('Join the waitlist');

  expect(
    await screen.findByText('You’re number 1 on the waitlist'),
  ).toBeOnTheScreen();
});

it('leaves the waitlist', async () => {
  await openEvent(storeEvent({waitlistPosition: 2}));

  await pressButton('Leave the waitlist');

  expect(await screen.findByText('Not going')).toBeOnTheScreen();
});

it('asks a non-member to join the club', async () => {
  await openEvent(storeEvent({viewerRole: null, location: null}));

  expect(await screen.findByText('Join the club to RSVP')).toBeOnTheScreen();
});

it('takes no answer for a past event', async () => {
  await openEvent(storeEvent({startsAt: '2020-01-01T10:00:00Z'}));

  await screen.findByText('This event has ended.');

  expect(screen.queryByText('Going')).toBeNull();
});

it('opens the location in the maps app', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openEvent(storeEvent({location: 'Moda'}));

  await pressButton(/Open in maps/);

  expect(Linking.openURL).toHaveBeenCalledWith(buildMapUrl('Moda'));
});

it('shares the link of the event', async () => {
  const event = storeEvent();
  const {sharing} = await openEvent(event);

  await pressButton('Share');

  expect(sharing.shareLink).toHaveBeenCalledWith(
    expect.objectContaining({url: `${api.url}/links/events/${event.id}`}),
  );
});

it('lets an admin cancel the event after a confirmation', async () => {
  await openEvent(storeEvent({viewerRole: 'admin'}));
  await pressButton('More options');
  await pressButton('Cancel event');
  await screen.findByText('Cancel this event?');

  await pressButton('Cancel event');

  expect(
    await screen.findByText('This event was cancelled.'),
  ).toBeOnTheScreen();
});

it('offers a member only the report action', async () => {
  await openEvent(storeEvent());

  await pressButton('More options');

  expect(await screen.findByText('Report')).toBeOnTheScreen();
  expect(screen.queryByText(/(Edit|Duplicate|Cancel) event/)).toBeNull();
});

it('lets the owner report an event that another admin wrote', async () => {
  await openEvent(storeEvent({viewerRole: 'owner', isViewerAuthor: false}));

  await pressButton('More options');

  expect(await screen.findByText('Report')).toBeOnTheScreen();
});

it('shows a change that another user makes', async () => {
  const event = storeEvent();
  await openEvent(event);
  await screen.findByText(event.title);
  await waitForSocket();

  event.location = 'Kuzguncuk';
  api.emit('club:changed', {clubId: event.clubId});

  expect(await screen.findByText('Kuzguncuk')).toBeOnTheScreen();
});

it('opens the list of attendees', async () => {
  await openEvent(
    storeEvent({
      goingCount: 1,
      attendeePreview: [buildPostAuthor({displayName: 'Zeynep Er'})],
    }),
  );

  await pressButton(/1 person is going/);

  expect(await screen.findByText('Zeynep Er')).toBeOnTheScreen();
});
