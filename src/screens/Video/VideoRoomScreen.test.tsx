import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, BackHandler} from 'react-native';

import {api, renderApp} from '../../../dev/testing/renderApp';
import type {PageMessage} from '../../services/videoRoomProtocol';
import {openLinkPath} from '../../stores/linkStore';

const link = 'call?eventId=event-1';
const JOINED_MESSAGE: PageMessage = {
  type: 'joined',
  deviceState: {isMicrophoneOn: false, isCameraOn: true},
};

const getPageOptions = () => {
  const [, fragment] = screen.getByTestId('web-view').props.url.split('#');
  return Object.fromEntries(new URLSearchParams(fragment));
};

const expectPageOptions = (expected: Record<string, string>) =>
  waitFor(() => expect(getPageOptions()).toMatchObject(expected));

const postFromPage = async (message: PageMessage) =>
  fireEvent(
    await screen.findByTestId('web-view'),
    'message',
    JSON.stringify(message),
  );

const renderWithoutPermissions = async () => {
  const services = await renderApp();
  services.permissions.setStatus('microphone', 'denied');
  services.permissions.setStatus('camera', 'denied');
  act(() => openLinkPath(link));
  return services;
};

it('opens the room with a ticket in the fragment', async () => {
  await renderApp({link});

  await expectPageOptions({ticket: 'ticket-1', isRejoin: 'false'});
});

it('offers a back button until the page has loaded', async () => {
  await renderApp({link});
  const webView = await screen.findByTestId('web-view');
  const backButton = screen.getByRole('button', {name: 'Back'});

  fireEvent(webView, 'load');

  expect(backButton).not.toBeOnTheScreen();
});

it('opens the room listen-only when permission is denied', async () => {
  await renderWithoutPermissions();

  await expectPageOptions({canUseMicrophone: 'false', canUseCamera: 'false'});
});

it('opens Settings when the page asks for it', async () => {
  const services = await renderApp({link});

  await postFromPage({type: 'settingsRequested'});

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

it('rejoins with the microphone after it was allowed in Settings', async () => {
  const services = await renderWithoutPermissions();
  await postFromPage(JOINED_MESSAGE);

  services.permissions.setStatus('microphone', 'granted');
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('active')),
  );

  await expectPageOptions({canUseMicrophone: 'true', isRejoin: 'true'});
});

it('rejoins with a new ticket and the same device state after a drop', async () => {
  await renderApp({link});
  await postFromPage(JOINED_MESSAGE);

  await postFromPage({type: 'ticketRequested'});

  await expectPageOptions({
    ticket: 'ticket-2',
    isRejoin: 'true',
    isMicrophoneOn: 'false',
    isCameraOn: 'true',
  });
});

it('rejoins when the connection returns', async () => {
  const services = await renderApp({link});
  await postFromPage(JOINED_MESSAGE);
  act(() => services.connectivity.setOnline(false));
  await postFromPage({type: 'ticketRequested'});
  await screen.findByText(/rejoin as soon as/);

  act(() => services.connectivity.setOnline(true));

  await expectPageOptions({ticket: 'ticket-2', isRejoin: 'true'});
});

it('says that video is unavailable offline', async () => {
  const services = await renderApp();
  act(() => services.connectivity.setOnline(false));

  act(() => openLinkPath(link));

  await waitFor(() =>
    expect(screen.getByText('Video is unavailable offline')).toBeOnTheScreen(),
  );
});

it.each([
  ['video_not_open', 'The room isn’t open yet'],
  ['video_rsvp_required', 'Seats are limited'],
  ['members_only', 'Members only'],
])('explains the refusal %s', async (code, expectedTitle) => {
  api.failRoute('createEventVideoTicket', {status: 403, code});

  await renderApp({link});

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('replaces the page with the reason when the user is removed', async () => {
  await renderApp({link});
  await postFromPage(JOINED_MESSAGE);

  await postFromPage({
    type: 'refused',
    error: {code: 'removed_from_call', message: '', suspendedUntil: null},
  });

  expect(screen.getByText('You were removed')).toBeOnTheScreen();
  expect(screen.queryByTestId('web-view')).toBeNull();
});

it('retries with a new ticket when the page failed to load', async () => {
  await renderApp({link});
  fireEvent(await screen.findByTestId('web-view'), 'error');

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  await expectPageOptions({ticket: 'ticket-2'});
});

it('asks before the back button leaves a call', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({link});
  await postFromPage(JOINED_MESSAGE);

  act(() => {
    addListener.mock.lastCall?.[1]({type: 'hardwareBackPress', timeStamp: 0});
  });

  expect(await screen.findByText('Leave the call?')).toBeOnTheScreen();
});
