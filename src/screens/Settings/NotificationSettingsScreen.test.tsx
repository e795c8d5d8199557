import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {api, renderApp} from '../../../dev/testing/renderApp';

const renderSettings = () => renderApp({link: 'settings/notifications'});

it('sends only the changed toggle', async () => {
  await renderSettings();

  fireEvent.press(
    await screen.findByRole('switch', {name: 'Events by e-mail'}),
  );

  await waitFor(() =>
    expect(api.getRequests('setNotificationSetting')[0]?.body).toEqual({
      category: 'events',
      isMailEnabled: false,
    }),
  );
});

it('restores a toggle that was not saved', async () => {
  api.failRoute('setNotificationSetting', {status: 0});
  await renderSettings();

  fireEvent.press(await screen.findByRole('switch', {name: /Likes/}));
  await screen.findByText('Couldn’t reach the server.');

  await waitFor(() =>
    expect(screen.getByRole('switch', {name: /Likes/})).toBeChecked(),
  );
});

it('says that an unverified address receives no mail', async () => {
  api.records.currentUser.emailVerifiedAt = null;

  await renderSettings();

  expect(
    await screen.findByText(/can’t send you notification e-mails/),
  ).toBeOnTheScreen();
});
