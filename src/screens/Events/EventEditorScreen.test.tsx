import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {storeClub, storeEvent} from '../../../dev/testing/clubs';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

const STARTS_AT = '2100-01-14T17:00:00.000Z';

const openEditor = (query: string) =>
  renderApp({
    link: `clubs/${storeClub({role: 'admin'}).id}/event-editor?${query}`,
  });

const openNewOnlineEvent = async () => {
  await openEditor(`startsAt=${STARTS_AT}`);
  await fillField('Title', 'Meeting');
  await pressControl('radio', 'Online meetup');
};

const pickTime = async (label: string, time: string) => {
  await pressButton(`${label}: time`);
  fireEvent(
    await screen.findByTestId('date-time-picker'),
    'confirm',
    new Date(time),
  );
};

const submitNewEvent = async () => {
  await pressButton('Create event');
  await screen.findByText('Not going');
  return api.getRequests('createEvent')[0]?.body;
};

it('is closed to an ordinary member', async () => {
  await renderApp({link: `clubs/${storeClub({}).id}/event-editor`});

  expect(await screen.findByText(/^Only the club’s/)).toBeOnTheScreen();
});

it('starts at the time that the link gives', async () => {
  await openNewOnlineEvent();

  expect(await submitNewEvent()).toMatchObject({startsAt: STARTS_AT});
});

it('keeps the duration when the start moves', async () => {
  await openNewOnlineEvent();

  await pickTime('Starts', '2100-01-14T19:00:00Z');

  expect(await submitNewEvent()).toMatchObject({
    endsAt: '2100-01-14T20:30:00.000Z',
  });
});

it('refuses an end that is not after the start', async () => {
  await openNewOnlineEvent();

  await pickTime('Ends', STARTS_AT);
  await pressButton('Create event');

  expect(
    await screen.findByText('The end must be after the start.'),
  ).toBeOnTheScreen();
});

it('clears the error of an early end when the start moves before it', async () => {
  await openNewOnlineEvent();
  await pickTime('Ends', '2100-01-14T16:00:00Z');
  await pressButton('Create event');
  const error = await screen.findByText('The end must be after the start.');

  await pickTime('Starts', '2100-01-14T15:00:00Z');

  await waitFor(() => expect(error).not.toBeOnTheScreen());
});

it('requires a location for a meetup', async () => {
  await openNewOnlineEvent();

  await pressControl('radio', 'Meetup');
  await pressButton('Create event');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

it('creates an online workshop without a location', async () => {
  await openNewOnlineEvent();

  await pressControl('radio', 'Workshop');
  await pressControl('radio', 'Online');

  expect(await submitNewEvent()).toMatchObject({
    kind: 'workshop',
    isOnline: true,
    location: null,
  });
});

it('asks before saving a flagged term', async () => {
  api.records.flaggedTerms.push('aptal');
  await openNewOnlineEvent();
  await fillField('Description', 'Aptal');

  await pressButton('Create event');

  expect(
    await screen.findByText('Want to take another look?'),
  ).toBeOnTheScreen();
});

it('duplicates an event one week later', async () => {
  const source = storeEvent({
    viewerRole: 'admin',
    startsAt: STARTS_AT,
    capacity: 8,
  });

  await openEditor(`sourceEventId=${source.id}`);

  expect(await submitNewEvent()).toMatchObject({
    title: source.title,
    capacity: 8,
    startsAt: '2100-01-21T17:00:00.000Z',
  });
});

it('saves only the changed fields', async () => {
  await openEditor(
    `eventId=${storeEvent({viewerRole: 'admin', capacity: 8}).id}`,
  );
  await fillField('Capacity', '');

  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('updateEvent')[0]?.body).toEqual({capacity: null}),
  );
});

it('explains a capacity that the server refuses', async () => {
  api.failRoute('updateEvent', {status: 409, code: 'capacity_too_low'});
  await openEditor(`eventId=${storeEvent({viewerRole: 'admin'}).id}`);
  await fillField('Capacity', '1');

  await pressButton('Save');

  expect(
    await screen.findByText(/lower than the number of people going/),
  ).toBeOnTheScreen();
});
