import {fireEvent, screen} from '@testing-library/react-native';

import {api, renderApp} from '../../../dev/testing/renderApp';
import {submitForm} from '../../../dev/testing/submitForm';

const renderDeletion = () => renderApp({link: 'settings/account-deletion'});

const confirmDeletion = async () => {
  await submitForm({'Current password': 'test-password'}, 'Delete my account');
  fireEvent.press(await screen.findByRole('button', {name: 'Delete for good'}));
};

it('signs out after the deletion', async () => {
  const services = await renderDeletion();

  await confirmDeletion();

  expect(
    await screen.findByText(/Thank you for reading with us/),
  ).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).toBeNull();
});

it('sends the choice to erase content', async () => {
  await renderDeletion();

  fireEvent.press(screen.getByRole('switch'));
  await confirmDeletion();
  await screen.findByRole('button', {name: 'Create account'});

  expect(api.getRequests('deleteAccount')[0]?.body).toEqual({
    password: 'test-password',
    eraseContent: true,
  });
});

it('stays signed in after an incorrect password', async () => {
  api.failRoute('deleteAccount', {status: 403, code: 'incorrect_password'});
  const services = await renderDeletion();

  await confirmDeletion();

  expect(
    await screen.findByText('This password isn’t right.'),
  ).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).not.toBeNull();
});
