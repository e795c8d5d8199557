import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import ClubsScreen from '../screens/Clubs/ClubsScreen';
import FeedScreen from '../screens/Feed/FeedScreen';
import LibraryScreen from '../screens/Library/LibraryScreen';
import MessagesScreen from '../screens/Messages/MessagesScreen';
import OwnProfileScreen from '../screens/Profile/OwnProfileScreen';
import {listScreens} from './listScreens';
import type {TabParams} from './routes';
import {defineScreen, Stack} from './Stack';
import TabBar from './TabBar';
import {useStackOptions} from './useStackOptions';

const Tab = createBottomTabNavigator<TabParams>();

const createTabStack = (rootScreen: ReactElement) => () => {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {rootScreen}
      {listScreens}
    </Stack.Navigator>
  );
};

const FeedStack = createTabStack(defineScreen('Feed', () => FeedScreen));
const LibraryStack = createTabStack(
  defineScreen('Library', () => LibraryScreen),
);
const ClubsStack = createTabStack(defineScreen('Clubs', () => ClubsScreen));
const MessagesStack = createTabStack(
  defineScreen('Messages', () => MessagesScreen),
);
const OwnProfileStack = createTabStack(
  defineScreen('OwnProfile', () => OwnProfileScreen),
);

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const TabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tab.Screen name="FeedTab" component={FeedStack} />
    <Tab.Screen name="LibraryTab" component={LibraryStack} />
    <Tab.Screen name="ClubsTab" component={ClubsStack} />
    <Tab.Screen name="MessagesTab" component={MessagesStack} />
    <Tab.Screen name="OwnProfileTab" component={OwnProfileStack} />
  </Tab.Navigator>
);

export default TabNavigator;
