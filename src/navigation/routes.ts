import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

export type TabRootParams = {
  Feed: undefined;
  Library: undefined;
  Clubs: {tab?: 'mine' | 'discover'} | undefined;
  Messages: undefined;
  OwnProfile: undefined;
};

export type TabRootName = keyof TabRootParams;

/** Each tab holds a stack and is named after that stack's root screen. */
export type TabParams = {
  [Name in TabRootName as `${Name}Tab`]:
    NavigatorScreenParams<Pick<TabRootParams, Name>> | undefined;
};

export type RouteParams = TabRootParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  PasswordReset: {email?: string} | undefined;
  RulesAcceptance: undefined;

  Outbox: undefined;
  PostDetail: {postId: string};
  Composer:
    | {
        kind?: 'thought' | 'review';
        bookId?: string;
        clubId?: string;
        postId?: string;
        outboxItemId?: string;
        text?: string;
      }
    | undefined;

  BookDetail: {bookId: string};
  BookCollection: {collection: string};
  Contributor: {name: string; role: 'author' | 'translator'};
  BookSuggestion: {isbn?: string; title?: string} | undefined;
  BarcodeScanner: undefined;

  Shelf: {userId?: string; shelf?: 'read' | 'reading' | 'want'} | undefined;
  ShelfImport: {importId?: string} | undefined;

  ClubDetail: {
    clubId: string;
    tab?: 'chat' | 'events' | 'posts' | 'members';
    messageSequence?: string;
  };
  ClubEditor: {clubId?: string} | undefined;
  MemberManager: {clubId: string};
  ClubInvitation: {code?: string} | undefined;

  MarginNotes: {readingId: string; afterPage?: number};
  NoteDetail: {noteId: string};
  NoteEditor: {readingId: string; noteId?: string};
  ReadingSchedule: {readingId: string};
  ReadingHistory: {clubId: string};
  PollEditor: {clubId: string};

  EventDetail: {eventId: string};
  EventAttendees: {eventId: string};
  EventEditor: {
    clubId: string;
    eventId?: string;
    sourceEventId?: string;
    startsAt?: string;
  };
  VideoRoom: {eventId: string} | {clubId: string};

  Conversation: {conversationId: string};
  MessageRequests: undefined;
  NewConversation: undefined;

  Notifications: undefined;

  Profile: {userId: string} | {handle: string};
  FollowList: {userId: string; relation: 'followers' | 'following'};
  UserSearch: undefined;
  ProfileEditor: undefined;

  Settings: undefined;
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  Account: undefined;
  PasswordChange: undefined;
  EmailChange: undefined;
  EmailVerification: undefined;
  AccountDeletion: undefined;
  Sanctions: undefined;

  ModerationQueue: {tab?: string} | undefined;
  ReportGroup: {groupId: string};
  FlaggedTerms: undefined;
  CatalogEditor: undefined;
  BookEditor: {bookId?: string} | undefined;
  BookCorrection: {bookId: string};
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = StackScreenProps<
  RouteParams,
  Name
>;
