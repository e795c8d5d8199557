import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {FAKE_PUSH_TOKEN} from '../../dev/push/createFakePushService';
import {api, renderApp} from '../../dev/testing/renderApp';

const EVENT = {id: 'event-id', title: 'January meeting'};

it('registers the device token', async () => {
  await renderApp();

  await waitFor(() =>
    expect(api.getRequests('registerDevice')).toMatchObject([
      {body: {token: FAKE_PUSH_TOKEN}},
    ]),
  );
});

it('opens the subject of a push from its banner', async () => {
  const {push} = await renderApp();

  act(() => push.emitEventCancelled(EVENT));
  fireEvent.press(await screen.findByText('Event cancelled'));

  await waitFor(() =>
    expect(api.getRequests('getEvent')[0]?.path).toEqual({eventId: EVENT.id}),
  );
});

it("shows an event's start in device time", async () => {
  const {push} = await renderApp();
  const startsAt = new Date('2027-01-14T20:30').toISOString();

  act(() => push.emitEventCancelled({...EVENT, startsAt}));

  expect(await screen.findByText(/14 January 2027, 20:30/)).toBeOnTheScreen();
});

it('dismisses the banner', async () => {
  const {push} = await renderApp();
  act(() => push.emitEventCancelled(EVENT));

  fireEvent.press(await screen.findByRole('button', {name: 'Dismiss'}));

  await waitFor(() =>
    expect(screen.queryByText('Event cancelled')).not.toBeOnTheScreen(),
  );
});

it.each([
  ['conversations/1', 'conversations/1', 0],
  ['conversations/1', 'conversations/2', 1],
  ['clubs/1?tab=chat', 'clubs/1?tab=chat', 0],
  ['clubs/1', 'clubs/1?tab=chat', 1],
])(
  'on %s, a push for %s shows %i banners',
  async (openLink, link, expectedCount) => {
    const {push} = await renderApp({link: openLink});

    act(() =>
      push.emitMessage({kind: 'mentioned', title: 'Mert', body: 'Hello', link}),
    );

    expect(screen.queryAllByText('Hello')).toHaveLength(expectedCount);
  },
);
