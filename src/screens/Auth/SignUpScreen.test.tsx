import {fireEvent, screen} from '@testing-library/react-native';

import {submitSignUpForm} from '../../../dev/testing/authForms';
import {api, renderApp} from '../../../dev/testing/renderApp';

const renderSignUp = () => renderApp({isSignedIn: false, link: 'sign-up'});

it('sends the normalized fields with the app language', async () => {
  await renderSignUp();

  submitSignUpForm({Handle: ' Mert_K ', 'E-mail': ' mert@example.com '});
  await screen.findByText('Community rules');

  expect(api.getRequests('signUp')[0].body).toMatchObject({
    handle: 'mert_k',
    email: 'mert@example.com',
    city: null,
    locale: 'en',
  });
});

it.each([
  ['mertk', '@mertk is available.'],
  ['elifokur', 'This handle is taken.'],
])('shows the availability of %s while typing', async (handle, expected) => {
  await renderSignUp();

  fireEvent.changeText(screen.getByLabelText('Handle'), handle);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  ['Display name', '  ', 'This field is required.'],
  ['Handle', 'çağla', '3–20 characters: a–z, digits and underscores.'],
  ['E-mail', 'mert@', 'Enter a valid e-mail address.'],
  ['Password', 'short', 'Use at least 8 characters.'],
])(
  'refuses an invalid %s without a request',
  async (label, value, expected) => {
    await renderSignUp();

    submitSignUpForm({[label]: value});

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
    expect(api.getRequests('signUp')).toEqual([]);
  },
);

it.each([
  [
    {status: 409, code: 'email_taken'},
    'An account with this e-mail already exists.',
  ],
  [
    {status: 422, code: 'invalid_input', fields: {email: 'Reserved domain'}},
    'This value isn’t valid.',
  ],
])('shows the server error %j on its field', async (error, expected) => {
  api.failRoute('signUp', error);
  await renderSignUp();

  submitSignUpForm();

  expect(await screen.findByHintText(expected)).toHaveDisplayValue(
    'mert@example.com',
  );
});

it('asks before signing up with a flagged handle', async () => {
  api.records.flaggedTerms.push('aptal');
  await renderSignUp();
  fireEvent.changeText(screen.getByLabelText('Handle'), 'aptal');
  await screen.findByText('@aptal is available.');

  submitSignUpForm({Handle: 'aptal'});

  expect(
    await screen.findByText('Want to take another look?'),
  ).toBeOnTheScreen();
  expect(api.getRequests('signUp')).toEqual([]);
});
