import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildNotification} from '../../../dev/api/fixtures/notifications';
import {buildProfile} from '../../../dev/api/fixtures/users';
import {api, renderApp, waitForSocket} from '../../../dev/testing/renderApp';

it('updates the badge when the server announces a change', async () => {
  await renderApp();
  await waitForSocket();

  api.records.notifications.push(buildNotification());
  api.emit('notifications:changed', {});

  expect(
    await screen.findByRole('button', {name: 'Notifications, 1 unread'}),
  ).toBeOnTheScreen();
});

it('marks the inbox read up to the newest notification shown', async () => {
  const createdAt = '2026-03-01T09:00:00.123456Z';
  api.records.notifications.push(
    buildNotification({createdAt}),
    buildNotification(),
  );

  await renderApp({link: 'notifications'});

  await waitFor(() =>
    expect(api.getRequests('markNotificationsRead')).toMatchObject([
      {body: {until: createdAt}},
    ]),
  );
});

it('keeps the new mark during the visit that reads a notification', async () => {
  const notification = buildNotification();
  api.records.notifications.push(notification);
  api.setRoute('markNotificationsRead', () => {
    Object.assign(notification, {isRead: true, preview: 'Refetched'});
  });

  await renderApp({link: 'notifications'});
  await screen.findByText('Refetched');

  expect(screen.getByLabelText('New')).toBeOnTheScreen();
});

it('returns to the inbox from the subject of a notification', async () => {
  const profile = buildProfile();
  api.records.profiles.push(profile);
  api.records.notifications.push(
    buildNotification({link: `users/${profile.id}`}),
  );
  await renderApp({link: 'notifications'});

  fireEvent.press(await screen.findByText('Mert Kaya liked your post'));
  await screen.findByRole('heading', {name: 'Mert Kaya'});
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(
    await screen.findByText('Mert Kaya liked your post'),
  ).toBeOnTheScreen();
});
