import {fireEvent, screen} from '@testing-library/react-native';

import {buildProfile} from '../../../dev/api/fixtures/users';
import {pressButton} from '../../../dev/testing/interactions';
import {api, renderApp} from '../../../dev/testing/renderApp';

const LINK = 'settings/blocked-users';

const submitHandle = async (handle: string) => {
  await pressButton(/Report by handle/);
  fireEvent.changeText(await screen.findByLabelText('Handle'), handle);
  await pressButton('Continue');
};

it('unblocks a user', async () => {
  api.records.blockedUsers.push(buildProfile());
  await renderApp({link: LINK});

  await pressButton('Unblock');

  expect(await screen.findByText('You have blocked no one')).toBeOnTheScreen();
});

it('undoes an unblock from its toast', async () => {
  const user = buildProfile();
  api.records.blockedUsers.push(user);
  await renderApp({link: LINK});
  await pressButton('Unblock');

  await pressButton('Undo');

  await screen.findByText(`@${user.handle} is blocked`);
  expect(api.getRequests('blockUser')[0].path).toEqual({userId: user.id});
});

it('opens the report sheet for a handle', async () => {
  api.setRoute('getReportableUser', () => buildProfile());
  await renderApp({link: LINK});

  await submitHandle('mertk');

  expect(await screen.findByText('What is wrong?')).toBeOnTheScreen();
});

it('says when no user has the handle', async () => {
  await renderApp({link: LINK});

  await submitHandle('nobody');

  expect(
    await screen.findByText('No reader has this handle.'),
  ).toBeOnTheScreen();
});
