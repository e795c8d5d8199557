import {useRoute} from '@react-navigation/native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';

import {renderComponent} from '../../../dev/testing/renderComponent';
import {useDisclosure} from '../../hooks/useDisclosure';
import {showErrorToast} from '../../services/toast';
import {durationsMs} from '../../theme/metrics';
import ActionSheet from './ActionSheet';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';

const RouteName = () => <AppText>Route: {useRoute().name}</AppText>;

const Sheets = () => {
  const menu = useDisclosure();
  const details = useDisclosure();

  return (
    <>
      <Button label="Open" onPress={menu.open} />
      <ActionSheet
        visible={menu.isOpen}
        onClose={menu.close}
        title="Menu"
        actions={[
          false,
          {label: 'Show details', icon: 'info', onPress: details.open},
        ]}>
        <RouteName />
      </ActionSheet>
      <BottomSheet visible={details.isOpen} onClose={details.close}>
        <AppText>Details</AppText>
      </BottomSheet>
    </>
  );
};

const pressButton = (name: string) =>
  fireEvent.press(screen.getByRole('button', {name}));

const openMenu = async () => {
  const rendered = await renderComponent(<Sheets />);
  pressButton('Open');
  return rendered;
};

it("gives its content the screen's route", async () => {
  await openMenu();

  expect(screen.getByText('Route: Current')).toBeOnTheScreen();
});

it('hides the screen behind it from screen readers', async () => {
  await openMenu();

  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});

it('announces its title', async () => {
  await openMenu();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Menu',
  );
});

it('unmounts its content after closing', async () => {
  await openMenu();

  pressButton('Close');
  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText('Menu', {includeHiddenElements: true})).toBeNull();
});

it('opens while another sheet is closing', async () => {
  await openMenu();

  pressButton('Show details');

  expect(screen.getByText('Details')).toBeOnTheScreen();
  expect(screen.queryByText('Menu')).toBeNull();
});

it('closes when another screen opens', async () => {
  const {navigation} = await openMenu();

  act(() => navigation.navigate('Next'));

  expect(screen.queryByText('Menu')).toBeNull();
});

it('dismisses an earlier toast', async () => {
  await renderComponent(<Sheets />);
  act(() => showErrorToast('Saving failed'));

  pressButton('Open');
  act(() => jest.advanceTimersByTime(durationsMs.slow));

  expect(screen.queryByText('Saving failed')).toBeNull();
});

it('leaves a toast accessible', async () => {
  await openMenu();

  act(() => showErrorToast('Saving failed'));

  expect(screen.getByText('Saving failed')).toBeOnTheScreen();
});

describe('on Android', () => {
  let platform: jest.ReplaceProperty<typeof Platform.OS>;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platform.restore());

  it('consumes the back button to close', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMenu();
    const handleBackPress = jest.fn(addListener.mock.lastCall?.[1]);

    act(() => {
      handleBackPress({type: 'hardwareBackPress', timeStamp: 0});
    });

    expect(handleBackPress).toHaveReturnedWith(true);
    expect(screen.queryByText('Menu')).toBeNull();
  });
});
