import type {LinkingOptions} from '@react-navigation/native';
import type {RouteParams} from './routes';

type LinkConfig = NonNullable<LinkingOptions<RouteParams>['config']>;

export const AUTH_LINK_CONFIG: LinkConfig = {
  initialRouteName: 'Welcome',
  screens: {
    Welcome: 'welcome',
    SignUp: 'sign-up',
    SignIn: 'sign-in',
    PasswordReset: 'password-reset',
    RulesAcceptance: 'rules',
  },
};

/** A parameter that a path does not name is read from the query string. */
export const MAIN_LINK_CONFIG: LinkConfig = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        FeedTab: {screens: {Feed: 'feed'}},
        LibraryTab: {screens: {Library: 'library'}},
        ClubsTab: {screens: {Clubs: 'clubs'}},
        MessagesTab: {screens: {Messages: 'messages'}},
        OwnProfileTab: {screens: {OwnProfile: 'profile'}},
      },
    },

    Outbox: 'outbox',
    PostDetail: 'posts/:postId',
    Composer: 'composer',

    BookDetail: 'books/:bookId',
    BookCollection: 'collections/:collection',
    Contributor: 'contributor',
    BookSuggestion: 'book-suggestion',
    BarcodeScanner: 'barcode-scanner',

    Shelf: 'shelf',
    ShelfImport: 'shelf-import',

    ClubDetail: 'clubs/:clubId',
    ClubEditor: 'club-editor',
    MemberManager: 'clubs/:clubId/members',
    ClubInvitation: 'invitations/:code?',

    MarginNotes: 'readings/:readingId/notes',
    NoteDetail: 'notes/:noteId',
    NoteEditor: 'readings/:readingId/note-editor',
    ReadingSchedule: 'readings/:readingId/schedule',
    ReadingHistory: 'clubs/:clubId/readings',
    PollEditor: 'clubs/:clubId/poll-editor',

    EventDetail: 'events/:eventId',
    EventAttendees: 'events/:eventId/attendees',
    EventEditor: 'clubs/:clubId/event-editor',
    VideoRoom: 'call',

    Conversation: 'conversations/:conversationId',
    MessageRequests: 'messages/requests',
    NewConversation: 'messages/new',

    Notifications: 'notifications',

    Profile: 'users/:userId?',
    FollowList: 'users/:userId/:relation(followers|following)',
    UserSearch: 'user-search',
    ProfileEditor: 'profile-editor',

    Settings: 'settings',
    NotificationSettings: 'settings/notifications',
    BlockedUsers: 'settings/blocked-users',
    Account: 'settings/account',
    PasswordChange: 'settings/password',
    EmailChange: 'settings/email',
    EmailVerification: 'settings/email-verification',
    AccountDeletion: 'settings/account-deletion',
    Sanctions: 'settings/sanctions',

    ModerationQueue: 'moderation',
    ReportGroup: 'moderation/reports/:groupId',
    FlaggedTerms: 'moderation/terms',
    CatalogEditor: 'moderation/catalog',
    BookEditor: 'moderation/book-editor',
    BookCorrection: 'books/:bookId/correction',
  },
};
