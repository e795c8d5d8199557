import ClubDetailScreen from '../screens/Clubs/ClubDetailScreen';
import ClubInvitationScreen from '../screens/Clubs/ClubInvitationScreen';
import MemberManagerScreen from '../screens/Clubs/MemberManagerScreen';
import EventAttendeesScreen from '../screens/Events/EventAttendeesScreen';
import EventDetailScreen from '../screens/Events/EventDetailScreen';
import BookDetailScreen from '../screens/Library/BookDetailScreen';
import ConversationScreen from '../screens/Messages/ConversationScreen';
import CatalogEditorScreen from '../screens/Moderation/CatalogEditorScreen';
import FlaggedTermsScreen from '../screens/Moderation/FlaggedTermsScreen';
import ModerationQueueScreen from '../screens/Moderation/ModerationQueueScreen';
import ReportGroupScreen from '../screens/Moderation/ReportGroupScreen';
import PostDetailScreen from '../screens/Post/PostDetailScreen';
import MarginNotesScreen from '../screens/Reading/MarginNotesScreen';
import NoteDetailScreen from '../screens/Reading/NoteDetailScreen';
import ReadingHistoryScreen from '../screens/Reading/ReadingHistoryScreen';
import ReadingScheduleScreen from '../screens/Reading/ReadingScheduleScreen';
import AccountDeletionScreen from '../screens/Settings/AccountDeletionScreen';
import AccountScreen from '../screens/Settings/AccountScreen';
import BlockedUsersScreen from '../screens/Settings/BlockedUsersScreen';
import EmailChangeScreen from '../screens/Settings/EmailChangeScreen';
import EmailVerificationScreen from '../screens/Settings/EmailVerificationScreen';
import NotificationSettingsScreen from '../screens/Settings/NotificationSettingsScreen';
import PasswordChangeScreen from '../screens/Settings/PasswordChangeScreen';
import SanctionsScreen from '../screens/Settings/SanctionsScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import ShelfImportScreen from '../screens/Shelf/ShelfImportScreen';
import VideoRoomScreen from '../screens/Video/VideoRoomScreen';
import { defineScreen } from './Stack';

/** Screens that cover the tab bar. */
export const detailScreens = [
  defineScreen('PostDetail', () => PostDetailScreen),
  defineScreen('BookDetail', () => BookDetailScreen),
  defineScreen('ShelfImport', () => ShelfImportScreen),
  defineScreen('ClubDetail', () => ClubDetailScreen),
  defineScreen('MemberManager', () => MemberManagerScreen),
  defineScreen('ClubInvitation', () => ClubInvitationScreen),
  defineScreen('MarginNotes', () => MarginNotesScreen),
  defineScreen('NoteDetail', () => NoteDetailScreen),
  defineScreen('ReadingSchedule', () => ReadingScheduleScreen),
  defineScreen('ReadingHistory', () => ReadingHistoryScreen),
  defineScreen('EventDetail', () => EventDetailScreen),
  defineScreen('EventAttendees', () => EventAttendeesScreen),
  defineScreen('VideoRoom', () => VideoRoomScreen, { gestureEnabled: false }),
  defineScreen('Conversation', () => ConversationScreen),
  defineScreen('Settings', () => SettingsScreen),
  defineScreen('NotificationSettings', () => NotificationSettingsScreen),
  defineScreen('BlockedUsers', () => BlockedUsersScreen),
  defineScreen('Account', () => AccountScreen),
  defineScreen('PasswordChange', () => PasswordChangeScreen),
  defineScreen('EmailChange', () => EmailChangeScreen),
  defineScreen('EmailVerification', () => EmailVerificationScreen),
  defineScreen('AccountDeletion', () => AccountDeletionScreen),
  defineScreen('Sanctions', () => SanctionsScreen),
  defineScreen('ModerationQueue', () => ModerationQueueScreen),
  defineScreen('ReportGroup', () => ReportGroupScreen),
  defineScreen('FlaggedTerms', () => FlaggedTermsScreen),
  defineScreen('CatalogEditor', () => CatalogEditorScreen),
];
