import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {submitSignUpForm} from '../../dev/testing/authForms';
import {api, renderApp} from '../../dev/testing/renderApp';
import {openLink} from '../../dev/testing/systemEvents';

const findLinkedScreen = () => screen.findByRole('heading', {name: 'Outbox'});

const completeSignUp = async () => {
  fireEvent.press(screen.getByRole('button', {name: 'Create account'}));
  submitSignUpForm();
  fireEvent.press(
    await screen.findByRole('button', {name: 'I accept the rules'}),
  );
};

it('opens the link that cold-starts the app', async () => {
  await renderApp({link: 'outbox'});

  expect(await findLinkedScreen()).toBeOnTheScreen();
});

it('opens a cold-start link that the system delivers late', async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 200, 'derkenar://outbox')),
  );

  await renderApp();

  expect(await findLinkedScreen()).toBeOnTheScreen();
});

it('goes back from a cold-start link to the feed', async () => {
  await renderApp({link: 'outbox'});

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
});

it('opens a web link while the app is running', async () => {
  await renderApp();

  await openLink(`${api.url}/links/outbox`);

  expect(await findLinkedScreen()).toBeOnTheScreen();
});

it('returns to the existing tabs for a link to a tab', async () => {
  await renderApp({link: 'outbox'});

  await openLink('derkenar://clubs?tab=discover');

  expect(await screen.findByRole('tab', {name: 'Clubs'})).toBeSelected();
  expect(
    screen.getAllByRole('tab', {name: 'Feed', includeHiddenElements: true}),
  ).toHaveLength(1);
});

it('opens the feed for an unknown link', async () => {
  await renderApp({link: 'no/such/path'});

  expect(screen.getByRole('tab', {name: 'Feed'})).toBeSelected();
});

it('keeps a cold-start link through sign-up and rules acceptance', async () => {
  await renderApp({isSignedIn: false, link: 'outbox'});

  await completeSignUp();

  expect(await findLinkedScreen()).toBeOnTheScreen();
});

it('keeps a link that arrives while signed out', async () => {
  await renderApp({isSignedIn: false});
  await openLink('derkenar://outbox');

  await completeSignUp();

  expect(await findLinkedScreen()).toBeOnTheScreen();
});
