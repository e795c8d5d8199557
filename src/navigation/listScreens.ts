import OutboxScreen from '../screens/Feed/OutboxScreen';
import BookCollectionScreen from '../screens/Library/BookCollectionScreen';
import ContributorScreen from '../screens/Library/ContributorScreen';
import MessageRequestsScreen from '../screens/Messages/MessageRequestsScreen';
import NotificationsScreen from '../screens/Notifications/NotificationsScreen';
import FollowListScreen from '../screens/Profile/FollowListScreen';
import ProfileScreen from '../screens/Profile/ProfileScreen';
import UserSearchScreen from '../screens/Profile/UserSearchScreen';
import ShelfScreen from '../screens/Shelf/ShelfScreen';
import {defineScreen} from './Stack';

/** Screens of every stack: they keep the tab bar when opened inside a tab. */
export const listScreens = [
  defineScreen('Outbox', () => OutboxScreen),
  defineScreen('BookCollection', () => BookCollectionScreen),
  defineScreen('Contributor', () => ContributorScreen),
  defineScreen('Shelf', () => ShelfScreen),
  defineScreen('MessageRequests', () => MessageRequestsScreen),
  defineScreen('Notifications', () => NotificationsScreen),
  defineScreen('Profile', () => ProfileScreen),
  defineScreen('FollowList', () => FollowListScreen),
  defineScreen('UserSearch', () => UserSearchScreen),
];
