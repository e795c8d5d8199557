import {
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';

import {detailScreens} from './detailScreens';
import {listScreens} from './listScreens';
import {modalScreens} from './modalScreens';
import {defineScreen, Stack, STACK_OPTIONS} from './Stack';
import TabNavigator from './TabNavigator';

// Full screen on both platforms, so that insets and keyboard offsets match.
const MODAL_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  presentation: 'modal',
};

const tabsScreen = defineScreen('Tabs', () => TabNavigator);

const MainNavigator = () => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    {tabsScreen}
    {listScreens}
    {detailScreens}
    <Stack.Group screenOptions={MODAL_OPTIONS}>{modalScreens}</Stack.Group>
  </Stack.Navigator>
);

export default MainNavigator;
