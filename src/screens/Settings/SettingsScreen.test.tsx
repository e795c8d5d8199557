import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking, StatusBar} from 'react-native';

import {api, renderApp} from '../../../dev/testing/renderApp';

const chooseTurkish = async () => {
  fireEvent.press(screen.getByText('Language'));
  fireEvent.press(await screen.findByText('Türkçe'));
  await screen.findByText('Ayarlar');
};

it('saves the chosen language as the locale', async () => {
  await renderApp({link: 'settings'});

  await chooseTurkish();

  await waitFor(() => expect(api.records.currentUser.locale).toBe('tr'));
});

it('saves the device language as the locale until one is chosen', async () => {
  api.records.currentUser.locale = 'tr';

  await renderApp({link: 'settings'});

  await waitFor(() => expect(api.records.currentUser.locale).toBe('en'));
});

it('saves a language chosen offline after reconnecting', async () => {
  const services = await renderApp({link: 'settings'});
  act(() => services.connectivity.setOnline(false));
  await chooseTurkish();

  act(() => services.connectivity.setOnline(true));

  await waitFor(() => expect(api.records.currentUser.locale).toBe('tr'));
});

it.each([
  ['reader', 0],
  ['moderator', 1],
] as const)(
  'shows a %s %i links to the moderation queue',
  async (role, expectedCount) => {
    api.records.currentUser.role = role;

    await renderApp({link: 'settings'});

    expect(screen.queryAllByText('Moderation queue')).toHaveLength(
      expectedCount,
    );
  },
);

it('opens a server page in the app language', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const {apiUrl} = await renderApp({link: 'settings'});

  fireEvent.press(screen.getByText('Privacy notice'));

  expect(openUrl).toHaveBeenCalledWith(`${apiUrl}/privacy?locale=en`);
});

it('applies the chosen theme', async () => {
  await renderApp({link: 'settings'});

  fireEvent.press(screen.getByText('Theme'));
  fireEvent.press(await screen.findByText('Light'));

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
      'dark-content',
    ),
  );
});
