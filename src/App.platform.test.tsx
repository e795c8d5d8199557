import {CardStyleInterpolators} from '@react-navigation/stack';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Appearance, Platform, StatusBar} from 'react-native';
import {PanGestureHandler, State} from 'react-native-gesture-handler';

import {enqueueThought} from '../dev/testing/outbox';
import {api, renderApp, waitForSocket} from '../dev/testing/renderApp';
import {
  openLink,
  pressAndroidBack,
  setAppState,
} from '../dev/testing/systemEvents';
import {setThemePreference} from './stores/preferencesStore';

it.each([
  ['dark', 'light-content'],
  ['light', 'dark-content'],
])('gives the %s theme a %s status bar', async (theme, expected) => {
  await renderApp({link: 'outbox'});

  act(() => setThemePreference(theme));

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expected);
});

it("gives the theme to Android's navigation bar and the system dialogs", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderApp({isSignedIn: false});

  act(() => setThemePreference('light'));

  expect(setColorScheme).toHaveBeenLastCalledWith('light');
});

it('fades between screens when motion is reduced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  await renderApp({isSignedIn: false});

  await waitFor(() =>
    expect(
      screen.UNSAFE_queryAllByProps({
        styleInterpolator: CardStyleInterpolators.forFadeFromCenter,
      }),
    ).toHaveLength(1),
  );
});

it('refreshes the account on returning to the foreground', async () => {
  api.setRoute('getCurrentUser', ({records}) => ({
    ...records.currentUser,
    status: 'suspended',
  }));
  await renderApp({link: 'outbox'});
  const banner = await screen.findByText(
    'Your account is permanently suspended.',
  );
  await setAppState('background');
  api.resetRoute('getCurrentUser');

  await setAppState('active');

  await waitFor(() => expect(banner).not.toBeOnTheScreen());
});

it('pops to the root when the active tab is pressed', async () => {
  await renderApp({isOnline: false});
  await enqueueThought('Unsent');
  fireEvent.press(screen.getByRole('button', {name: 'Show'}));
  const heading = await screen.findByRole('heading', {name: 'Outbox'});

  fireEvent.press(screen.getByRole('tab', {name: 'Feed'}));

  await waitFor(() => expect(heading).not.toBeOnTheScreen());
});

describe('the back swipe', () => {
  const getTopCardGesture = () =>
    screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);

  it('is enabled on iOS only', async () => {
    await renderApp({link: 'settings/password'});

    expect(getTopCardGesture().props.enabled).toBe(Platform.OS === 'ios');
  });

  if (Platform.OS === 'ios') {
    it('returns to the previous screen', async () => {
      await renderApp({link: 'settings/password'});
      await waitForSocket();

      fireEvent(getTopCardGesture(), 'handlerStateChange', {
        nativeEvent: {state: State.END, translationX: 600, velocityX: 1000},
      });

      expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
    });

    it('is horizontal on a screen that a modal opened', async () => {
      await renderApp({link: 'book-suggestion'});

      await openLink('derkenar://settings/password');

      expect(getTopCardGesture().props).toHaveProperty('activeOffsetX');
    });
  }
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    it('returns to the previous screen', async () => {
      await renderApp({link: 'outbox'});

      await pressAndroidBack();

      expect(await screen.findByRole('tab', {name: 'Feed'})).toBeSelected();
    });

    it('returns from another tab to the feed', async () => {
      await renderApp({link: 'library'});

      await pressAndroidBack();

      expect(screen.getByRole('tab', {name: 'Feed'})).toBeSelected();
    });

    it('closes an open sheet before its screen', async () => {
      await renderApp({isSignedIn: false, link: 'sign-up'});
      fireEvent.press(screen.getByRole('button', {name: /City/}));
      const citySearch = await screen.findByPlaceholderText('Search cities');

      await pressAndroidBack();

      await waitFor(() => expect(citySearch).not.toBeOnTheScreen());
      expect(screen.getByLabelText('Handle')).toBeOnTheScreen();
    });
  });
}
