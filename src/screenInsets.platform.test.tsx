import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';

import {findMessageInput, renderClubChat} from '../dev/testing/chat';
import {renderApp} from '../dev/testing/renderApp';
import {spacing} from './theme/metrics';

const mockMetrics = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};
const {frame, insets} = mockMetrics;
const KEYBOARD_HEIGHT = 300;

jest.mock('react-native-safe-area-context', () => {
  const library = require('react-native-safe-area-context/jest/mock').default;
  return {
    ...library,
    SafeAreaProvider: props => (
      <library.SafeAreaProvider {...props} initialMetrics={mockMetrics} />
    ),
  };
});

/** Jest computes no layout, so the padding around an element stands for its offset. */
const sumAncestorPadding = (element, property) => {
  let padding = 0;
  for (let node = element.parent; node; node = node.parent) {
    if (typeof node.type === 'string') {
      padding += StyleSheet.flatten(node.props.style)?.[property] ?? 0;
    }
  }
  return padding;
};

const openKeyboard = async () => {
  for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
    fireEvent(view.children[0], 'layout', {
      nativeEvent: {layout: frame},
      persist: jest.fn(),
    });
  }
  const eventName =
    Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = {
    screenY: frame.height - KEYBOARD_HEIGHT,
    height: KEYBOARD_HEIGHT,
  };
  await act(async () => DeviceEventEmitter.emit(eventName, {endCoordinates}));
};

const expectAboveKeyboard = (element, gap = 0) =>
  waitFor(() =>
    expect(sumAncestorPadding(element, 'paddingBottom')).toBe(
      KEYBOARD_HEIGHT + gap,
    ),
  );

it('keeps a header below the status bar', async () => {
  await renderApp({link: 'settings/password'});

  const backButton = screen.getByRole('button', {name: 'Back'});

  expect(sumAncestorPadding(backButton, 'paddingTop')).toBe(insets.top);
});

it.each([
  ['the tab bar', 'feed', 'tab', 'Feed'],
  ['a submit button', 'settings/password', 'button', 'Save'],
])('keeps %s above the home bar', async (_description, link, role, name) => {
  await renderApp({link});

  const element = screen.getByRole(role, {name});

  expect(sumAncestorPadding(element, 'paddingBottom')).toBe(insets.bottom);
});

it("keeps a form's submit button above the keyboard", async () => {
  await renderApp({link: 'settings/password'});

  await openKeyboard();

  await expectAboveKeyboard(screen.getByRole('button', {name: 'Save'}));
});

it('lets a form scroll its multiline field above the keyboard', async () => {
  await renderApp({link: 'book-suggestion'});

  const input = screen.getByLabelText('Description');

  expect(input).toHaveProp('scrollEnabled', false);
});

it('keeps a sheet above the keyboard', async () => {
  await renderApp({isSignedIn: false, link: 'sign-up'});
  fireEvent.press(screen.getByRole('button', {name: /City/}));
  const citySearch = await screen.findByPlaceholderText('Search cities');

  await openKeyboard();

  await expectAboveKeyboard(citySearch, spacing.sm);
});

it('keeps the chat input above the keyboard', async () => {
  await renderClubChat();

  await openKeyboard();

  await expectAboveKeyboard(await findMessageInput());
});
