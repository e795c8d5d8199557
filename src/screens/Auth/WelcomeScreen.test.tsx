import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp, restartApp} from '../../../dev/testing/renderApp';

it('switches the language', async () => {
  await renderApp({isSignedIn: false});

  fireEvent.press(screen.getByRole('button', {name: 'Türkçe'}));

  expect(
    await screen.findByRole('button', {name: 'Hesap oluştur'}),
  ).toBeOnTheScreen();
});

it('keeps the chosen language after a restart', async () => {
  const services = await renderApp({isSignedIn: false});
  fireEvent.press(screen.getByRole('button', {name: 'Türkçe'}));

  await restartApp(services);

  expect(screen.getByRole('button', {name: 'Hesap oluştur'})).toBeOnTheScreen();
});
