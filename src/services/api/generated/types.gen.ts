// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck: the client runtime refers to DOM types.

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

/**
 * AccountExportSchema
 */
export type AccountExport = {
    /**
     * Formatversion
     */
    formatVersion: number;
    /**
     * Exportedat
     */
    exportedAt: string;
    account: CurrentUser;
    /**
     * Photos
     */
    photos: Array<Photo>;
    /**
     * Records
     */
    records: {
        [key: string]: Array<{
            [key: string]: unknown;
        }>;
    };
};

/**
 * AppealRequest
 */
export type AppealRequest = {
    /**
     * Text
     */
    text: string;
};

/**
 * AppealState
 */
export type AppealState = 'open' | 'accepted' | 'rejected';

/**
 * AuditAction
 */
export type AuditAction = 'reports_dismissed' | 'content_removed' | 'content_restored' | 'user_suspended' | 'suspension_lifted' | 'appeal_rejected' | 'term_added' | 'term_deleted' | 'book_created' | 'book_edited' | 'book_approved' | 'book_rejected' | 'books_merged' | 'editions_joined' | 'edition_split' | 'correction_applied' | 'correction_dismissed';

/**
 * AuditEntrySchema
 */
export type AuditEntry = {
    /**
     * Id
     */
    id: string;
    action: AuditAction;
    moderator: UserSummary;
    group: ReportGroupSummary | null;
    sanction: SanctionSummary | null;
    /**
     * Bookid
     */
    bookId: string | null;
    /**
     * Subject
     */
    subject: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Page[AuditEntrySchema]
 */
export type AuditEntryPage = {
    /**
     * Items
     */
    items: Array<AuditEntry>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * AuthorRecordSchema
 *
 * The counts leave out reversed sanctions.
 */
export type AuthorRecord = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Issuspended
     */
    isSuspended: boolean;
    /**
     * Removalcount
     */
    removalCount: number;
    /**
     * Suspensioncount
     */
    suspensionCount: number;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * BlockChangedSchema
 */
export type BlockChanged = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Isblocked
     */
    isBlocked: boolean;
};

/**
 * BookSchema
 */
export type Book = {
    /**
     * Id
     */
    id: string;
    /**
     * Isbn13
     */
    isbn13: string | null;
    /**
     * Title
     */
    title: string;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Translators
     */
    translators: Array<string>;
    /**
     * Publisher
     */
    publisher: string | null;
    /**
     * Year
     */
    year: number | null;
    /**
     * Pages
     */
    pages: number | null;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Ratingsum
     */
    ratingSum: number;
    /**
     * Ratingcount
     */
    ratingCount: number;
    status: BookStatus;
    shelfEntry: OwnShelfEntry | null;
    /**
     * Editioncount
     */
    editionCount: number;
    /**
     * Workid
     */
    workId: string;
    /**
     * Originaltitle
     */
    originalTitle: string | null;
    /**
     * Description
     */
    description: string | null;
    /**
     * Shelfcount
     */
    shelfCount: number;
    /**
     * Ratingdistribution
     *
     * Rating counts for 1 to 5 stars
     */
    ratingDistribution: Array<number>;
    /**
     * Rejectionreason
     */
    rejectionReason: string | null;
    /**
     * Shelfnote
     *
     * The viewer's own private note
     */
    shelfNote: string | null;
    /**
     * Coverurl
     */
    readonly coverUrl: string | null;
};

/**
 * BookCollection
 */
export type BookCollection = 'popular' | 'following' | 'clubs' | 'top_rated' | 'new';

/**
 * BookCorrectionSchema
 */
export type BookCorrection = {
    /**
     * Id
     */
    id: string;
    book: BookSummary;
    author: UserSummary;
    /**
     * Changes
     */
    changes: Array<BookFieldChange>;
    /**
     * Note
     */
    note: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Page[BookCorrectionSchema]
 */
export type BookCorrectionPage = {
    /**
     * Items
     */
    items: Array<BookCorrection>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * BookCorrectionRequest
 */
export type BookCorrectionRequest = {
    /**
     * Title
     */
    title?: string;
    /**
     * Authors
     */
    authors?: Array<string>;
    /**
     * Isbn13
     */
    isbn13?: string | null;
    /**
     * Originaltitle
     */
    originalTitle?: string | null;
    /**
     * Translators
     */
    translators?: Array<string>;
    /**
     * Publisher
     */
    publisher?: string | null;
    /**
     * Year
     */
    year?: number | null;
    /**
     * Pages
     */
    pages?: number | null;
    /**
     * Description
     */
    description?: string | null;
    /**
     * Note
     */
    note?: string | null;
};

/**
 * BookField
 */
export type BookField = 'title' | 'originalTitle' | 'authors' | 'translators' | 'isbn13' | 'publisher' | 'year' | 'pages' | 'description';

/**
 * BookFieldChangeSchema
 */
export type BookFieldChange = {
    field: BookField;
    /**
     * Currenttext
     */
    currentText: string;
    /**
     * Proposedtext
     */
    proposedText: string;
};

/**
 * BookReaderSchema
 */
export type BookReader = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Rating
     */
    rating: number | null;
    /**
     * Avatarurl
     */
    readonly avatarUrl: string | null;
};

/**
 * Page[BookReaderSchema]
 */
export type BookReaderPage = {
    /**
     * Items
     */
    items: Array<BookReader>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * BookStatus
 */
export type BookStatus = 'published' | 'pending' | 'rejected';

/**
 * BookSuggestionSchema
 */
export type BookSuggestion = {
    /**
     * Id
     */
    id: string;
    /**
     * Isbn13
     */
    isbn13: string | null;
    /**
     * Title
     */
    title: string;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Translators
     */
    translators: Array<string>;
    /**
     * Publisher
     */
    publisher: string | null;
    /**
     * Year
     */
    year: number | null;
    /**
     * Pages
     */
    pages: number | null;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Ratingsum
     */
    ratingSum: number;
    /**
     * Ratingcount
     */
    ratingCount: number;
    status: BookStatus;
    shelfEntry: OwnShelfEntry | null;
    /**
     * Description
     */
    description: string | null;
    /**
     * Shelfcount
     */
    shelfCount: number;
    suggestedBy: UserSummary | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Coverurl
     */
    readonly coverUrl: string | null;
};

/**
 * Page[BookSuggestionSchema]
 */
export type BookSuggestionPage = {
    /**
     * Items
     */
    items: Array<BookSuggestion>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * BookSummarySchema
 */
export type BookSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Isbn13
     */
    isbn13: string | null;
    /**
     * Title
     */
    title: string;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Translators
     */
    translators: Array<string>;
    /**
     * Publisher
     */
    publisher: string | null;
    /**
     * Year
     */
    year: number | null;
    /**
     * Pages
     */
    pages: number | null;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Ratingsum
     */
    ratingSum: number;
    /**
     * Ratingcount
     */
    ratingCount: number;
    status: BookStatus;
    shelfEntry: OwnShelfEntry | null;
    /**
     * Coverurl
     */
    readonly coverUrl: string | null;
};

/**
 * Page[BookSummarySchema]
 */
export type BookSummaryPage = {
    /**
     * Items
     */
    items: Array<BookSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CallJoinResultSchema
 */
export type CallJoinResult = {
    /**
     * Title
     */
    title: string;
    /**
     * Userid
     */
    userId: string;
    /**
     * Elapsedseconds
     */
    elapsedSeconds: number;
    roster: CallRoster;
    /**
     * Blockeduserids
     */
    blockedUserIds: Array<string>;
    /**
     * Iceservers
     */
    iceServers: Array<IceServer>;
};

/**
 * CallLobbySchema
 */
export type CallLobby = {
    /**
     * Title
     */
    title: string;
    user: UserSummary;
    /**
     * Participantcount
     */
    participantCount: number;
    /**
     * Blockedusernames
     */
    blockedUserNames: Array<string>;
};

/**
 * CallRosterSchema
 */
export type CallRoster = {
    /**
     * Version
     */
    version: number;
    /**
     * Participants
     */
    participants: Array<RosterParticipant>;
};

/**
 * CatalogQueueCountsSchema
 */
export type CatalogQueueCounts = {
    /**
     * Suggestioncount
     */
    suggestionCount: number;
    /**
     * Correctioncount
     */
    correctionCount: number;
};

/**
 * ChangePasswordRequest
 */
export type ChangePasswordRequest = {
    /**
     * Password
     */
    password: string;
    /**
     * Newpassword
     */
    newPassword: string;
};

/**
 * ChannelSchema
 *
 * A channel's latest messages and the viewer's state in it.
 */
export type Channel = {
    /**
     * Items
     */
    items: Array<Message>;
    /**
     * Hasolder
     */
    hasOlder: boolean;
    /**
     * Channel
     */
    channel: string;
    /**
     * Lastsequence
     */
    lastSequence: number;
    /**
     * Lastreadsequence
     */
    lastReadSequence: number;
    /**
     * Unreadcount
     */
    unreadCount: number;
    /**
     * Ismuted
     */
    isMuted: boolean;
    /**
     * Canmoderate
     */
    canModerate: boolean;
    pinnedMessage: Message | null;
};

/**
 * ChannelRequest
 */
export type ChannelRequest = {
    /**
     * Channel
     */
    channel: string;
};

/**
 * ChannelStatusSchema
 */
export type ChannelStatus = {
    /**
     * Channel
     */
    channel: string;
    /**
     * Lastsequence
     */
    lastSequence: number;
    /**
     * Lastreadsequence
     */
    lastReadSequence: number;
    /**
     * Unreadcount
     */
    unreadCount: number;
    /**
     * Ismuted
     */
    isMuted: boolean;
};

/**
 * ChatUnreadCountsSchema
 *
 * `channels` holds the clubs and accepted conversations that have unread messages.
 */
export type ChatUnreadCounts = {
    /**
     * Channels
     */
    channels: Array<ChannelStatus>;
    /**
     * Requestcount
     */
    requestCount: number;
};

/**
 * CheckpointSchema
 */
export type Checkpoint = {
    /**
     * Id
     */
    id: string;
    /**
     * Page
     */
    page: number;
    /**
     * Pagecount
     */
    pageCount: number;
    viewerPage: ViewerPage;
    /**
     * Label
     */
    label: string;
    /**
     * Dueon
     */
    dueOn: string;
    /**
     * Reachedcount
     *
     * Null in a club of fewer than three members
     */
    reachedCount: number | null;
};

/**
 * Page[CheckpointSchema]
 */
export type CheckpointPage = {
    /**
     * Items
     */
    items: Array<Checkpoint>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CheckpointSummarySchema
 */
export type CheckpointSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Page
     */
    page: number;
    /**
     * Pagecount
     */
    pageCount: number;
    viewerPage: ViewerPage;
    /**
     * Label
     */
    label: string;
    /**
     * Dueon
     */
    dueOn: string;
};

/**
 * City
 *
 * The 81 provinces of Turkey, in plate code order.
 */
export type City = 'Adana' | 'Adıyaman' | 'Afyonkarahisar' | 'Ağrı' | 'Amasya' | 'Ankara' | 'Antalya' | 'Artvin' | 'Aydın' | 'Balıkesir' | 'Bilecik' | 'Bingöl' | 'Bitlis' | 'Bolu' | 'Burdur' | 'Bursa' | 'Çanakkale' | 'Çankırı' | 'Çorum' | 'Denizli' | 'Diyarbakır' | 'Edirne' | 'Elazığ' | 'Erzincan' | 'Erzurum' | 'Eskişehir' | 'Gaziantep' | 'Giresun' | 'Gümüşhane' | 'Hakkari' | 'Hatay' | 'Isparta' | 'Mersin' | 'İstanbul' | 'İzmir' | 'Kars' | 'Kastamonu' | 'Kayseri' | 'Kırklareli' | 'Kırşehir' | 'Kocaeli' | 'Konya' | 'Kütahya' | 'Malatya' | 'Manisa' | 'Kahramanmaraş' | 'Mardin' | 'Muğla' | 'Muş' | 'Nevşehir' | 'Niğde' | 'Ordu' | 'Rize' | 'Sakarya' | 'Samsun' | 'Siirt' | 'Sinop' | 'Sivas' | 'Tekirdağ' | 'Tokat' | 'Trabzon' | 'Tunceli' | 'Şanlıurfa' | 'Uşak' | 'Van' | 'Yozgat' | 'Zonguldak' | 'Aksaray' | 'Bayburt' | 'Karaman' | 'Kırıkkale' | 'Batman' | 'Şırnak' | 'Bartın' | 'Ardahan' | 'Iğdır' | 'Yalova' | 'Karabük' | 'Kilis' | 'Osmaniye' | 'Düzce';

/**
 * ClientEventResults
 *
 * The `data` of each client event's acknowledgement.
 */
export type ClientEventResults = {
    'channel:join': Channel;
    'channel:read': ChannelStatus;
    /**
     * Message:Delete
     */
    'message:delete': null;
    'message:get': Message;
    'message:history': MessageHistory;
    /**
     * Message:Pin
     */
    'message:pin': null;
    /**
     * Message:React
     */
    'message:react': null;
    'message:send': Message;
};

/**
 * ClientEvents
 *
 * What a client sends.
 */
export type ClientEvents = {
    'channel:join': ChannelRequest;
    'channel:read': ReadChannelRequest;
    'message:delete': MessageRequest;
    'message:get': MessageRequest;
    'message:history': MessageHistoryRequest;
    'message:pin': PinMessageRequest;
    'message:react': ReactToMessageRequest;
    'message:send': SendMessageRequest;
    typing: TypingRequest;
};

/**
 * ClubSchema
 *
 * Only its owner receives a club whose `state` is `removed`.
 */
export type Club = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Description
     */
    description: string;
    city: City | null;
    visibility: ClubVisibility;
    format: ClubFormat;
    /**
     * Rules
     */
    rules: string;
    /**
     * Membercount
     */
    memberCount: number;
    /**
     * Chatchannelid
     */
    chatChannelId: string;
    /**
     * Ownerid
     */
    ownerId: string;
    state: ContentState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * The viewer's own membership
     */
    membership: Membership | null;
    /**
     * Memberpreview
     */
    memberPreview: Array<UserSummary>;
    /**
     * Requestcount
     *
     * Pending requests; 0 unless the viewer is an admin
     */
    requestCount: number;
    nextEvent: NextEvent | null;
    /**
     * For a member, the poll that closes next
     */
    openPoll: OpenPoll | null;
    currentReading: ReadingSummary | null;
    /**
     * Coverurl
     */
    readonly coverUrl: string | null;
};

/**
 * ClubCallSchema
 */
export type ClubCall = {
    /**
     * Clubid
     */
    clubId: string;
    /**
     * Isactive
     */
    isActive: boolean;
    /**
     * Participantcount
     */
    participantCount: number;
};

/**
 * ClubChangedSchema
 *
 * The club, one of its events or one of its memberships has changed.
 */
export type ClubChanged = {
    /**
     * Clubid
     */
    clubId: string;
};

/**
 * ClubEventSchema
 *
 * `description`, `location`, `roomUrl` and `attendeePreview` are empty for non-members.
 */
export type ClubEvent = {
    /**
     * Id
     */
    id: string;
    /**
     * Clubid
     */
    clubId: string;
    club: ClubSummary | null;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string;
    kind: EventKind;
    /**
     * Isonline
     */
    isOnline: boolean;
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Endsat
     */
    endsAt: string;
    /**
     * Location
     */
    location: string | null;
    /**
     * Capacity
     */
    capacity: number | null;
    /**
     * Bookid
     */
    bookId: string | null;
    book: BookSummary | null;
    /**
     * Readingid
     *
     * The club's reading of `book`; for members only
     */
    readingId: string | null;
    state: EventState;
    /**
     * Goingcount
     */
    goingCount: number;
    /**
     * Waitlistcount
     */
    waitlistCount: number;
    /**
     * Attendeepreview
     */
    attendeePreview: Array<UserSummary>;
    /**
     * Null unless an active member
     */
    viewerRole: MembershipRole | null;
    /**
     * Isviewerauthor
     */
    isViewerAuthor: boolean;
    /**
     * The viewer's own RSVP
     */
    answer: RsvpAnswer | null;
    /**
     * Waitlistposition
     *
     * The viewer's own position, from 1
     */
    waitlistPosition: number | null;
    /**
     * Roomurl
     */
    readonly roomUrl: string | null;
};

/**
 * Page[ClubEventSchema]
 */
export type ClubEventPage = {
    /**
     * Items
     */
    items: Array<ClubEvent>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ClubFormat
 */
export type ClubFormat = 'online' | 'in_person' | 'both';

/**
 * ClubMemberSchema
 */
export type ClubMember = {
    /**
     * Clubid
     */
    clubId: string;
    /**
     * Userid
     */
    userId: string;
    role: MembershipRole;
    state: MembershipState;
    /**
     * Joinedat
     */
    joinedAt: string | null;
    user: UserSummary;
};

/**
 * Page[ClubMemberSchema]
 */
export type ClubMemberPage = {
    /**
     * Items
     */
    items: Array<ClubMember>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ClubSchema]
 */
export type ClubPage = {
    /**
     * Items
     */
    items: Array<Club>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ClubSummarySchema
 */
export type ClubSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Coverurl
     */
    readonly coverUrl: string | null;
};

/**
 * ClubVisibility
 */
export type ClubVisibility = 'open' | 'approval';

/**
 * CommentSchema
 *
 * Only its author receives a comment whose `state` is `removed`.
 */
export type Comment = {
    /**
     * Id
     */
    id: string;
    /**
     * Postid
     */
    postId: string;
    /**
     * Authorid
     */
    authorId: string;
    author: UserSummary;
    /**
     * Text
     */
    text: string;
    state: ContentState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Editedat
     */
    editedAt: string | null;
};

/**
 * Page[CommentSchema]
 */
export type CommentPage = {
    /**
     * Items
     */
    items: Array<Comment>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CommentRequest
 */
export type CommentRequest = {
    /**
     * Text
     */
    text: string;
};

/**
 * ConfirmCodeRequest
 */
export type ConfirmCodeRequest = {
    /**
     * Code
     */
    code: string;
};

/**
 * ConfirmShelfImportRequest
 *
 * Rows on a custom shelf that `shelf_mappings` omits are skipped.
 */
export type ConfirmShelfImportRequest = {
    /**
     * Shelfmappings
     */
    shelfMappings?: Array<ShelfMappingRequest>;
};

/**
 * ContentState
 */
export type ContentState = 'visible' | 'removed';

/**
 * ContributorRole
 */
export type ContributorRole = 'author' | 'translator';

/**
 * ConversationSchema
 */
export type Conversation = {
    /**
     * Id
     */
    id: string;
    /**
     * Participantids
     */
    participantIds: Array<string>;
    /**
     * Chatchannelid
     */
    chatChannelId: string;
    peer: UserSummary;
    lastMessage: MessageSummary | null;
    /**
     * Lastmessageat
     */
    lastMessageAt: string | null;
    /**
     * Unreadcount
     */
    unreadCount: number;
    /**
     * Ismuted
     */
    isMuted: boolean;
    /**
     * Isrequest
     */
    isRequest: boolean;
};

/**
 * Page[ConversationSchema]
 */
export type ConversationPage = {
    /**
     * Items
     */
    items: Array<Conversation>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CorrectionDecisionRequest
 */
export type CorrectionDecisionRequest = {
    /**
     * Decision
     */
    decision: 'apply' | 'dismiss';
};

/**
 * CreateBookRequest
 */
export type CreateBookRequest = {
    /**
     * Title
     */
    title: string;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Isbn13
     */
    isbn13?: string | null;
    /**
     * Originaltitle
     */
    originalTitle?: string | null;
    /**
     * Translators
     */
    translators?: Array<string>;
    /**
     * Publisher
     */
    publisher?: string | null;
    /**
     * Year
     */
    year?: number | null;
    /**
     * Pages
     */
    pages?: number | null;
    /**
     * Description
     */
    description?: string | null;
    /**
     * Coverkey
     */
    coverKey?: string | null;
};

/**
 * CreateCheckpointRequest
 *
 * `page` is a page of the user's own edition.
 */
export type CreateCheckpointRequest = {
    /**
     * Page
     */
    page: number;
    /**
     * Label
     */
    label?: string;
    /**
     * Dueon
     */
    dueOn: string;
};

/**
 * CreateClubRequest
 */
export type CreateClubRequest = {
    /**
     * Name
     */
    name: string;
    /**
     * Description
     */
    description?: string;
    city?: City | null;
    /**
     * Coverkey
     */
    coverKey?: string | null;
    visibility?: ClubVisibility;
    format?: ClubFormat;
    /**
     * Rules
     */
    rules?: string;
};

/**
 * CreateEventRequest
 *
 * An in-person event needs `location`.
 *
 * `isOnline` applies to a workshop. If it is omitted, a workshop without `location` is online.
 */
export type CreateEventRequest = {
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description?: string;
    kind: EventKind;
    /**
     * Isonline
     */
    isOnline?: boolean;
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Endsat
     */
    endsAt: string;
    /**
     * Location
     */
    location?: string | null;
    /**
     * Capacity
     */
    capacity?: number | null;
    /**
     * Bookid
     */
    bookId?: string | null;
};

/**
 * CreateNoteRequest
 *
 * `page` is a page of the user's own edition.
 */
export type CreateNoteRequest = {
    /**
     * Page
     */
    page: number;
    /**
     * Text
     */
    text: string;
    /**
     * Quotation
     */
    quotation?: string | null;
};

/**
 * CreatePollRequest
 */
export type CreatePollRequest = {
    kind: PollKind;
    /**
     * Question
     */
    question: string;
    /**
     * Options
     */
    options: Array<PollOptionRequest>;
    /**
     * Closesat
     */
    closesAt: string;
    /**
     * Allowsnominations
     */
    allowsNominations?: boolean;
};

/**
 * CreatePostRequest
 *
 * A review needs `bookId`, and only a review has a `rating`.
 */
export type CreatePostRequest = {
    /**
     * Changedat
     */
    changedAt?: string | null;
    /**
     * Sentat
     */
    sentAt?: string | null;
    kind?: PostKind;
    /**
     * Text
     */
    text: string;
    /**
     * Isspoiler
     */
    isSpoiler?: boolean;
    /**
     * Photokeys
     */
    photoKeys?: Array<string>;
    /**
     * Bookid
     */
    bookId?: string | null;
    /**
     * Rating
     */
    rating?: number | null;
    /**
     * Clubid
     */
    clubId?: string | null;
};

/**
 * CreateReportRequest
 */
export type CreateReportRequest = {
    targetType: TargetType;
    /**
     * Targetid
     */
    targetId: string;
    /**
     * Reason
     */
    reason: 'harassment' | 'bullying' | 'racism' | 'homophobia' | 'misogyny' | 'spam' | 'other';
    /**
     * Note
     */
    note?: string | null;
};

/**
 * CurrentUserSchema
 *
 * The signed-in user's own account, private fields included.
 */
export type CurrentUser = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Email
     */
    email: string;
    /**
     * Emailverifiedat
     */
    emailVerifiedAt: string | null;
    /**
     * Bio
     */
    bio: string;
    city: City | null;
    role: UserRole;
    status: UserStatus;
    /**
     * Suspendeduntil
     */
    suspendedUntil: string | null;
    /**
     * Rulesacceptedat
     */
    rulesAcceptedAt: string | null;
    locale: Locale;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Avatarurl
     */
    readonly avatarUrl: string | null;
};

/**
 * CustomShelfSchema
 *
 * `name` is empty for the rows that name no shelf.
 */
export type CustomShelf = {
    /**
     * Name
     */
    name: string;
    /**
     * Rowcount
     */
    rowCount: number;
};

/**
 * DecisionResultSchema
 */
export type DecisionResult = {
    /**
     * Sanctionids
     */
    sanctionIds: Array<string>;
};

/**
 * DeleteAccountRequest
 */
export type DeleteAccountRequest = {
    /**
     * Password
     */
    password: string;
    /**
     * Erasecontent
     */
    eraseContent?: boolean;
};

/**
 * EmailChangeCodeRequest
 */
export type EmailChangeCodeRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Password
     */
    password: string;
};

/**
 * EmptyCallRequest
 */
export type EmptyCallRequest = {
    [key: string]: never;
};

/**
 * ErrorBodySchema
 */
export type ErrorBody = {
    code: ErrorCode;
    /**
     * Message
     */
    message: string;
    /**
     * Fields
     */
    fields?: {
        [key: string]: string;
    };
    /**
     * Suspendeduntil
     */
    suspendedUntil?: string | null;
    /**
     * Retryafterseconds
     */
    retryAfterSeconds?: number;
};

export type ErrorCode = 'account_suspended' | 'already_decided' | 'appeal_unavailable' | 'author_deleted' | 'blocked_user_in_call' | 'call_ended' | 'call_full' | 'call_joined_elsewhere' | 'call_not_joined' | 'capacity_too_low' | 'content_removed' | 'correction_empty' | 'different_work' | 'edition_already_shelved' | 'email_taken' | 'event_cancelled' | 'event_ended' | 'event_full' | 'forbidden' | 'handle_taken' | 'import_column_missing' | 'import_empty' | 'import_file_too_large' | 'import_file_unreadable' | 'import_state_conflict' | 'import_table_ambiguous' | 'import_too_many_rows' | 'incorrect_password' | 'internal_error' | 'invalid_code' | 'invalid_credentials' | 'invalid_input' | 'invitation_not_found' | 'isbn_taken' | 'media_not_found' | 'media_storage_full' | 'members_only' | 'membership_changed' | 'method_not_allowed' | 'nomination_has_votes' | 'nomination_limit_reached' | 'not_found' | 'not_on_shelf' | 'owner_cannot_leave' | 'page_count_required' | 'payload_too_large' | 'photo_corrupt' | 'photo_format_unsupported' | 'photo_resolution_too_high' | 'photo_too_large' | 'poll_closed' | 'poll_full' | 'poll_not_tied' | 'post_already_published' | 'rate_limited' | 'reading_finished' | 'reading_has_notes' | 'recipient_deleted' | 'removed_from_call' | 'removed_from_club' | 'reply_target_unavailable' | 'report_limit_reached' | 'rules_not_accepted' | 'schedule_full' | 'self_follow' | 'service_unavailable' | 'suggestion_already_decided' | 'term_list_full' | 'unauthorized' | 'video_closed' | 'video_not_open' | 'video_rsvp_required' | 'video_ticket_invalid' | 'video_unavailable';

/**
 * EventKind
 */
export type EventKind = 'meetup' | 'online' | 'workshop';

/**
 * EventState
 */
export type EventState = 'scheduled' | 'cancelled';

/**
 * FileUploadRequest
 */
export type FileUploadRequest = {
    /**
     * File
     */
    file: Blob | File;
};

/**
 * FlaggedTermListSchema
 */
export type FlaggedTermList = {
    /**
     * Terms
     */
    terms: Array<string>;
};

/**
 * FlaggedTermRequest
 */
export type FlaggedTermRequest = {
    /**
     * Term
     */
    term: string;
};

/**
 * HandleAvailabilitySchema
 */
export type HandleAvailability = {
    /**
     * Isavailable
     */
    isAvailable: boolean;
};

/**
 * IceServerSchema
 */
export type IceServer = {
    /**
     * Urls
     */
    urls: Array<string>;
    /**
     * Username
     */
    username: string;
    /**
     * Credential
     */
    credential: string;
};

/**
 * ImportedBookSchema
 *
 * A book as the file describes it.
 */
export type ImportedBook = {
    /**
     * Isbn13
     */
    isbn13: string | null;
    /**
     * Title
     */
    title: string | null;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Publisher
     */
    publisher: string | null;
    /**
     * Year
     */
    year: number | null;
};

/**
 * InvitationSchema
 *
 * Both fields are null while the club has no invitation.
 */
export type Invitation = {
    /**
     * Code
     */
    code: string | null;
    /**
     * Url
     */
    readonly url: string | null;
};

/**
 * IsbnImportRequest
 */
export type IsbnImportRequest = {
    /**
     * Text
     */
    text: string;
    shelf: Shelf;
};

/**
 * JoinCallRequest
 */
export type JoinCallRequest = {
    /**
     * Isrejoin
     */
    isRejoin?: boolean;
    /**
     * Acceptsblockedusers
     */
    acceptsBlockedUsers?: boolean;
};

/**
 * JoinClubRequest
 */
export type JoinClubRequest = {
    /**
     * Note
     */
    note?: string;
};

/**
 * JoinDecision
 */
export type JoinDecision = 'accept' | 'decline';

/**
 * JoinDecisionRequest
 */
export type JoinDecisionRequest = {
    /**
     * Userids
     */
    userIds: Array<string>;
    decision: JoinDecision;
};

/**
 * JoinWorksRequest
 */
export type JoinWorksRequest = {
    /**
     * Bookid
     */
    bookId: string;
};

/**
 * LikeStateSchema
 */
export type LikeState = {
    /**
     * Isliked
     */
    isLiked: boolean;
    /**
     * Likecount
     */
    likeCount: number;
};

/**
 * ListedUserSchema
 */
export type ListedUser = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    city: City | null;
    /**
     * Isfollowing
     */
    isFollowing: boolean;
    /**
     * Avatarurl
     */
    readonly avatarUrl: string | null;
};

/**
 * Page[ListedUserSchema]
 */
export type ListedUserPage = {
    /**
     * Items
     */
    items: Array<ListedUser>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Locale
 */
export type Locale = 'tr' | 'en';

/**
 * ManagedMemberSchema
 *
 * What a club's admins see. `note` is the text of a pending request.
 */
export type ManagedMember = {
    /**
     * Clubid
     */
    clubId: string;
    /**
     * Userid
     */
    userId: string;
    role: MembershipRole;
    state: MembershipState;
    /**
     * Joinedat
     */
    joinedAt: string | null;
    user: UserSummary;
    /**
     * Note
     */
    note: string;
    /**
     * Changedat
     */
    changedAt: string;
};

/**
 * Page[ManagedMemberSchema]
 */
export type ManagedMemberPage = {
    /**
     * Items
     */
    items: Array<ManagedMember>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * MarkNotificationsReadRequest
 */
export type MarkNotificationsReadRequest = {
    /**
     * Until
     */
    until: string;
};

/**
 * MediaAnswerSchema
 */
export type MediaAnswer = {
    /**
     * Sdp
     */
    sdp: string;
};

/**
 * MediaOfferSchema
 */
export type MediaOffer = {
    /**
     * Sdp
     */
    sdp: string;
    /**
     * Feedidsbymid
     */
    feedIdsByMid: {
        [key: string]: string;
    };
};

/**
 * MembershipSchema
 */
export type Membership = {
    /**
     * Clubid
     */
    clubId: string;
    /**
     * Userid
     */
    userId: string;
    role: MembershipRole;
    state: MembershipState;
    /**
     * Joinedat
     */
    joinedAt: string | null;
};

/**
 * MembershipRole
 */
export type MembershipRole = 'owner' | 'admin' | 'member';

/**
 * MembershipState
 */
export type MembershipState = 'requested' | 'active' | 'left' | 'removed';

/**
 * MergeBookRequest
 */
export type MergeBookRequest = {
    /**
     * Targetbookid
     */
    targetBookId: string;
};

/**
 * MessageSchema
 */
export type Message = {
    /**
     * Id
     */
    id: string;
    /**
     * Sequence
     */
    sequence: number;
    sender: UserSummary;
    kind: MessageKind;
    /**
     * Text
     */
    text: string;
    /**
     * Booktitle
     */
    bookTitle: string | null;
    /**
     * Isspoiler
     */
    isSpoiler: boolean;
    /**
     * Spoilerpage
     */
    spoilerPage: number | null;
    /**
     * Spoilerpagecount
     */
    spoilerPageCount: number | null;
    /**
     * Spoilerbookid
     */
    spoilerBookId: string | null;
    state: ContentState;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Channel
     */
    channel: string;
    /**
     * Clientmessageid
     */
    clientMessageId: string;
    /**
     * Senderid
     */
    senderId: string;
    photo: Photo | null;
    book: BookSummary | null;
    poll: Poll | null;
    /**
     * Replytoid
     */
    replyToId: string | null;
    replyTo: MessageSummary | null;
    /**
     * Reactions
     */
    reactions: Array<ReactionCount>;
    /**
     * Ispinned
     */
    isPinned: boolean;
};

/**
 * MessageChangedSchema
 *
 * Carries no content, since each viewer sees another version: read it with `message:get`.
 */
export type MessageChanged = {
    /**
     * Channel
     */
    channel: string;
    /**
     * Messageid
     */
    messageId: string;
    /**
     * Affectsunreadcount
     */
    affectsUnreadCount: boolean;
};

/**
 * MessageHistorySchema
 *
 * Consecutive messages in ascending `sequence`.
 */
export type MessageHistory = {
    /**
     * Items
     */
    items: Array<Message>;
    /**
     * Hasolder
     */
    hasOlder: boolean;
};

/**
 * MessageHistoryRequest
 */
export type MessageHistoryRequest = {
    /**
     * Channel
     */
    channel: string;
    /**
     * Beforesequence
     */
    beforeSequence?: number | null;
    /**
     * Limit
     */
    limit?: number;
};

/**
 * MessageKind
 */
export type MessageKind = 'text' | 'photo' | 'book' | 'poll';

/**
 * Page[MessageSchema]
 */
export type MessagePage = {
    /**
     * Items
     */
    items: Array<Message>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * MessageRequest
 */
export type MessageRequest = {
    /**
     * Channel
     */
    channel: string;
    /**
     * Messageid
     */
    messageId: string;
};

/**
 * MessageSummarySchema
 *
 * A message in a quote or preview. Only its sender receives one whose `state` is `removed`.
 */
export type MessageSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Sequence
     */
    sequence: number;
    sender: UserSummary;
    kind: MessageKind;
    /**
     * Text
     */
    text: string;
    /**
     * Booktitle
     */
    bookTitle: string | null;
    /**
     * Isspoiler
     */
    isSpoiler: boolean;
    /**
     * Spoilerpage
     */
    spoilerPage: number | null;
    /**
     * Spoilerpagecount
     */
    spoilerPageCount: number | null;
    /**
     * Spoilerbookid
     */
    spoilerBookId: string | null;
    state: ContentState;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ModerationChangedSchema
 *
 * A decision changed the user's account, their content or content that they reported.
 */
export type ModerationChanged = {
    [key: string]: unknown;
};

/**
 * ModerationQueueCountsSchema
 */
export type ModerationQueueCounts = {
    /**
     * Groupcount
     */
    groupCount: number;
    /**
     * Appealcount
     */
    appealCount: number;
};

/**
 * MuteParticipantRequest
 */
export type MuteParticipantRequest = {
    /**
     * Userid
     */
    userId: string;
    /**
     * Ismuted
     */
    isMuted: boolean;
};

/**
 * NextEventSchema
 */
export type NextEvent = {
    /**
     * Id
     */
    id: string;
    /**
     * Title
     */
    title: string;
    /**
     * Startsat
     */
    startsAt: string;
};

/**
 * NoteSchema
 *
 * Only its author receives a note whose `state` is `removed`.
 */
export type Note = {
    /**
     * Id
     */
    id: string;
    /**
     * Readingid
     */
    readingId: string;
    /**
     * Authorid
     */
    authorId: string;
    author: UserSummary;
    /**
     * Page
     */
    page: number;
    /**
     * Pagecount
     */
    pageCount: number;
    viewerPage: ViewerPage;
    /**
     * Text
     *
     * Null while the note is beyond the viewer's page
     */
    text: string | null;
    /**
     * Quotation
     */
    quotation: string | null;
    /**
     * Replycount
     */
    replyCount: number;
    state: ContentState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Editedat
     */
    editedAt: string | null;
};

/**
 * Page[NoteSchema]
 */
export type NotePage = {
    /**
     * Items
     */
    items: Array<Note>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * NoteReplySchema
 */
export type NoteReply = {
    /**
     * Id
     */
    id: string;
    /**
     * Noteid
     */
    noteId: string;
    /**
     * Authorid
     */
    authorId: string;
    author: UserSummary;
    /**
     * Text
     */
    text: string;
    state: ContentState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Editedat
     */
    editedAt: string | null;
};

/**
 * Page[NoteReplySchema]
 */
export type NoteReplyPage = {
    /**
     * Items
     */
    items: Array<NoteReply>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * NoteReplyRequest
 */
export type NoteReplyRequest = {
    /**
     * Text
     */
    text: string;
};

/**
 * NotificationSchema
 *
 * The newest notification of a group. `link` is the app path that a tap opens.
 */
export type Notification = {
    /**
     * Id
     */
    id: string;
    kind: NotificationKind;
    /**
     * Text
     */
    text: string;
    actor: UserSummary | null;
    /**
     * Actorcount
     */
    actorCount: number;
    /**
     * Preview
     */
    preview: string | null;
    /**
     * Isspoiler
     */
    isSpoiler: boolean;
    /**
     * Link
     */
    link: string;
    /**
     * Occursat
     */
    occursAt: string | null;
    /**
     * Isread
     */
    isRead: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * NotificationCategory
 *
 * A group of kinds that one toggle controls.
 */
export type NotificationCategory = 'likes' | 'comments' | 'mentions' | 'follows' | 'messages' | 'clubs' | 'events' | 'readings';

/**
 * NotificationKind
 */
export type NotificationKind = 'post_liked' | 'post_commented' | 'mentioned' | 'followed' | 'direct_message' | 'club_message' | 'join_requested' | 'join_accepted' | 'join_declined' | 'admin_appointed' | 'ownership_transferred' | 'announcement_pinned' | 'call_started' | 'event_created' | 'event_changed' | 'event_cancelled' | 'event_day_reminder' | 'event_hour_reminder' | 'waitlist_promoted' | 'poll_opened' | 'poll_closed' | 'poll_tied' | 'reading_started' | 'checkpoint_reminder' | 'note_replied' | 'report_actioned' | 'report_dismissed' | 'content_removed' | 'content_restored' | 'account_suspended' | 'suspension_lifted' | 'appeal_rejected' | 'suggestion_approved' | 'suggestion_rejected' | 'correction_applied';

/**
 * Page[NotificationSchema]
 */
export type NotificationPage = {
    /**
     * Items
     */
    items: Array<Notification>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * NotificationSettingSchema
 */
export type NotificationSetting = {
    category: NotificationCategory;
    /**
     * Isenabled
     */
    isEnabled: boolean;
    /**
     * Ismailenabled
     */
    isMailEnabled: boolean;
    /**
     * Hasmail
     */
    hasMail: boolean;
};

/**
 * NotificationSettingsSchema
 */
export type NotificationSettings = {
    /**
     * Categories
     */
    categories: Array<NotificationSetting>;
};

/**
 * NotificationsChangedSchema
 *
 * The inbox has changed; the client fetches it again.
 */
export type NotificationsChanged = {
    [key: string]: unknown;
};

/**
 * OpenPollSchema
 */
export type OpenPoll = {
    kind: PollKind;
    /**
     * Messagesequence
     */
    messageSequence: number;
};

/**
 * OwnShelfEntrySchema
 *
 * The viewer's own entry for a book. It is never sent to another user.
 */
export type OwnShelfEntry = {
    shelf: Shelf;
    /**
     * Rating
     */
    rating: number | null;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Currentpage
     */
    currentPage: number | null;
    /**
     * Pagecount
     */
    pageCount: number | null;
};

/**
 * PassedNotesSchema
 */
export type PassedNotes = {
    /**
     * Count
     */
    count: number;
    /**
     * Readingid
     *
     * The reading that has most of these notes
     */
    readingId: string | null;
};

/**
 * PasswordResetCodeRequest
 */
export type PasswordResetCodeRequest = {
    /**
     * Email
     */
    email: string;
};

/**
 * PhotoSchema
 */
export type Photo = {
    /**
     * Key
     */
    key: string;
    /**
     * Width
     */
    width: number;
    /**
     * Height
     */
    height: number;
    /**
     * Url
     */
    readonly url: string;
    /**
     * Feedurl
     */
    readonly feedUrl: string;
};

/**
 * PinMessageRequest
 */
export type PinMessageRequest = {
    /**
     * Channel
     */
    channel: string;
    /**
     * Messageid
     */
    messageId: string;
    /**
     * Ispinned
     */
    isPinned: boolean;
};

/**
 * PollSchema
 */
export type Poll = {
    /**
     * Id
     */
    id: string;
    /**
     * Clubid
     */
    clubId: string;
    kind: PollKind;
    /**
     * Allowsnominations
     */
    allowsNominations: boolean;
    /**
     * Closesat
     */
    closesAt: string;
    /**
     * Isclosed
     */
    isClosed: boolean;
    /**
     * Votercount
     */
    voterCount: number;
    /**
     * Options
     */
    options: Array<PollOption>;
    /**
     * Isreadingstarted
     *
     * The club started one of the books after closing
     */
    isReadingStarted: boolean;
    /**
     * Winneroptionid
     */
    readonly winnerOptionId: string | null;
    /**
     * Tiedoptionids
     */
    readonly tiedOptionIds: Array<string>;
};

/**
 * PollKind
 */
export type PollKind = 'book' | 'date';

/**
 * PollOptionSchema
 */
export type PollOption = {
    /**
     * Id
     */
    id: string;
    book: BookSummary | null;
    /**
     * Startsat
     */
    startsAt: string | null;
    /**
     * Votecount
     */
    voteCount: number;
    /**
     * Hasownvote
     */
    hasOwnVote: boolean;
    /**
     * Isownnomination
     */
    isOwnNomination: boolean;
};

/**
 * PollOptionRequest
 *
 * `bookId` in a book poll, `startsAt` in a date poll.
 */
export type PollOptionRequest = {
    /**
     * Bookid
     */
    bookId?: string | null;
    /**
     * Startsat
     */
    startsAt?: string | null;
};

/**
 * PollVoteRequest
 *
 * Replaces the user's votes. An empty list withdraws them.
 */
export type PollVoteRequest = {
    /**
     * Optionids
     */
    optionIds: Array<string>;
};

/**
 * PollWinnerRequest
 */
export type PollWinnerRequest = {
    /**
     * Optionid
     */
    optionId: string;
};

/**
 * PostSchema
 *
 * Only its author receives a post whose `state` is `removed`.
 */
export type Post = {
    /**
     * Id
     */
    id: string;
    /**
     * Authorid
     */
    authorId: string;
    author: PostAuthor;
    kind: PostKind;
    /**
     * Text
     */
    text: string;
    /**
     * Isspoiler
     */
    isSpoiler: boolean;
    /**
     * Photos
     */
    photos: Array<Photo>;
    /**
     * Bookid
     */
    bookId: string | null;
    book: BookSummary | null;
    /**
     * Rating
     */
    rating: number | null;
    /**
     * Clubid
     */
    clubId: string | null;
    club: ClubSummary | null;
    /**
     * Ismembersonly
     */
    isMembersOnly: boolean;
    /**
     * Likecount
     */
    likeCount: number;
    /**
     * Commentcount
     */
    commentCount: number;
    /**
     * Isliked
     */
    isLiked: boolean;
    state: ContentState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Editedat
     */
    editedAt: string | null;
    /**
     * Photokeys
     */
    readonly photoKeys: Array<string>;
};

/**
 * PostAuthorSchema
 */
export type PostAuthor = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Isfollowing
     */
    isFollowing: boolean;
    /**
     * Avatarurl
     */
    readonly avatarUrl: string | null;
};

/**
 * PostKind
 */
export type PostKind = 'thought' | 'review';

/**
 * Page[PostSchema]
 */
export type PostPage = {
    /**
     * Items
     */
    items: Array<Post>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * PrivateShelfEntrySchema
 */
export type PrivateShelfEntry = {
    /**
     * Id
     */
    id: string;
    /**
     * Userid
     */
    userId: string;
    /**
     * Bookid
     */
    bookId: string;
    shelf: Shelf;
    /**
     * Rating
     */
    rating: number | null;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Updatedat
     */
    updatedAt: string;
    book: BookSummary;
    /**
     * Currentpage
     */
    currentPage: number | null;
    /**
     * Pagecount
     */
    pageCount: number | null;
    /**
     * Note
     */
    note: string | null;
};

/**
 * ProfileSchema
 *
 * `is_following` is the viewer's follow of this user, `is_follower` the reverse.
 */
export type Profile = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    city: City | null;
    /**
     * Isfollowing
     */
    isFollowing: boolean;
    /**
     * Bio
     */
    bio: string;
    /**
     * Followercount
     */
    followerCount: number;
    /**
     * Followingcount
     */
    followingCount: number;
    /**
     * Isfollower
     */
    isFollower: boolean;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Avatarurl
     */
    readonly avatarUrl: string | null;
};

/**
 * PushMessageSchema
 */
export type PushMessage = {
    kind: NotificationKind;
    /**
     * Title
     */
    title: string;
    /**
     * Body
     */
    body: string;
    /**
     * Link
     */
    link: string;
    /**
     * Occursat
     */
    occursAt: string | null;
};

/**
 * RatedReadingSchema
 *
 * Members' ratings of any edition. Both totals are 0 until the reading is finished.
 */
export type RatedReading = {
    /**
     * Id
     */
    id: string;
    book: BookSummary;
    /**
     * Clubid
     */
    clubId: string;
    /**
     * Bookid
     */
    bookId: string;
    /**
     * Startedat
     */
    startedAt: string;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Notecount
     */
    noteCount: number;
    /**
     * Ratingsum
     */
    ratingSum: number;
    /**
     * Ratingcount
     */
    ratingCount: number;
};

/**
 * Page[RatedReadingSchema]
 */
export type RatedReadingPage = {
    /**
     * Items
     */
    items: Array<RatedReading>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ReactToMessageRequest
 *
 * A user has one reaction to a message; null removes it.
 */
export type ReactToMessageRequest = {
    /**
     * Channel
     */
    channel: string;
    /**
     * Messageid
     */
    messageId: string;
    kind: ReactionKind | null;
};

/**
 * ReactionSchema
 */
export type Reaction = {
    kind: ReactionKind;
    user: UserSummary;
};

/**
 * ReactionCountSchema
 */
export type ReactionCount = {
    kind: ReactionKind;
    /**
     * Count
     */
    count: number;
    /**
     * Isown
     */
    isOwn: boolean;
};

/**
 * ReactionKind
 */
export type ReactionKind = 'heart' | 'thumbs_up' | 'laugh' | 'surprise' | 'sad' | 'thanks';

/**
 * Page[ReactionSchema]
 */
export type ReactionPage = {
    /**
     * Items
     */
    items: Array<Reaction>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ReadChannelRequest
 */
export type ReadChannelRequest = {
    /**
     * Channel
     */
    channel: string;
    /**
     * Sequence
     */
    sequence: number;
};

/**
 * ReadingChangedSchema
 *
 * A note, reply or checkpoint has changed. The event carries no content.
 */
export type ReadingChanged = {
    /**
     * Readingid
     */
    readingId: string;
};

/**
 * ReadingDetailSchema
 */
export type ReadingDetail = {
    /**
     * Id
     */
    id: string;
    book: BookSummary;
    /**
     * Clubid
     */
    clubId: string;
    /**
     * Bookid
     */
    bookId: string;
    /**
     * Startedat
     */
    startedAt: string;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Notecount
     */
    noteCount: number;
    club: ClubSummary;
    /**
     * Canmanage
     */
    canManage: boolean;
    /**
     * The edition that the viewer reads
     */
    viewerBook: BookSummary;
    /**
     * Redactednotecount
     */
    redactedNoteCount: number;
    /**
     * Notedistribution
     *
     * Note counts in equal parts of the book
     */
    noteDistribution: Array<number>;
    nextCheckpoint: CheckpointSummary | null;
};

/**
 * ReadingSummarySchema
 */
export type ReadingSummary = {
    /**
     * Id
     */
    id: string;
    book: BookSummary;
};

/**
 * RegisterDeviceRequest
 */
export type RegisterDeviceRequest = {
    /**
     * Token
     */
    token: string;
    /**
     * Platform
     */
    platform: string;
};

/**
 * RemoveParticipantRequest
 */
export type RemoveParticipantRequest = {
    /**
     * Userid
     */
    userId: string;
};

/**
 * ReportSchema
 */
export type Report = {
    /**
     * Id
     */
    id: string;
    targetType: TargetType;
    /**
     * Targetid
     */
    targetId: string;
    reason: ReportReason;
    /**
     * Note
     */
    note: string | null;
    state: ReportState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Alreadyreported
     */
    alreadyReported: boolean;
};

/**
 * ReportDecision
 */
export type ReportDecision = 'dismiss' | 'remove' | 'suspend_temporarily' | 'suspend_permanently';

/**
 * ReportDecisionRequest
 *
 * `removeContent` says whether a suspension also removes the target.
 */
export type ReportDecisionRequest = {
    decision: ReportDecision;
    /**
     * Removecontent
     */
    removeContent?: boolean;
};

/**
 * ReportEvidenceSchema
 *
 * A report as moderators see it, without its reporter.
 */
export type ReportEvidence = {
    /**
     * Id
     */
    id: string;
    reason: ReportReason;
    /**
     * Note
     */
    note: string | null;
    snapshot: Snapshot;
    /**
     * Context
     */
    context: Array<Snapshot>;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Page[ReportEvidenceSchema]
 */
export type ReportEvidencePage = {
    /**
     * Items
     */
    items: Array<ReportEvidence>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ReportGroupSchema
 */
export type ReportGroup = {
    /**
     * Id
     */
    id: string;
    targetType: TargetType;
    /**
     * Targetid
     */
    targetId: string;
    reason: ReportReason;
    snapshot: Snapshot;
    state: ReportState;
    decision: ReportDecision | null;
    /**
     * Reportcount
     */
    reportCount: number;
    /**
     * Versioncount
     */
    versionCount: number;
    latestToReporter: Snapshot | null;
    authorRecord: AuthorRecord;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Page[ReportGroupSchema]
 */
export type ReportGroupPage = {
    /**
     * Items
     */
    items: Array<ReportGroup>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ReportGroupSummarySchema
 */
export type ReportGroupSummary = {
    /**
     * Id
     */
    id: string;
    targetType: TargetType;
    /**
     * Targetid
     */
    targetId: string;
    reason: ReportReason;
    snapshot: Snapshot;
};

/**
 * ReportReason
 */
export type ReportReason = 'harassment' | 'bullying' | 'racism' | 'homophobia' | 'misogyny' | 'spam' | 'other' | 'flagged_term';

/**
 * ReportState
 */
export type ReportState = 'open' | 'dismissed' | 'actioned';

/**
 * ReportableUserSchema
 *
 * Enough to report a user whom a block hides, and nothing from their profile.
 */
export type ReportableUser = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
};

/**
 * ResetPasswordRequest
 */
export type ResetPasswordRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Code
     */
    code: string;
    /**
     * Newpassword
     */
    newPassword: string;
};

/**
 * ReviewScope
 */
export type ReviewScope = 'edition' | 'work';

/**
 * RosterParticipantSchema
 */
export type RosterParticipant = {
    user: UserSummary;
    /**
     * Feedid
     */
    feedId: string;
    role: MembershipRole;
    /**
     * Ismicrophoneon
     */
    isMicrophoneOn: boolean;
    /**
     * Iscameraon
     */
    isCameraOn: boolean;
    /**
     * Ismuted
     */
    isMuted: boolean;
    /**
     * Handraisedat
     */
    handRaisedAt: string | null;
};

/**
 * RowErrorCode
 */
export type RowErrorCode = 'malformed_row' | 'missing_title' | 'missing_author' | 'text_too_long' | 'invalid_isbn' | 'rounded_isbn' | 'unknown_isbn' | 'duplicate_row' | 'invalid_number' | 'invalid_rating' | 'invalid_date' | 'ambiguous_date' | 'partial_date' | 'rejected_book' | 'unmapped_shelf' | 'note_kept';

/**
 * RsvpAnswer
 */
export type RsvpAnswer = 'going' | 'not_going';

/**
 * RsvpRequest
 */
export type RsvpRequest = {
    answer: RsvpAnswer;
};

/**
 * SanctionSchema
 */
export type Sanction = {
    /**
     * Id
     */
    id: string;
    kind: SanctionKind;
    /**
     * Suspendeduntil
     */
    suspendedUntil: string | null;
    appealState: AppealState | null;
    /**
     * Appealtext
     */
    appealText: string | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Reversedat
     */
    reversedAt: string | null;
    group: ReportGroupSummary;
};

/**
 * SanctionKind
 */
export type SanctionKind = 'removal' | 'suspension';

/**
 * Page[SanctionSchema]
 */
export type SanctionPage = {
    /**
     * Items
     */
    items: Array<Sanction>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * SanctionSummarySchema
 */
export type SanctionSummary = {
    /**
     * Id
     */
    id: string;
    kind: SanctionKind;
    /**
     * Suspendeduntil
     */
    suspendedUntil: string | null;
    appealState: AppealState | null;
    /**
     * Appealtext
     */
    appealText: string | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Reversedat
     */
    reversedAt: string | null;
};

/**
 * SdpRequest
 */
export type SdpRequest = {
    /**
     * Sdp
     */
    sdp: string;
};

/**
 * SendMessageRequest
 *
 * Repeating a `clientMessageId` returns the first message. `text` captions an attachment.
 */
export type SendMessageRequest = {
    /**
     * Channel
     */
    channel: string;
    /**
     * Clientmessageid
     */
    clientMessageId?: string;
    /**
     * Text
     */
    text?: string;
    /**
     * Photokey
     */
    photoKey?: string | null;
    /**
     * Bookid
     */
    bookId?: string | null;
    /**
     * Replytoid
     */
    replyToId?: string | null;
    /**
     * Isspoiler
     */
    isSpoiler?: boolean;
    /**
     * Spoilerpage
     */
    spoilerPage?: number | null;
    /**
     * Spoilerbookid
     */
    spoilerBookId?: string | null;
};

/**
 * ServerEvents
 *
 * What the server sends.
 */
export type ServerEvents = {
    'block:changed': BlockChanged;
    'call:changed': ClubCall;
    'channel:status': ChannelStatus;
    'club:changed': ClubChanged;
    'members:changed': ClubChanged;
    'message:changed': MessageChanged;
    'message:new': Message;
    'moderation:changed': ModerationChanged;
    'notifications:changed': NotificationsChanged;
    'push:message': PushMessage;
    'reading:changed': ReadingChanged;
    typing: Typing;
};

/**
 * SessionSchema
 */
export type Session = {
    /**
     * Token
     */
    token: string;
    user: CurrentUser;
};

/**
 * SetNotificationSettingRequest
 */
export type SetNotificationSettingRequest = {
    category: NotificationCategory;
    /**
     * Isenabled
     */
    isEnabled?: boolean;
    /**
     * Ismailenabled
     */
    isMailEnabled?: boolean;
};

/**
 * SetShelfEntryRequest
 */
export type SetShelfEntryRequest = {
    /**
     * Changedat
     */
    changedAt?: string | null;
    /**
     * Sentat
     */
    sentAt?: string | null;
    shelf?: Shelf;
    /**
     * Rating
     */
    rating?: number | null;
    /**
     * Finishedat
     */
    finishedAt?: string | null;
    /**
     * Currentpage
     */
    currentPage?: number | null;
    /**
     * Pagecount
     */
    pageCount?: number | null;
    /**
     * Note
     */
    note?: string | null;
};

/**
 * Shelf
 */
export type Shelf = 'read' | 'reading' | 'want';

/**
 * ShelfCountsSchema
 */
export type ShelfCounts = {
    /**
     * Read
     */
    read: number;
    /**
     * Reading
     */
    reading: number;
    /**
     * Want
     */
    want: number;
};

/**
 * ShelfEntrySchema
 *
 * The public part of an entry. `book.shelfEntry` is always the viewer's own entry.
 */
export type ShelfEntry = {
    /**
     * Id
     */
    id: string;
    /**
     * Userid
     */
    userId: string;
    /**
     * Bookid
     */
    bookId: string;
    shelf: Shelf;
    /**
     * Rating
     */
    rating: number | null;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Updatedat
     */
    updatedAt: string;
    book: BookSummary;
};

/**
 * Page[ShelfEntrySchema]
 */
export type ShelfEntryPage = {
    /**
     * Items
     */
    items: Array<ShelfEntry>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ShelfImportSchema
 */
export type ShelfImport = {
    /**
     * Id
     */
    id: string;
    /**
     * Filename
     */
    fileName: string | null;
    state: ShelfImportState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Rowcount
     */
    rowCount: number;
    statusCounts: ShelfImportStatusCounts;
    outcomeCounts: ShelfImportOutcomeCounts;
    /**
     * Customshelves
     */
    customShelves: Array<CustomShelf>;
};

/**
 * ShelfImportOutcomeCountsSchema
 */
export type ShelfImportOutcomeCounts = {
    /**
     * Added
     */
    added: number;
    /**
     * Updated
     */
    updated: number;
    /**
     * Unchanged
     */
    unchanged: number;
    /**
     * Skipped
     */
    skipped: number;
};

/**
 * Page[ShelfImportSchema]
 */
export type ShelfImportPage = {
    /**
     * Items
     */
    items: Array<ShelfImport>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ShelfImportRowSchema
 */
export type ShelfImportRow = {
    /**
     * Id
     */
    id: string;
    /**
     * Linenumber
     */
    lineNumber: number;
    status: ShelfImportRowStatus;
    outcome: ShelfImportRowOutcome | null;
    errorCode: RowErrorCode | null;
    bookValues: ImportedBook;
    book: BookSummary | null;
    /**
     * Candidates
     */
    candidates: Array<BookSummary>;
    shelf: Shelf | null;
    /**
     * Customshelf
     */
    customShelf: string | null;
    /**
     * Rating
     */
    rating: number | null;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Hasnote
     */
    hasNote: boolean;
};

/**
 * ShelfImportRowBookRequest
 *
 * `book_id` is one of the row's candidates, or null to add the row as a new book.
 */
export type ShelfImportRowBookRequest = {
    /**
     * Bookid
     */
    bookId: string | null;
};

/**
 * ShelfImportRowOutcome
 */
export type ShelfImportRowOutcome = 'added' | 'updated' | 'unchanged' | 'skipped';

/**
 * Page[ShelfImportRowSchema]
 */
export type ShelfImportRowPage = {
    /**
     * Items
     */
    items: Array<ShelfImportRow>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ShelfImportRowStatus
 */
export type ShelfImportRowStatus = 'queued' | 'matched' | 'uncertain' | 'new' | 'unreadable';

/**
 * ShelfImportState
 */
export type ShelfImportState = 'matching' | 'awaiting_confirmation' | 'applying' | 'completed' | 'failed';

/**
 * ShelfImportStatusCountsSchema
 */
export type ShelfImportStatusCounts = {
    /**
     * Queued
     */
    queued: number;
    /**
     * Matched
     */
    matched: number;
    /**
     * Uncertain
     */
    uncertain: number;
    /**
     * New
     */
    new: number;
    /**
     * Unreadable
     */
    unreadable: number;
};

/**
 * ShelfMappingRequest
 */
export type ShelfMappingRequest = {
    /**
     * Name
     */
    name: string;
    shelf: Shelf;
};

/**
 * ShelfSort
 */
export type ShelfSort = 'recent' | 'finished' | 'rating' | 'title' | 'author';

/**
 * SignInRequest
 */
export type SignInRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Password
     */
    password: string;
};

/**
 * SignUpRequest
 */
export type SignUpRequest = {
    /**
     * Email
     */
    email: string;
    /**
     * Password
     */
    password: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Handle
     */
    handle: string;
    city?: City | null;
    locale?: Locale;
};

/**
 * SnapshotSchema
 */
export type Snapshot = {
    /**
     * Id
     */
    id: string;
    author: UserSummary;
    /**
     * Title
     */
    title: string | null;
    /**
     * Text
     */
    text: string;
    /**
     * Photos
     */
    photos: Array<Photo>;
    /**
     * Publishedat
     */
    publishedAt: string;
};

/**
 * SpeakerChangeSchema
 */
export type SpeakerChange = {
    /**
     * Feedid
     */
    feedId: string;
    /**
     * Istalking
     */
    isTalking: boolean;
};

/**
 * StartConversationRequest
 */
export type StartConversationRequest = {
    /**
     * Userid
     */
    userId: string;
};

/**
 * StartReadingRequest
 */
export type StartReadingRequest = {
    /**
     * Bookid
     */
    bookId: string;
};

/**
 * SubscribeMediaRequest
 */
export type SubscribeMediaRequest = {
    /**
     * Videofeedids
     */
    videoFeedIds: Array<string>;
    /**
     * Quality
     */
    quality: 'low' | 'high';
};

/**
 * SuggestBookRequest
 */
export type SuggestBookRequest = {
    /**
     * Title
     */
    title: string;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Isbn13
     */
    isbn13?: string | null;
    /**
     * Originaltitle
     */
    originalTitle?: string | null;
    /**
     * Translators
     */
    translators?: Array<string>;
    /**
     * Publisher
     */
    publisher?: string | null;
    /**
     * Year
     */
    year?: number | null;
    /**
     * Pages
     */
    pages?: number | null;
    /**
     * Description
     */
    description?: string | null;
};

/**
 * SuggestionDecisionRequest
 */
export type SuggestionDecisionRequest = {
    /**
     * Bookids
     */
    bookIds: Array<string>;
    /**
     * Decision
     */
    decision: 'approve' | 'reject';
    /**
     * Reason
     */
    reason?: string | null;
};

/**
 * SwitchEditionRequest
 */
export type SwitchEditionRequest = {
    /**
     * Bookid
     */
    bookId: string;
};

/**
 * TargetType
 */
export type TargetType = 'post' | 'comment' | 'user' | 'message' | 'club' | 'note' | 'note_reply' | 'event' | 'join_note';

/**
 * TypingSchema
 */
export type Typing = {
    /**
     * Channel
     */
    channel: string;
    user: UserSummary;
    /**
     * Istyping
     */
    isTyping: boolean;
};

/**
 * TypingRequest
 */
export type TypingRequest = {
    /**
     * Channel
     */
    channel: string;
    /**
     * Istyping
     */
    isTyping?: boolean;
};

/**
 * UnreadNotificationCountSchema
 */
export type UnreadNotificationCount = {
    /**
     * Count
     */
    count: number;
};

/**
 * UpdateBookRequest
 */
export type UpdateBookRequest = {
    /**
     * Title
     */
    title?: string;
    /**
     * Authors
     */
    authors?: Array<string>;
    /**
     * Isbn13
     */
    isbn13?: string | null;
    /**
     * Originaltitle
     */
    originalTitle?: string | null;
    /**
     * Translators
     */
    translators?: Array<string>;
    /**
     * Publisher
     */
    publisher?: string | null;
    /**
     * Year
     */
    year?: number | null;
    /**
     * Pages
     */
    pages?: number | null;
    /**
     * Description
     */
    description?: string | null;
    /**
     * Coverkey
     */
    coverKey?: string | null;
};

/**
 * UpdateCheckpointRequest
 */
export type UpdateCheckpointRequest = {
    /**
     * Page
     */
    page?: number;
    /**
     * Label
     */
    label?: string | null;
    /**
     * Dueon
     */
    dueOn?: string;
};

/**
 * UpdateClubRequest
 */
export type UpdateClubRequest = {
    /**
     * Name
     */
    name?: string;
    /**
     * Description
     */
    description?: string | null;
    city?: City | null;
    /**
     * Coverkey
     */
    coverKey?: string | null;
    visibility?: ClubVisibility;
    format?: ClubFormat;
    /**
     * Rules
     */
    rules?: string | null;
};

/**
 * UpdateCurrentUserRequest
 */
export type UpdateCurrentUserRequest = {
    /**
     * Displayname
     */
    displayName?: string;
    /**
     * Bio
     */
    bio?: string | null;
    city?: City | null;
    /**
     * Avatarkey
     */
    avatarKey?: string | null;
    locale?: Locale;
};

/**
 * UpdateEventRequest
 */
export type UpdateEventRequest = {
    /**
     * Title
     */
    title?: string;
    /**
     * Description
     */
    description?: string | null;
    kind?: EventKind;
    /**
     * Isonline
     */
    isOnline?: boolean;
    /**
     * Startsat
     */
    startsAt?: string;
    /**
     * Endsat
     */
    endsAt?: string;
    /**
     * Location
     */
    location?: string | null;
    /**
     * Capacity
     */
    capacity?: number | null;
    /**
     * Bookid
     */
    bookId?: string | null;
};

/**
 * UpdateMemberRequest
 *
 * `role: owner` transfers ownership.
 *
 * `state: active` accepts a request, `left` declines one or lets a removed member rejoin,
 * and `removed` removes a member.
 */
export type UpdateMemberRequest = {
    role?: MembershipRole;
    state?: MembershipState;
};

/**
 * UpdateNoteRequest
 */
export type UpdateNoteRequest = {
    /**
     * Page
     */
    page?: number;
    /**
     * Text
     */
    text?: string;
    /**
     * Quotation
     */
    quotation?: string | null;
};

/**
 * UpdateParticipantRequest
 */
export type UpdateParticipantRequest = {
    /**
     * Ismicrophoneon
     */
    isMicrophoneOn?: boolean;
    /**
     * Iscameraon
     */
    isCameraOn?: boolean;
    /**
     * Ishandraised
     */
    isHandRaised?: boolean;
};

/**
 * UpdatePostRequest
 *
 * The club is fixed, because it decides who can read the post's comments.
 */
export type UpdatePostRequest = {
    kind?: PostKind;
    /**
     * Text
     */
    text?: string;
    /**
     * Isspoiler
     */
    isSpoiler?: boolean;
    /**
     * Photokeys
     */
    photoKeys?: Array<string> | null;
    /**
     * Bookid
     */
    bookId?: string | null;
    /**
     * Rating
     */
    rating?: number | null;
};

/**
 * UserRole
 */
export type UserRole = 'reader' | 'moderator';

/**
 * UserStatus
 */
export type UserStatus = 'active' | 'suspended' | 'deleted';

/**
 * UserSummarySchema
 */
export type UserSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Avatarurl
     */
    readonly avatarUrl: string | null;
};

/**
 * Page[UserSummarySchema]
 */
export type UserSummaryPage = {
    /**
     * Items
     */
    items: Array<UserSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * VideoClientEventResults
 *
 * The `data` of an acknowledgement. It is null for the events that are not listed.
 */
export type VideoClientEventResults = {
    'call:preview': CallLobby;
    'call:join': CallJoinResult;
    'call:heartbeat': CallRoster;
    'media:publish': MediaAnswer;
};

/**
 * VideoClientEvents
 *
 * What the video room page sends on the `/video` namespace.
 */
export type VideoClientEvents = {
    'call:preview': EmptyCallRequest;
    'call:join': JoinCallRequest;
    'call:heartbeat': EmptyCallRequest;
    'call:end': EmptyCallRequest;
    'participant:update': UpdateParticipantRequest;
    'participant:mute': MuteParticipantRequest;
    'participant:remove': RemoveParticipantRequest;
    'media:publish': SdpRequest;
    'media:subscribe': SubscribeMediaRequest;
    'media:answer': SdpRequest;
};

/**
 * VideoServerEvents
 *
 * What the server sends on the `/video` namespace.
 */
export type VideoServerEvents = {
    'call:roster': CallRoster;
    /**
     * Media:Feeds
     */
    'media:feeds': null;
    'media:offer': MediaOffer;
    'media:speaker': SpeakerChange;
    /**
     * Media:Closed
     */
    'media:closed': null;
};

/**
 * VideoTicketSchema
 */
export type VideoTicket = {
    /**
     * Roomurl
     */
    roomUrl: string;
    /**
     * Ticket
     */
    ticket: string;
    /**
     * Expiresat
     */
    expiresAt: string;
};

/**
 * ViewerPageSchema
 *
 * A page as it is numbered in the viewer's own edition.
 */
export type ViewerPage = {
    /**
     * Page
     */
    page: number;
    /**
     * Isapproximate
     */
    isApproximate: boolean;
    /**
     * Isreached
     */
    isReached: boolean;
};

/**
 * WorkSummarySchema
 *
 * One edition that stands for its work.
 */
export type WorkSummary = {
    /**
     * Id
     */
    id: string;
    /**
     * Isbn13
     */
    isbn13: string | null;
    /**
     * Title
     */
    title: string;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Translators
     */
    translators: Array<string>;
    /**
     * Publisher
     */
    publisher: string | null;
    /**
     * Year
     */
    year: number | null;
    /**
     * Pages
     */
    pages: number | null;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Ratingsum
     */
    ratingSum: number;
    /**
     * Ratingcount
     */
    ratingCount: number;
    status: BookStatus;
    shelfEntry: OwnShelfEntry | null;
    /**
     * Editioncount
     */
    editionCount: number;
    /**
     * Coverurl
     */
    readonly coverUrl: string | null;
};

/**
 * Page[WorkSummarySchema]
 */
export type WorkSummaryPage = {
    /**
     * Items
     */
    items: Array<WorkSummary>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * AccountExportSchema
 */
export type AccountExportWritable = {
    /**
     * Formatversion
     */
    formatVersion: number;
    /**
     * Exportedat
     */
    exportedAt: string;
    account: CurrentUserWritable;
    /**
     * Photos
     */
    photos: Array<PhotoWritable>;
    /**
     * Records
     */
    records: {
        [key: string]: Array<{
            [key: string]: unknown;
        }>;
    };
};

/**
 * AuditEntrySchema
 */
export type AuditEntryWritable = {
    /**
     * Id
     */
    id: string;
    action: AuditAction;
    moderator: UserSummaryWritable;
    group: ReportGroupSummaryWritable | null;
    sanction: SanctionSummary | null;
    /**
     * Bookid
     */
    bookId: string | null;
    /**
     * Subject
     */
    subject: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Page[AuditEntrySchema]
 */
export type AuditEntryPageWritable = {
    /**
     * Items
     */
    items: Array<AuditEntryWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * BookSchema
 */
export type BookWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Isbn13
     */
    isbn13: string | null;
    /**
     * Title
     */
    title: string;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Translators
     */
    translators: Array<string>;
    /**
     * Publisher
     */
    publisher: string | null;
    /**
     * Year
     */
    year: number | null;
    /**
     * Pages
     */
    pages: number | null;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Ratingsum
     */
    ratingSum: number;
    /**
     * Ratingcount
     */
    ratingCount: number;
    status: BookStatus;
    shelfEntry: OwnShelfEntry | null;
    /**
     * Editioncount
     */
    editionCount: number;
    /**
     * Workid
     */
    workId: string;
    /**
     * Originaltitle
     */
    originalTitle: string | null;
    /**
     * Description
     */
    description: string | null;
    /**
     * Shelfcount
     */
    shelfCount: number;
    /**
     * Ratingdistribution
     *
     * Rating counts for 1 to 5 stars
     */
    ratingDistribution: Array<number>;
    /**
     * Rejectionreason
     */
    rejectionReason: string | null;
    /**
     * Shelfnote
     *
     * The viewer's own private note
     */
    shelfNote: string | null;
};

/**
 * BookCorrectionSchema
 */
export type BookCorrectionWritable = {
    /**
     * Id
     */
    id: string;
    book: BookSummaryWritable;
    author: UserSummaryWritable;
    /**
     * Changes
     */
    changes: Array<BookFieldChange>;
    /**
     * Note
     */
    note: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Page[BookCorrectionSchema]
 */
export type BookCorrectionPageWritable = {
    /**
     * Items
     */
    items: Array<BookCorrectionWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * BookReaderSchema
 */
export type BookReaderWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Rating
     */
    rating: number | null;
};

/**
 * Page[BookReaderSchema]
 */
export type BookReaderPageWritable = {
    /**
     * Items
     */
    items: Array<BookReaderWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * BookSuggestionSchema
 */
export type BookSuggestionWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Isbn13
     */
    isbn13: string | null;
    /**
     * Title
     */
    title: string;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Translators
     */
    translators: Array<string>;
    /**
     * Publisher
     */
    publisher: string | null;
    /**
     * Year
     */
    year: number | null;
    /**
     * Pages
     */
    pages: number | null;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Ratingsum
     */
    ratingSum: number;
    /**
     * Ratingcount
     */
    ratingCount: number;
    status: BookStatus;
    shelfEntry: OwnShelfEntry | null;
    /**
     * Description
     */
    description: string | null;
    /**
     * Shelfcount
     */
    shelfCount: number;
    suggestedBy: UserSummaryWritable | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Page[BookSuggestionSchema]
 */
export type BookSuggestionPageWritable = {
    /**
     * Items
     */
    items: Array<BookSuggestionWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * BookSummarySchema
 */
export type BookSummaryWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Isbn13
     */
    isbn13: string | null;
    /**
     * Title
     */
    title: string;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Translators
     */
    translators: Array<string>;
    /**
     * Publisher
     */
    publisher: string | null;
    /**
     * Year
     */
    year: number | null;
    /**
     * Pages
     */
    pages: number | null;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Ratingsum
     */
    ratingSum: number;
    /**
     * Ratingcount
     */
    ratingCount: number;
    status: BookStatus;
    shelfEntry: OwnShelfEntry | null;
};

/**
 * Page[BookSummarySchema]
 */
export type BookSummaryPageWritable = {
    /**
     * Items
     */
    items: Array<BookSummaryWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CallJoinResultSchema
 */
export type CallJoinResultWritable = {
    /**
     * Title
     */
    title: string;
    /**
     * Userid
     */
    userId: string;
    /**
     * Elapsedseconds
     */
    elapsedSeconds: number;
    roster: CallRosterWritable;
    /**
     * Blockeduserids
     */
    blockedUserIds: Array<string>;
    /**
     * Iceservers
     */
    iceServers: Array<IceServer>;
};

/**
 * CallLobbySchema
 */
export type CallLobbyWritable = {
    /**
     * Title
     */
    title: string;
    user: UserSummaryWritable;
    /**
     * Participantcount
     */
    participantCount: number;
    /**
     * Blockedusernames
     */
    blockedUserNames: Array<string>;
};

/**
 * CallRosterSchema
 */
export type CallRosterWritable = {
    /**
     * Version
     */
    version: number;
    /**
     * Participants
     */
    participants: Array<RosterParticipantWritable>;
};

/**
 * ChannelSchema
 *
 * A channel's latest messages and the viewer's state in it.
 */
export type ChannelWritable = {
    /**
     * Items
     */
    items: Array<MessageWritable>;
    /**
     * Hasolder
     */
    hasOlder: boolean;
    /**
     * Channel
     */
    channel: string;
    /**
     * Lastsequence
     */
    lastSequence: number;
    /**
     * Lastreadsequence
     */
    lastReadSequence: number;
    /**
     * Unreadcount
     */
    unreadCount: number;
    /**
     * Ismuted
     */
    isMuted: boolean;
    /**
     * Canmoderate
     */
    canModerate: boolean;
    pinnedMessage: MessageWritable | null;
};

/**
 * ClientEventResults
 *
 * The `data` of each client event's acknowledgement.
 */
export type ClientEventResultsWritable = {
    'channel:join': ChannelWritable;
    'channel:read': ChannelStatus;
    /**
     * Message:Delete
     */
    'message:delete': null;
    'message:get': MessageWritable;
    'message:history': MessageHistoryWritable;
    /**
     * Message:Pin
     */
    'message:pin': null;
    /**
     * Message:React
     */
    'message:react': null;
    'message:send': MessageWritable;
};

/**
 * ClubSchema
 *
 * Only its owner receives a club whose `state` is `removed`.
 */
export type ClubWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Description
     */
    description: string;
    city: City | null;
    visibility: ClubVisibility;
    format: ClubFormat;
    /**
     * Rules
     */
    rules: string;
    /**
     * Membercount
     */
    memberCount: number;
    /**
     * Chatchannelid
     */
    chatChannelId: string;
    /**
     * Ownerid
     */
    ownerId: string;
    state: ContentState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * The viewer's own membership
     */
    membership: Membership | null;
    /**
     * Memberpreview
     */
    memberPreview: Array<UserSummaryWritable>;
    /**
     * Requestcount
     *
     * Pending requests; 0 unless the viewer is an admin
     */
    requestCount: number;
    nextEvent: NextEvent | null;
    /**
     * For a member, the poll that closes next
     */
    openPoll: OpenPoll | null;
    currentReading: ReadingSummaryWritable | null;
};

/**
 * ClubEventSchema
 *
 * `description`, `location`, `roomUrl` and `attendeePreview` are empty for non-members.
 */
export type ClubEventWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Clubid
     */
    clubId: string;
    club: ClubSummaryWritable | null;
    /**
     * Title
     */
    title: string;
    /**
     * Description
     */
    description: string;
    kind: EventKind;
    /**
     * Isonline
     */
    isOnline: boolean;
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Endsat
     */
    endsAt: string;
    /**
     * Location
     */
    location: string | null;
    /**
     * Capacity
     */
    capacity: number | null;
    /**
     * Bookid
     */
    bookId: string | null;
    book: BookSummaryWritable | null;
    /**
     * Readingid
     *
     * The club's reading of `book`; for members only
     */
    readingId: string | null;
    state: EventState;
    /**
     * Goingcount
     */
    goingCount: number;
    /**
     * Waitlistcount
     */
    waitlistCount: number;
    /**
     * Attendeepreview
     */
    attendeePreview: Array<UserSummaryWritable>;
    /**
     * Null unless an active member
     */
    viewerRole: MembershipRole | null;
    /**
     * Isviewerauthor
     */
    isViewerAuthor: boolean;
    /**
     * The viewer's own RSVP
     */
    answer: RsvpAnswer | null;
    /**
     * Waitlistposition
     *
     * The viewer's own position, from 1
     */
    waitlistPosition: number | null;
};

/**
 * Page[ClubEventSchema]
 */
export type ClubEventPageWritable = {
    /**
     * Items
     */
    items: Array<ClubEventWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ClubMemberSchema
 */
export type ClubMemberWritable = {
    /**
     * Clubid
     */
    clubId: string;
    /**
     * Userid
     */
    userId: string;
    role: MembershipRole;
    state: MembershipState;
    /**
     * Joinedat
     */
    joinedAt: string | null;
    user: UserSummaryWritable;
};

/**
 * Page[ClubMemberSchema]
 */
export type ClubMemberPageWritable = {
    /**
     * Items
     */
    items: Array<ClubMemberWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * Page[ClubSchema]
 */
export type ClubPageWritable = {
    /**
     * Items
     */
    items: Array<ClubWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ClubSummarySchema
 */
export type ClubSummaryWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Coverkey
     */
    coverKey: string | null;
};

/**
 * CommentSchema
 *
 * Only its author receives a comment whose `state` is `removed`.
 */
export type CommentWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Postid
     */
    postId: string;
    /**
     * Authorid
     */
    authorId: string;
    author: UserSummaryWritable;
    /**
     * Text
     */
    text: string;
    state: ContentState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Editedat
     */
    editedAt: string | null;
};

/**
 * Page[CommentSchema]
 */
export type CommentPageWritable = {
    /**
     * Items
     */
    items: Array<CommentWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ConversationSchema
 */
export type ConversationWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Participantids
     */
    participantIds: Array<string>;
    /**
     * Chatchannelid
     */
    chatChannelId: string;
    peer: UserSummaryWritable;
    lastMessage: MessageSummaryWritable | null;
    /**
     * Lastmessageat
     */
    lastMessageAt: string | null;
    /**
     * Unreadcount
     */
    unreadCount: number;
    /**
     * Ismuted
     */
    isMuted: boolean;
    /**
     * Isrequest
     */
    isRequest: boolean;
};

/**
 * Page[ConversationSchema]
 */
export type ConversationPageWritable = {
    /**
     * Items
     */
    items: Array<ConversationWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * CurrentUserSchema
 *
 * The signed-in user's own account, private fields included.
 */
export type CurrentUserWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Email
     */
    email: string;
    /**
     * Emailverifiedat
     */
    emailVerifiedAt: string | null;
    /**
     * Bio
     */
    bio: string;
    city: City | null;
    role: UserRole;
    status: UserStatus;
    /**
     * Suspendeduntil
     */
    suspendedUntil: string | null;
    /**
     * Rulesacceptedat
     */
    rulesAcceptedAt: string | null;
    locale: Locale;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * EmptyCallRequest
 */
export type EmptyCallRequestWritable = {
    [key: string]: never;
};

/**
 * InvitationSchema
 *
 * Both fields are null while the club has no invitation.
 */
export type InvitationWritable = {
    /**
     * Code
     */
    code: string | null;
};

/**
 * ListedUserSchema
 */
export type ListedUserWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    city: City | null;
    /**
     * Isfollowing
     */
    isFollowing: boolean;
};

/**
 * Page[ListedUserSchema]
 */
export type ListedUserPageWritable = {
    /**
     * Items
     */
    items: Array<ListedUserWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ManagedMemberSchema
 *
 * What a club's admins see. `note` is the text of a pending request.
 */
export type ManagedMemberWritable = {
    /**
     * Clubid
     */
    clubId: string;
    /**
     * Userid
     */
    userId: string;
    role: MembershipRole;
    state: MembershipState;
    /**
     * Joinedat
     */
    joinedAt: string | null;
    user: UserSummaryWritable;
    /**
     * Note
     */
    note: string;
    /**
     * Changedat
     */
    changedAt: string;
};

/**
 * Page[ManagedMemberSchema]
 */
export type ManagedMemberPageWritable = {
    /**
     * Items
     */
    items: Array<ManagedMemberWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * MessageSchema
 */
export type MessageWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Sequence
     */
    sequence: number;
    sender: UserSummaryWritable;
    kind: MessageKind;
    /**
     * Text
     */
    text: string;
    /**
     * Booktitle
     */
    bookTitle: string | null;
    /**
     * Isspoiler
     */
    isSpoiler: boolean;
    /**
     * Spoilerpage
     */
    spoilerPage: number | null;
    /**
     * Spoilerpagecount
     */
    spoilerPageCount: number | null;
    /**
     * Spoilerbookid
     */
    spoilerBookId: string | null;
    state: ContentState;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Channel
     */
    channel: string;
    /**
     * Clientmessageid
     */
    clientMessageId: string;
    /**
     * Senderid
     */
    senderId: string;
    photo: PhotoWritable | null;
    book: BookSummaryWritable | null;
    poll: PollWritable | null;
    /**
     * Replytoid
     */
    replyToId: string | null;
    replyTo: MessageSummaryWritable | null;
    /**
     * Reactions
     */
    reactions: Array<ReactionCount>;
    /**
     * Ispinned
     */
    isPinned: boolean;
};

/**
 * MessageHistorySchema
 *
 * Consecutive messages in ascending `sequence`.
 */
export type MessageHistoryWritable = {
    /**
     * Items
     */
    items: Array<MessageWritable>;
    /**
     * Hasolder
     */
    hasOlder: boolean;
};

/**
 * Page[MessageSchema]
 */
export type MessagePageWritable = {
    /**
     * Items
     */
    items: Array<MessageWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * MessageSummarySchema
 *
 * A message in a quote or preview. Only its sender receives one whose `state` is `removed`.
 */
export type MessageSummaryWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Sequence
     */
    sequence: number;
    sender: UserSummaryWritable;
    kind: MessageKind;
    /**
     * Text
     */
    text: string;
    /**
     * Booktitle
     */
    bookTitle: string | null;
    /**
     * Isspoiler
     */
    isSpoiler: boolean;
    /**
     * Spoilerpage
     */
    spoilerPage: number | null;
    /**
     * Spoilerpagecount
     */
    spoilerPageCount: number | null;
    /**
     * Spoilerbookid
     */
    spoilerBookId: string | null;
    state: ContentState;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ModerationChangedSchema
 *
 * A decision changed the user's account, their content or content that they reported.
 */
export type ModerationChangedWritable = {
    [key: string]: unknown;
};

/**
 * NoteSchema
 *
 * Only its author receives a note whose `state` is `removed`.
 */
export type NoteWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Readingid
     */
    readingId: string;
    /**
     * Authorid
     */
    authorId: string;
    author: UserSummaryWritable;
    /**
     * Page
     */
    page: number;
    /**
     * Pagecount
     */
    pageCount: number;
    viewerPage: ViewerPage;
    /**
     * Text
     *
     * Null while the note is beyond the viewer's page
     */
    text: string | null;
    /**
     * Quotation
     */
    quotation: string | null;
    /**
     * Replycount
     */
    replyCount: number;
    state: ContentState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Editedat
     */
    editedAt: string | null;
};

/**
 * Page[NoteSchema]
 */
export type NotePageWritable = {
    /**
     * Items
     */
    items: Array<NoteWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * NoteReplySchema
 */
export type NoteReplyWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Noteid
     */
    noteId: string;
    /**
     * Authorid
     */
    authorId: string;
    author: UserSummaryWritable;
    /**
     * Text
     */
    text: string;
    state: ContentState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Editedat
     */
    editedAt: string | null;
};

/**
 * Page[NoteReplySchema]
 */
export type NoteReplyPageWritable = {
    /**
     * Items
     */
    items: Array<NoteReplyWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * NotificationSchema
 *
 * The newest notification of a group. `link` is the app path that a tap opens.
 */
export type NotificationWritable = {
    /**
     * Id
     */
    id: string;
    kind: NotificationKind;
    /**
     * Text
     */
    text: string;
    actor: UserSummaryWritable | null;
    /**
     * Actorcount
     */
    actorCount: number;
    /**
     * Preview
     */
    preview: string | null;
    /**
     * Isspoiler
     */
    isSpoiler: boolean;
    /**
     * Link
     */
    link: string;
    /**
     * Occursat
     */
    occursAt: string | null;
    /**
     * Isread
     */
    isRead: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Page[NotificationSchema]
 */
export type NotificationPageWritable = {
    /**
     * Items
     */
    items: Array<NotificationWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * NotificationsChangedSchema
 *
 * The inbox has changed; the client fetches it again.
 */
export type NotificationsChangedWritable = {
    [key: string]: unknown;
};

/**
 * PhotoSchema
 */
export type PhotoWritable = {
    /**
     * Key
     */
    key: string;
    /**
     * Width
     */
    width: number;
    /**
     * Height
     */
    height: number;
};

/**
 * PollSchema
 */
export type PollWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Clubid
     */
    clubId: string;
    kind: PollKind;
    /**
     * Allowsnominations
     */
    allowsNominations: boolean;
    /**
     * Closesat
     */
    closesAt: string;
    /**
     * Isclosed
     */
    isClosed: boolean;
    /**
     * Votercount
     */
    voterCount: number;
    /**
     * Options
     */
    options: Array<PollOptionWritable>;
    /**
     * Isreadingstarted
     *
     * The club started one of the books after closing
     */
    isReadingStarted: boolean;
};

/**
 * PollOptionSchema
 */
export type PollOptionWritable = {
    /**
     * Id
     */
    id: string;
    book: BookSummaryWritable | null;
    /**
     * Startsat
     */
    startsAt: string | null;
    /**
     * Votecount
     */
    voteCount: number;
    /**
     * Hasownvote
     */
    hasOwnVote: boolean;
    /**
     * Isownnomination
     */
    isOwnNomination: boolean;
};

/**
 * PostSchema
 *
 * Only its author receives a post whose `state` is `removed`.
 */
export type PostWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Authorid
     */
    authorId: string;
    author: PostAuthorWritable;
    kind: PostKind;
    /**
     * Text
     */
    text: string;
    /**
     * Isspoiler
     */
    isSpoiler: boolean;
    /**
     * Photos
     */
    photos: Array<PhotoWritable>;
    /**
     * Bookid
     */
    bookId: string | null;
    book: BookSummaryWritable | null;
    /**
     * Rating
     */
    rating: number | null;
    /**
     * Clubid
     */
    clubId: string | null;
    club: ClubSummaryWritable | null;
    /**
     * Ismembersonly
     */
    isMembersOnly: boolean;
    /**
     * Likecount
     */
    likeCount: number;
    /**
     * Commentcount
     */
    commentCount: number;
    /**
     * Isliked
     */
    isLiked: boolean;
    state: ContentState;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Editedat
     */
    editedAt: string | null;
};

/**
 * PostAuthorSchema
 */
export type PostAuthorWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    /**
     * Isfollowing
     */
    isFollowing: boolean;
};

/**
 * Page[PostSchema]
 */
export type PostPageWritable = {
    /**
     * Items
     */
    items: Array<PostWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * PrivateShelfEntrySchema
 */
export type PrivateShelfEntryWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Userid
     */
    userId: string;
    /**
     * Bookid
     */
    bookId: string;
    shelf: Shelf;
    /**
     * Rating
     */
    rating: number | null;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Updatedat
     */
    updatedAt: string;
    book: BookSummaryWritable;
    /**
     * Currentpage
     */
    currentPage: number | null;
    /**
     * Pagecount
     */
    pageCount: number | null;
    /**
     * Note
     */
    note: string | null;
};

/**
 * ProfileSchema
 *
 * `is_following` is the viewer's follow of this user, `is_follower` the reverse.
 */
export type ProfileWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
    city: City | null;
    /**
     * Isfollowing
     */
    isFollowing: boolean;
    /**
     * Bio
     */
    bio: string;
    /**
     * Followercount
     */
    followerCount: number;
    /**
     * Followingcount
     */
    followingCount: number;
    /**
     * Isfollower
     */
    isFollower: boolean;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * RatedReadingSchema
 *
 * Members' ratings of any edition. Both totals are 0 until the reading is finished.
 */
export type RatedReadingWritable = {
    /**
     * Id
     */
    id: string;
    book: BookSummaryWritable;
    /**
     * Clubid
     */
    clubId: string;
    /**
     * Bookid
     */
    bookId: string;
    /**
     * Startedat
     */
    startedAt: string;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Notecount
     */
    noteCount: number;
    /**
     * Ratingsum
     */
    ratingSum: number;
    /**
     * Ratingcount
     */
    ratingCount: number;
};

/**
 * Page[RatedReadingSchema]
 */
export type RatedReadingPageWritable = {
    /**
     * Items
     */
    items: Array<RatedReadingWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ReactionSchema
 */
export type ReactionWritable = {
    kind: ReactionKind;
    user: UserSummaryWritable;
};

/**
 * Page[ReactionSchema]
 */
export type ReactionPageWritable = {
    /**
     * Items
     */
    items: Array<ReactionWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ReadingDetailSchema
 */
export type ReadingDetailWritable = {
    /**
     * Id
     */
    id: string;
    book: BookSummaryWritable;
    /**
     * Clubid
     */
    clubId: string;
    /**
     * Bookid
     */
    bookId: string;
    /**
     * Startedat
     */
    startedAt: string;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Notecount
     */
    noteCount: number;
    club: ClubSummaryWritable;
    /**
     * Canmanage
     */
    canManage: boolean;
    /**
     * The edition that the viewer reads
     */
    viewerBook: BookSummaryWritable;
    /**
     * Redactednotecount
     */
    redactedNoteCount: number;
    /**
     * Notedistribution
     *
     * Note counts in equal parts of the book
     */
    noteDistribution: Array<number>;
    nextCheckpoint: CheckpointSummary | null;
};

/**
 * ReadingSummarySchema
 */
export type ReadingSummaryWritable = {
    /**
     * Id
     */
    id: string;
    book: BookSummaryWritable;
};

/**
 * ReportEvidenceSchema
 *
 * A report as moderators see it, without its reporter.
 */
export type ReportEvidenceWritable = {
    /**
     * Id
     */
    id: string;
    reason: ReportReason;
    /**
     * Note
     */
    note: string | null;
    snapshot: SnapshotWritable;
    /**
     * Context
     */
    context: Array<SnapshotWritable>;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Page[ReportEvidenceSchema]
 */
export type ReportEvidencePageWritable = {
    /**
     * Items
     */
    items: Array<ReportEvidenceWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ReportGroupSchema
 */
export type ReportGroupWritable = {
    /**
     * Id
     */
    id: string;
    targetType: TargetType;
    /**
     * Targetid
     */
    targetId: string;
    reason: ReportReason;
    snapshot: SnapshotWritable;
    state: ReportState;
    decision: ReportDecision | null;
    /**
     * Reportcount
     */
    reportCount: number;
    /**
     * Versioncount
     */
    versionCount: number;
    latestToReporter: SnapshotWritable | null;
    authorRecord: AuthorRecord;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Page[ReportGroupSchema]
 */
export type ReportGroupPageWritable = {
    /**
     * Items
     */
    items: Array<ReportGroupWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ReportGroupSummarySchema
 */
export type ReportGroupSummaryWritable = {
    /**
     * Id
     */
    id: string;
    targetType: TargetType;
    /**
     * Targetid
     */
    targetId: string;
    reason: ReportReason;
    snapshot: SnapshotWritable;
};

/**
 * RosterParticipantSchema
 */
export type RosterParticipantWritable = {
    user: UserSummaryWritable;
    /**
     * Feedid
     */
    feedId: string;
    role: MembershipRole;
    /**
     * Ismicrophoneon
     */
    isMicrophoneOn: boolean;
    /**
     * Iscameraon
     */
    isCameraOn: boolean;
    /**
     * Ismuted
     */
    isMuted: boolean;
    /**
     * Handraisedat
     */
    handRaisedAt: string | null;
};

/**
 * SanctionSchema
 */
export type SanctionWritable = {
    /**
     * Id
     */
    id: string;
    kind: SanctionKind;
    /**
     * Suspendeduntil
     */
    suspendedUntil: string | null;
    appealState: AppealState | null;
    /**
     * Appealtext
     */
    appealText: string | null;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Reversedat
     */
    reversedAt: string | null;
    group: ReportGroupSummaryWritable;
};

/**
 * Page[SanctionSchema]
 */
export type SanctionPageWritable = {
    /**
     * Items
     */
    items: Array<SanctionWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ServerEvents
 *
 * What the server sends.
 */
export type ServerEventsWritable = {
    'block:changed': BlockChanged;
    'call:changed': ClubCall;
    'channel:status': ChannelStatus;
    'club:changed': ClubChanged;
    'members:changed': ClubChanged;
    'message:changed': MessageChanged;
    'message:new': MessageWritable;
    'moderation:changed': ModerationChangedWritable;
    'notifications:changed': NotificationsChangedWritable;
    'push:message': PushMessage;
    'reading:changed': ReadingChanged;
    typing: TypingWritable;
};

/**
 * SessionSchema
 */
export type SessionWritable = {
    /**
     * Token
     */
    token: string;
    user: CurrentUserWritable;
};

/**
 * ShelfEntrySchema
 *
 * The public part of an entry. `book.shelfEntry` is always the viewer's own entry.
 */
export type ShelfEntryWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Userid
     */
    userId: string;
    /**
     * Bookid
     */
    bookId: string;
    shelf: Shelf;
    /**
     * Rating
     */
    rating: number | null;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Updatedat
     */
    updatedAt: string;
    book: BookSummaryWritable;
};

/**
 * Page[ShelfEntrySchema]
 */
export type ShelfEntryPageWritable = {
    /**
     * Items
     */
    items: Array<ShelfEntryWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * ShelfImportRowSchema
 */
export type ShelfImportRowWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Linenumber
     */
    lineNumber: number;
    status: ShelfImportRowStatus;
    outcome: ShelfImportRowOutcome | null;
    errorCode: RowErrorCode | null;
    bookValues: ImportedBook;
    book: BookSummaryWritable | null;
    /**
     * Candidates
     */
    candidates: Array<BookSummaryWritable>;
    shelf: Shelf | null;
    /**
     * Customshelf
     */
    customShelf: string | null;
    /**
     * Rating
     */
    rating: number | null;
    /**
     * Finishedat
     */
    finishedAt: string | null;
    /**
     * Hasnote
     */
    hasNote: boolean;
};

/**
 * Page[ShelfImportRowSchema]
 */
export type ShelfImportRowPageWritable = {
    /**
     * Items
     */
    items: Array<ShelfImportRowWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * SnapshotSchema
 */
export type SnapshotWritable = {
    /**
     * Id
     */
    id: string;
    author: UserSummaryWritable;
    /**
     * Title
     */
    title: string | null;
    /**
     * Text
     */
    text: string;
    /**
     * Photos
     */
    photos: Array<PhotoWritable>;
    /**
     * Publishedat
     */
    publishedAt: string;
};

/**
 * TypingSchema
 */
export type TypingWritable = {
    /**
     * Channel
     */
    channel: string;
    user: UserSummaryWritable;
    /**
     * Istyping
     */
    isTyping: boolean;
};

/**
 * UserSummarySchema
 */
export type UserSummaryWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Handle
     */
    handle: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Avatarkey
     */
    avatarKey: string | null;
    /**
     * Isdeleted
     */
    isDeleted: boolean;
};

/**
 * Page[UserSummarySchema]
 */
export type UserSummaryPageWritable = {
    /**
     * Items
     */
    items: Array<UserSummaryWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

/**
 * VideoClientEventResults
 *
 * The `data` of an acknowledgement. It is null for the events that are not listed.
 */
export type VideoClientEventResultsWritable = {
    'call:preview': CallLobbyWritable;
    'call:join': CallJoinResultWritable;
    'call:heartbeat': CallRosterWritable;
    'media:publish': MediaAnswer;
};

/**
 * VideoServerEvents
 *
 * What the server sends on the `/video` namespace.
 */
export type VideoServerEventsWritable = {
    'call:roster': CallRosterWritable;
    /**
     * Media:Feeds
     */
    'media:feeds': null;
    'media:offer': MediaOffer;
    'media:speaker': SpeakerChange;
    /**
     * Media:Closed
     */
    'media:closed': null;
};

/**
 * WorkSummarySchema
 *
 * One edition that stands for its work.
 */
export type WorkSummaryWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Isbn13
     */
    isbn13: string | null;
    /**
     * Title
     */
    title: string;
    /**
     * Authors
     */
    authors: Array<string>;
    /**
     * Translators
     */
    translators: Array<string>;
    /**
     * Publisher
     */
    publisher: string | null;
    /**
     * Year
     */
    year: number | null;
    /**
     * Pages
     */
    pages: number | null;
    /**
     * Coverkey
     */
    coverKey: string | null;
    /**
     * Ratingsum
     */
    ratingSum: number;
    /**
     * Ratingcount
     */
    ratingCount: number;
    status: BookStatus;
    shelfEntry: OwnShelfEntry | null;
    /**
     * Editioncount
     */
    editionCount: number;
};

/**
 * Page[WorkSummarySchema]
 */
export type WorkSummaryPageWritable = {
    /**
     * Items
     */
    items: Array<WorkSummaryWritable>;
    /**
     * Nextcursor
     */
    nextCursor: string | null;
};

export type GetHandleAvailabilityData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Handle
         */
        handle: string;
    };
    url: '/auth/handle-availability';
};

export type GetHandleAvailabilityErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetHandleAvailabilityError = GetHandleAvailabilityErrors[keyof GetHandleAvailabilityErrors];

export type GetHandleAvailabilityResponses = {
    /**
     * Successful response
     */
    200: HandleAvailability;
};

export type GetHandleAvailabilityResponse = GetHandleAvailabilityResponses[keyof GetHandleAvailabilityResponses];

export type SignInData = {
    body?: SignInRequest;
    path?: never;
    query?: never;
    url: '/auth/login';
};

export type SignInErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SignInError = SignInErrors[keyof SignInErrors];

export type SignInResponses = {
    /**
     * Successful response
     */
    200: Session;
};

export type SignInResponse = SignInResponses[keyof SignInResponses];

export type SignOutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/logout';
};

export type SignOutErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SignOutError = SignOutErrors[keyof SignOutErrors];

export type SignOutResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type SignOutResponse = SignOutResponses[keyof SignOutResponses];

export type ResetPasswordData = {
    body?: ResetPasswordRequest;
    path?: never;
    query?: never;
    url: '/auth/password-reset';
};

export type ResetPasswordErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ResetPasswordError = ResetPasswordErrors[keyof ResetPasswordErrors];

export type ResetPasswordResponses = {
    /**
     * Successful response
     */
    200: Session;
};

export type ResetPasswordResponse = ResetPasswordResponses[keyof ResetPasswordResponses];

export type SendPasswordResetCodeData = {
    body?: PasswordResetCodeRequest;
    path?: never;
    query?: never;
    url: '/auth/password-reset-codes';
};

export type SendPasswordResetCodeErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SendPasswordResetCodeError = SendPasswordResetCodeErrors[keyof SendPasswordResetCodeErrors];

export type SendPasswordResetCodeResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type SendPasswordResetCodeResponse = SendPasswordResetCodeResponses[keyof SendPasswordResetCodeResponses];

export type SignUpData = {
    body?: SignUpRequest;
    path?: never;
    query?: never;
    url: '/auth/signup';
};

export type SignUpErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SignUpError = SignUpErrors[keyof SignUpErrors];

export type SignUpResponses = {
    /**
     * Successful response
     */
    201: Session;
};

export type SignUpResponse = SignUpResponses[keyof SignUpResponses];

export type ListCollectionBooksData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        collection: BookCollection;
    };
    url: '/book-collections';
};

export type ListCollectionBooksErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListCollectionBooksError = ListCollectionBooksErrors[keyof ListCollectionBooksErrors];

export type ListCollectionBooksResponses = {
    /**
     * Successful response
     */
    200: BookSummaryPage;
};

export type ListCollectionBooksResponse = ListCollectionBooksResponses[keyof ListCollectionBooksResponses];

export type SearchBooksData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Q
         */
        q?: string;
    };
    url: '/books';
};

export type SearchBooksErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SearchBooksError = SearchBooksErrors[keyof SearchBooksErrors];

export type SearchBooksResponses = {
    /**
     * Successful response
     */
    200: WorkSummaryPage;
};

export type SearchBooksResponse = SearchBooksResponses[keyof SearchBooksResponses];

export type SuggestBookData = {
    body?: SuggestBookRequest;
    path?: never;
    query?: never;
    url: '/books';
};

export type SuggestBookErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SuggestBookError = SuggestBookErrors[keyof SuggestBookErrors];

export type SuggestBookResponses = {
    /**
     * Successful response
     */
    201: Book;
};

export type SuggestBookResponse = SuggestBookResponses[keyof SuggestBookResponses];

export type GetBookData = {
    body?: never;
    path: {
        bookId: string;
    };
    query?: never;
    url: '/books/{bookId}';
};

export type GetBookErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetBookError = GetBookErrors[keyof GetBookErrors];

export type GetBookResponses = {
    /**
     * Successful response
     */
    200: Book;
};

export type GetBookResponse = GetBookResponses[keyof GetBookResponses];

export type ListReadingClubsData = {
    body?: never;
    path: {
        bookId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/books/{bookId}/clubs';
};

export type ListReadingClubsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListReadingClubsError = ListReadingClubsErrors[keyof ListReadingClubsErrors];

export type ListReadingClubsResponses = {
    /**
     * Successful response
     */
    200: ClubPage;
};

export type ListReadingClubsResponse = ListReadingClubsResponses[keyof ListReadingClubsResponses];

export type SubmitBookCorrectionData = {
    body?: BookCorrectionRequest;
    path: {
        bookId: string;
    };
    query?: never;
    url: '/books/{bookId}/corrections';
};

export type SubmitBookCorrectionErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SubmitBookCorrectionError = SubmitBookCorrectionErrors[keyof SubmitBookCorrectionErrors];

export type SubmitBookCorrectionResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type SubmitBookCorrectionResponse = SubmitBookCorrectionResponses[keyof SubmitBookCorrectionResponses];

export type ListOtherEditionsData = {
    body?: never;
    path: {
        bookId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/books/{bookId}/editions';
};

export type ListOtherEditionsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListOtherEditionsError = ListOtherEditionsErrors[keyof ListOtherEditionsErrors];

export type ListOtherEditionsResponses = {
    /**
     * Successful response
     */
    200: BookSummaryPage;
};

export type ListOtherEditionsResponse = ListOtherEditionsResponses[keyof ListOtherEditionsResponses];

export type CountPassedNotesData = {
    body?: never;
    path: {
        bookId: string;
    };
    query: {
        /**
         * Page
         */
        page: number;
        /**
         * Pagecount
         */
        pageCount: number;
        /**
         * Previouspage
         */
        previousPage: number;
    };
    url: '/books/{bookId}/passed-notes';
};

export type CountPassedNotesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CountPassedNotesError = CountPassedNotesErrors[keyof CountPassedNotesErrors];

export type CountPassedNotesResponses = {
    /**
     * Successful response
     */
    200: PassedNotes;
};

export type CountPassedNotesResponse = CountPassedNotesResponses[keyof CountPassedNotesResponses];

export type ListFollowedReadersData = {
    body?: never;
    path: {
        bookId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/books/{bookId}/readers';
};

export type ListFollowedReadersErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListFollowedReadersError = ListFollowedReadersErrors[keyof ListFollowedReadersErrors];

export type ListFollowedReadersResponses = {
    /**
     * Successful response
     */
    200: BookReaderPage;
};

export type ListFollowedReadersResponse = ListFollowedReadersResponses[keyof ListFollowedReadersResponses];

export type ListBookReviewsData = {
    body?: never;
    path: {
        bookId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        scope?: ReviewScope;
    };
    url: '/books/{bookId}/reviews';
};

export type ListBookReviewsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListBookReviewsError = ListBookReviewsErrors[keyof ListBookReviewsErrors];

export type ListBookReviewsResponses = {
    /**
     * Successful response
     */
    200: PostPage;
};

export type ListBookReviewsResponse = ListBookReviewsResponses[keyof ListBookReviewsResponses];

export type GetViewerPageData = {
    body?: never;
    path: {
        bookId: string;
    };
    query: {
        /**
         * Page
         */
        page: number;
        /**
         * Pagecount
         */
        pageCount: number;
    };
    url: '/books/{bookId}/viewer-page';
};

export type GetViewerPageErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetViewerPageError = GetViewerPageErrors[keyof GetViewerPageErrors];

export type GetViewerPageResponses = {
    /**
     * Successful response
     */
    200: ViewerPage;
};

export type GetViewerPageResponse = GetViewerPageResponses[keyof GetViewerPageResponses];

export type GetChatUnreadCountsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/channels/unread-counts';
};

export type GetChatUnreadCountsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetChatUnreadCountsError = GetChatUnreadCountsErrors[keyof GetChatUnreadCountsErrors];

export type GetChatUnreadCountsResponses = {
    /**
     * Successful response
     */
    200: ChatUnreadCounts;
};

export type GetChatUnreadCountsResponse = GetChatUnreadCountsResponses[keyof GetChatUnreadCountsResponses];

export type ListBlockedMessagesData = {
    body?: never;
    path: {
        channelId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/channels/{channelId}/blocked-messages';
};

export type ListBlockedMessagesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListBlockedMessagesError = ListBlockedMessagesErrors[keyof ListBlockedMessagesErrors];

export type ListBlockedMessagesResponses = {
    /**
     * Successful response
     */
    200: MessagePage;
};

export type ListBlockedMessagesResponse = ListBlockedMessagesResponses[keyof ListBlockedMessagesResponses];

export type UnmuteChannelData = {
    body?: never;
    path: {
        channelId: string;
    };
    query?: never;
    url: '/channels/{channelId}/mute';
};

export type UnmuteChannelErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UnmuteChannelError = UnmuteChannelErrors[keyof UnmuteChannelErrors];

export type UnmuteChannelResponses = {
    /**
     * Successful response
     */
    200: ChannelStatus;
};

export type UnmuteChannelResponse = UnmuteChannelResponses[keyof UnmuteChannelResponses];

export type MuteChannelData = {
    body?: never;
    path: {
        channelId: string;
    };
    query?: never;
    url: '/channels/{channelId}/mute';
};

export type MuteChannelErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type MuteChannelError = MuteChannelErrors[keyof MuteChannelErrors];

export type MuteChannelResponses = {
    /**
     * Successful response
     */
    200: ChannelStatus;
};

export type MuteChannelResponse = MuteChannelResponses[keyof MuteChannelResponses];

export type ListClubsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Q
         */
        q?: string;
        city?: City | null;
        format?: ClubFormat | null;
    };
    url: '/clubs';
};

export type ListClubsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListClubsError = ListClubsErrors[keyof ListClubsErrors];

export type ListClubsResponses = {
    /**
     * Successful response
     */
    200: ClubPage;
};

export type ListClubsResponse = ListClubsResponses[keyof ListClubsResponses];

export type CreateClubData = {
    body?: CreateClubRequest;
    headers?: {
        /**
         * Idempotency Key
         */
        'Idempotency-Key'?: string | null;
    };
    path?: never;
    query?: never;
    url: '/clubs';
};

export type CreateClubErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateClubError = CreateClubErrors[keyof CreateClubErrors];

export type CreateClubResponses = {
    /**
     * Successful response
     */
    201: Club;
};

export type CreateClubResponse = CreateClubResponses[keyof CreateClubResponses];

export type DeleteClubData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}';
};

export type DeleteClubErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeleteClubError = DeleteClubErrors[keyof DeleteClubErrors];

export type DeleteClubResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeleteClubResponse = DeleteClubResponses[keyof DeleteClubResponses];

export type GetClubData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}';
};

export type GetClubErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetClubError = GetClubErrors[keyof GetClubErrors];

export type GetClubResponses = {
    /**
     * Successful response
     */
    200: Club;
};

export type GetClubResponse = GetClubResponses[keyof GetClubResponses];

export type UpdateClubData = {
    body?: UpdateClubRequest;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}';
};

export type UpdateClubErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UpdateClubError = UpdateClubErrors[keyof UpdateClubErrors];

export type UpdateClubResponses = {
    /**
     * Successful response
     */
    200: Club;
};

export type UpdateClubResponse = UpdateClubResponses[keyof UpdateClubResponses];

export type GetClubCallData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/call';
};

export type GetClubCallErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetClubCallError = GetClubCallErrors[keyof GetClubCallErrors];

export type GetClubCallResponses = {
    /**
     * Successful response
     */
    200: ClubCall;
};

export type GetClubCallResponse = GetClubCallResponses[keyof GetClubCallResponses];

export type StartClubCallData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/call';
};

export type StartClubCallErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type StartClubCallError = StartClubCallErrors[keyof StartClubCallErrors];

export type StartClubCallResponses = {
    /**
     * Successful response
     */
    200: ClubCall;
};

export type StartClubCallResponse = StartClubCallResponses[keyof StartClubCallResponses];

export type ListClubEventsData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/clubs/{clubId}/events';
};

export type ListClubEventsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListClubEventsError = ListClubEventsErrors[keyof ListClubEventsErrors];

export type ListClubEventsResponses = {
    /**
     * Successful response
     */
    200: ClubEventPage;
};

export type ListClubEventsResponse = ListClubEventsResponses[keyof ListClubEventsResponses];

export type CreateEventData = {
    body?: CreateEventRequest;
    headers?: {
        /**
         * Idempotency Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/events';
};

export type CreateEventErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateEventError = CreateEventErrors[keyof CreateEventErrors];

export type CreateEventResponses = {
    /**
     * Successful response
     */
    201: ClubEvent;
};

export type CreateEventResponse = CreateEventResponses[keyof CreateEventResponses];

export type RevokeClubInvitationData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/invitation';
};

export type RevokeClubInvitationErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type RevokeClubInvitationError = RevokeClubInvitationErrors[keyof RevokeClubInvitationErrors];

export type RevokeClubInvitationResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type RevokeClubInvitationResponse = RevokeClubInvitationResponses[keyof RevokeClubInvitationResponses];

export type GetClubInvitationData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/invitation';
};

export type GetClubInvitationErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetClubInvitationError = GetClubInvitationErrors[keyof GetClubInvitationErrors];

export type GetClubInvitationResponses = {
    /**
     * Successful response
     */
    200: Invitation;
};

export type GetClubInvitationResponse = GetClubInvitationResponses[keyof GetClubInvitationResponses];

export type CreateClubInvitationData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/invitation';
};

export type CreateClubInvitationErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateClubInvitationError = CreateClubInvitationErrors[keyof CreateClubInvitationErrors];

export type CreateClubInvitationResponses = {
    /**
     * Successful response
     */
    200: Invitation;
};

export type CreateClubInvitationResponse = CreateClubInvitationResponses[keyof CreateClubInvitationResponses];

export type DecideJoinRequestsData = {
    body?: JoinDecisionRequest;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/join-decisions';
};

export type DecideJoinRequestsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DecideJoinRequestsError = DecideJoinRequestsErrors[keyof DecideJoinRequestsErrors];

export type DecideJoinRequestsResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DecideJoinRequestsResponse = DecideJoinRequestsResponses[keyof DecideJoinRequestsResponses];

export type ListClubMembersData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Q
         */
        q?: string;
    };
    url: '/clubs/{clubId}/members';
};

export type ListClubMembersErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListClubMembersError = ListClubMembersErrors[keyof ListClubMembersErrors];

export type ListClubMembersResponses = {
    /**
     * Successful response
     */
    200: ClubMemberPage;
};

export type ListClubMembersResponse = ListClubMembersResponses[keyof ListClubMembersResponses];

export type RemoveClubMemberData = {
    body?: never;
    path: {
        clubId: string;
        userId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/members/{userId}';
};

export type RemoveClubMemberErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type RemoveClubMemberError = RemoveClubMemberErrors[keyof RemoveClubMemberErrors];

export type RemoveClubMemberResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type RemoveClubMemberResponse = RemoveClubMemberResponses[keyof RemoveClubMemberResponses];

export type UpdateClubMemberData = {
    body?: UpdateMemberRequest;
    path: {
        clubId: string;
        userId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/members/{userId}';
};

export type UpdateClubMemberErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UpdateClubMemberError = UpdateClubMemberErrors[keyof UpdateClubMemberErrors];

export type UpdateClubMemberResponses = {
    /**
     * Successful response
     */
    200: Membership;
};

export type UpdateClubMemberResponse = UpdateClubMemberResponses[keyof UpdateClubMemberResponses];

export type LeaveClubData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/membership';
};

export type LeaveClubErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type LeaveClubError = LeaveClubErrors[keyof LeaveClubErrors];

export type LeaveClubResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type LeaveClubResponse = LeaveClubResponses[keyof LeaveClubResponses];

export type JoinClubData = {
    body?: JoinClubRequest;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/membership';
};

export type JoinClubErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type JoinClubError = JoinClubErrors[keyof JoinClubErrors];

export type JoinClubResponses = {
    /**
     * Successful response
     */
    200: Membership;
};

export type JoinClubResponse = JoinClubResponses[keyof JoinClubResponses];

export type ListManagedMembersData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Q
         */
        q?: string;
        state?: MembershipState;
    };
    url: '/clubs/{clubId}/memberships';
};

export type ListManagedMembersErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListManagedMembersError = ListManagedMembersErrors[keyof ListManagedMembersErrors];

export type ListManagedMembersResponses = {
    /**
     * Successful response
     */
    200: ManagedMemberPage;
};

export type ListManagedMembersResponse = ListManagedMembersResponses[keyof ListManagedMembersResponses];

export type CreatePollData = {
    body?: CreatePollRequest;
    headers?: {
        /**
         * Idempotency Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/polls';
};

export type CreatePollErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreatePollError = CreatePollErrors[keyof CreatePollErrors];

export type CreatePollResponses = {
    /**
     * Successful response
     */
    201: Poll;
};

export type CreatePollResponse = CreatePollResponses[keyof CreatePollResponses];

export type ListClubPostsData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/clubs/{clubId}/posts';
};

export type ListClubPostsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListClubPostsError = ListClubPostsErrors[keyof ListClubPostsErrors];

export type ListClubPostsResponses = {
    /**
     * Successful response
     */
    200: PostPage;
};

export type ListClubPostsResponse = ListClubPostsResponses[keyof ListClubPostsResponses];

export type ListClubReadingsData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/clubs/{clubId}/readings';
};

export type ListClubReadingsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListClubReadingsError = ListClubReadingsErrors[keyof ListClubReadingsErrors];

export type ListClubReadingsResponses = {
    /**
     * Successful response
     */
    200: RatedReadingPage;
};

export type ListClubReadingsResponse = ListClubReadingsResponses[keyof ListClubReadingsResponses];

export type StartReadingData = {
    body?: StartReadingRequest;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/readings';
};

export type StartReadingErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type StartReadingError = StartReadingErrors[keyof StartReadingErrors];

export type StartReadingResponses = {
    /**
     * Successful response
     */
    201: ReadingDetail;
};

export type StartReadingResponse = StartReadingResponses[keyof StartReadingResponses];

export type CreateClubVideoTicketData = {
    body?: never;
    path: {
        clubId: string;
    };
    query?: never;
    url: '/clubs/{clubId}/video-tickets';
};

export type CreateClubVideoTicketErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateClubVideoTicketError = CreateClubVideoTicketErrors[keyof CreateClubVideoTicketErrors];

export type CreateClubVideoTicketResponses = {
    /**
     * Successful response
     */
    201: VideoTicket;
};

export type CreateClubVideoTicketResponse = CreateClubVideoTicketResponses[keyof CreateClubVideoTicketResponses];

export type DeleteCommentData = {
    body?: never;
    path: {
        commentId: string;
    };
    query?: never;
    url: '/comments/{commentId}';
};

export type DeleteCommentErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeleteCommentError = DeleteCommentErrors[keyof DeleteCommentErrors];

export type DeleteCommentResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeleteCommentResponse = DeleteCommentResponses[keyof DeleteCommentResponses];

export type UpdateCommentData = {
    body?: CommentRequest;
    path: {
        commentId: string;
    };
    query?: never;
    url: '/comments/{commentId}';
};

export type UpdateCommentErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UpdateCommentError = UpdateCommentErrors[keyof UpdateCommentErrors];

export type UpdateCommentResponses = {
    /**
     * Successful response
     */
    200: Comment;
};

export type UpdateCommentResponse = UpdateCommentResponses[keyof UpdateCommentResponses];

export type ListContributorWorksData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Name
         */
        name: string;
        role?: ContributorRole;
    };
    url: '/contributor-works';
};

export type ListContributorWorksErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListContributorWorksError = ListContributorWorksErrors[keyof ListContributorWorksErrors];

export type ListContributorWorksResponses = {
    /**
     * Successful response
     */
    200: WorkSummaryPage;
};

export type ListContributorWorksResponse = ListContributorWorksResponses[keyof ListContributorWorksResponses];

export type ListConversationsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Isrequest
         */
        isRequest?: boolean | null;
        /**
         * Q
         */
        q?: string;
    };
    url: '/conversations';
};

export type ListConversationsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListConversationsError = ListConversationsErrors[keyof ListConversationsErrors];

export type ListConversationsResponses = {
    /**
     * Successful response
     */
    200: ConversationPage;
};

export type ListConversationsResponse = ListConversationsResponses[keyof ListConversationsResponses];

export type StartConversationData = {
    body?: StartConversationRequest;
    path?: never;
    query?: never;
    url: '/conversations';
};

export type StartConversationErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type StartConversationError = StartConversationErrors[keyof StartConversationErrors];

export type StartConversationResponses = {
    /**
     * Successful response
     */
    200: Conversation;
};

export type StartConversationResponse = StartConversationResponses[keyof StartConversationResponses];

export type DeleteConversationData = {
    body?: never;
    path: {
        conversationId: string;
    };
    query?: never;
    url: '/conversations/{conversationId}';
};

export type DeleteConversationErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeleteConversationError = DeleteConversationErrors[keyof DeleteConversationErrors];

export type DeleteConversationResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeleteConversationResponse = DeleteConversationResponses[keyof DeleteConversationResponses];

export type GetConversationData = {
    body?: never;
    path: {
        conversationId: string;
    };
    query?: never;
    url: '/conversations/{conversationId}';
};

export type GetConversationErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetConversationError = GetConversationErrors[keyof GetConversationErrors];

export type GetConversationResponses = {
    /**
     * Successful response
     */
    200: Conversation;
};

export type GetConversationResponse = GetConversationResponses[keyof GetConversationResponses];

export type AcceptConversationData = {
    body?: never;
    path: {
        conversationId: string;
    };
    query?: never;
    url: '/conversations/{conversationId}/acceptance';
};

export type AcceptConversationErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type AcceptConversationError = AcceptConversationErrors[keyof AcceptConversationErrors];

export type AcceptConversationResponses = {
    /**
     * Successful response
     */
    200: Conversation;
};

export type AcceptConversationResponse = AcceptConversationResponses[keyof AcceptConversationResponses];

export type RegisterDeviceData = {
    body?: RegisterDeviceRequest;
    path?: never;
    query?: never;
    url: '/devices';
};

export type RegisterDeviceErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type RegisterDeviceError = RegisterDeviceErrors[keyof RegisterDeviceErrors];

export type RegisterDeviceResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type RegisterDeviceResponse = RegisterDeviceResponses[keyof RegisterDeviceResponses];

export type GetDiscoverFeedData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/discover';
};

export type GetDiscoverFeedErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetDiscoverFeedError = GetDiscoverFeedErrors[keyof GetDiscoverFeedErrors];

export type GetDiscoverFeedResponses = {
    /**
     * Successful response
     */
    200: PostPage;
};

export type GetDiscoverFeedResponse = GetDiscoverFeedResponses[keyof GetDiscoverFeedResponses];

export type GetEventData = {
    body?: never;
    path: {
        eventId: string;
    };
    query?: never;
    url: '/events/{eventId}';
};

export type GetEventErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetEventError = GetEventErrors[keyof GetEventErrors];

export type GetEventResponses = {
    /**
     * Successful response
     */
    200: ClubEvent;
};

export type GetEventResponse = GetEventResponses[keyof GetEventResponses];

export type UpdateEventData = {
    body?: UpdateEventRequest;
    path: {
        eventId: string;
    };
    query?: never;
    url: '/events/{eventId}';
};

export type UpdateEventErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UpdateEventError = UpdateEventErrors[keyof UpdateEventErrors];

export type UpdateEventResponses = {
    /**
     * Successful response
     */
    200: ClubEvent;
};

export type UpdateEventResponse = UpdateEventResponses[keyof UpdateEventResponses];

export type ListEventAttendeesData = {
    body?: never;
    path: {
        eventId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/events/{eventId}/attendees';
};

export type ListEventAttendeesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListEventAttendeesError = ListEventAttendeesErrors[keyof ListEventAttendeesErrors];

export type ListEventAttendeesResponses = {
    /**
     * Successful response
     */
    200: UserSummaryPage;
};

export type ListEventAttendeesResponse = ListEventAttendeesResponses[keyof ListEventAttendeesResponses];

export type GetEventCalendarData = {
    body?: never;
    path: {
        eventId: string;
    };
    query?: never;
    url: '/events/{eventId}/calendar';
};

export type GetEventCalendarErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetEventCalendarError = GetEventCalendarErrors[keyof GetEventCalendarErrors];

export type GetEventCalendarResponses = {
    /**
     * iCalendar file
     */
    200: string;
};

export type GetEventCalendarResponse = GetEventCalendarResponses[keyof GetEventCalendarResponses];

export type CancelEventData = {
    body?: never;
    path: {
        eventId: string;
    };
    query?: never;
    url: '/events/{eventId}/cancellation';
};

export type CancelEventErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CancelEventError = CancelEventErrors[keyof CancelEventErrors];

export type CancelEventResponses = {
    /**
     * Successful response
     */
    200: ClubEvent;
};

export type CancelEventResponse = CancelEventResponses[keyof CancelEventResponses];

export type SetRsvpData = {
    body?: RsvpRequest;
    path: {
        eventId: string;
    };
    query?: never;
    url: '/events/{eventId}/rsvp';
};

export type SetRsvpErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SetRsvpError = SetRsvpErrors[keyof SetRsvpErrors];

export type SetRsvpResponses = {
    /**
     * Successful response
     */
    200: ClubEvent;
};

export type SetRsvpResponse = SetRsvpResponses[keyof SetRsvpResponses];

export type CreateEventVideoTicketData = {
    body?: never;
    path: {
        eventId: string;
    };
    query?: never;
    url: '/events/{eventId}/video-tickets';
};

export type CreateEventVideoTicketErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateEventVideoTicketError = CreateEventVideoTicketErrors[keyof CreateEventVideoTicketErrors];

export type CreateEventVideoTicketResponses = {
    /**
     * Successful response
     */
    201: VideoTicket;
};

export type CreateEventVideoTicketResponse = CreateEventVideoTicketResponses[keyof CreateEventVideoTicketResponses];

export type LeaveWaitlistData = {
    body?: never;
    path: {
        eventId: string;
    };
    query?: never;
    url: '/events/{eventId}/waitlist';
};

export type LeaveWaitlistErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type LeaveWaitlistError = LeaveWaitlistErrors[keyof LeaveWaitlistErrors];

export type LeaveWaitlistResponses = {
    /**
     * Successful response
     */
    200: ClubEvent;
};

export type LeaveWaitlistResponse = LeaveWaitlistResponses[keyof LeaveWaitlistResponses];

export type JoinWaitlistData = {
    body?: never;
    path: {
        eventId: string;
    };
    query?: never;
    url: '/events/{eventId}/waitlist';
};

export type JoinWaitlistErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type JoinWaitlistError = JoinWaitlistErrors[keyof JoinWaitlistErrors];

export type JoinWaitlistResponses = {
    /**
     * Successful response
     */
    200: ClubEvent;
};

export type JoinWaitlistResponse = JoinWaitlistResponses[keyof JoinWaitlistResponses];

export type GetFeedData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/feed';
};

export type GetFeedErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetFeedError = GetFeedErrors[keyof GetFeedErrors];

export type GetFeedResponses = {
    /**
     * Successful response
     */
    200: PostPage;
};

export type GetFeedResponse = GetFeedResponses[keyof GetFeedResponses];

export type GetFlaggedTermsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/flagged-terms';
};

export type GetFlaggedTermsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetFlaggedTermsError = GetFlaggedTermsErrors[keyof GetFlaggedTermsErrors];

export type GetFlaggedTermsResponses = {
    /**
     * Successful response
     */
    200: FlaggedTermList;
};

export type GetFlaggedTermsResponse = GetFlaggedTermsResponses[keyof GetFlaggedTermsResponses];

export type CheckLivenessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type CheckLivenessErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CheckLivenessError = CheckLivenessErrors[keyof CheckLivenessErrors];

export type CheckLivenessResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type CheckLivenessResponse = CheckLivenessResponses[keyof CheckLivenessResponses];

export type GetInvitingClubData = {
    body?: never;
    path: {
        code: string;
    };
    query?: never;
    url: '/invitations/{code}';
};

export type GetInvitingClubErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetInvitingClubError = GetInvitingClubErrors[keyof GetInvitingClubErrors];

export type GetInvitingClubResponses = {
    /**
     * Successful response
     */
    200: Club;
};

export type GetInvitingClubResponse = GetInvitingClubResponses[keyof GetInvitingClubResponses];

export type AcceptInvitationData = {
    body?: never;
    path: {
        code: string;
    };
    query?: never;
    url: '/invitations/{code}/acceptance';
};

export type AcceptInvitationErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type AcceptInvitationError = AcceptInvitationErrors[keyof AcceptInvitationErrors];

export type AcceptInvitationResponses = {
    /**
     * Successful response
     */
    200: Membership;
};

export type AcceptInvitationResponse = AcceptInvitationResponses[keyof AcceptInvitationResponses];

export type DeleteAccountData = {
    body?: DeleteAccountRequest;
    path?: never;
    query?: never;
    url: '/me';
};

export type DeleteAccountErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type GetCurrentUserData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type GetCurrentUserErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetCurrentUserError = GetCurrentUserErrors[keyof GetCurrentUserErrors];

export type GetCurrentUserResponses = {
    /**
     * Successful response
     */
    200: CurrentUser;
};

export type GetCurrentUserResponse = GetCurrentUserResponses[keyof GetCurrentUserResponses];

export type UpdateCurrentUserData = {
    body?: UpdateCurrentUserRequest;
    path?: never;
    query?: never;
    url: '/me';
};

export type UpdateCurrentUserErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UpdateCurrentUserError = UpdateCurrentUserErrors[keyof UpdateCurrentUserErrors];

export type UpdateCurrentUserResponses = {
    /**
     * Successful response
     */
    200: CurrentUser;
};

export type UpdateCurrentUserResponse = UpdateCurrentUserResponses[keyof UpdateCurrentUserResponses];

export type ListBlockedUsersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/blocks';
};

export type ListBlockedUsersErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListBlockedUsersError = ListBlockedUsersErrors[keyof ListBlockedUsersErrors];

export type ListBlockedUsersResponses = {
    /**
     * Successful response
     */
    200: UserSummaryPage;
};

export type ListBlockedUsersResponse = ListBlockedUsersResponses[keyof ListBlockedUsersResponses];

export type ListOwnClubsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Includerequested
         */
        includeRequested?: boolean;
    };
    url: '/me/clubs';
};

export type ListOwnClubsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListOwnClubsError = ListOwnClubsErrors[keyof ListOwnClubsErrors];

export type ListOwnClubsResponses = {
    /**
     * Successful response
     */
    200: ClubPage;
};

export type ListOwnClubsResponse = ListOwnClubsResponses[keyof ListOwnClubsResponses];

export type ChangeEmailData = {
    body?: ConfirmCodeRequest;
    path?: never;
    query?: never;
    url: '/me/email';
};

export type ChangeEmailErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ChangeEmailError = ChangeEmailErrors[keyof ChangeEmailErrors];

export type ChangeEmailResponses = {
    /**
     * Successful response
     */
    200: CurrentUser;
};

export type ChangeEmailResponse = ChangeEmailResponses[keyof ChangeEmailResponses];

export type SendEmailChangeCodeData = {
    body?: EmailChangeCodeRequest;
    path?: never;
    query?: never;
    url: '/me/email-change-codes';
};

export type SendEmailChangeCodeErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SendEmailChangeCodeError = SendEmailChangeCodeErrors[keyof SendEmailChangeCodeErrors];

export type SendEmailChangeCodeResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type SendEmailChangeCodeResponse = SendEmailChangeCodeResponses[keyof SendEmailChangeCodeResponses];

export type VerifyEmailData = {
    body?: ConfirmCodeRequest;
    path?: never;
    query?: never;
    url: '/me/email-verification';
};

export type VerifyEmailErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type VerifyEmailError = VerifyEmailErrors[keyof VerifyEmailErrors];

export type VerifyEmailResponses = {
    /**
     * Successful response
     */
    200: CurrentUser;
};

export type VerifyEmailResponse = VerifyEmailResponses[keyof VerifyEmailResponses];

export type SendEmailVerificationCodeData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/email-verification-codes';
};

export type SendEmailVerificationCodeErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SendEmailVerificationCodeError = SendEmailVerificationCodeErrors[keyof SendEmailVerificationCodeErrors];

export type SendEmailVerificationCodeResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type SendEmailVerificationCodeResponse = SendEmailVerificationCodeResponses[keyof SendEmailVerificationCodeResponses];

export type ListOwnEventsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/events';
};

export type ListOwnEventsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListOwnEventsError = ListOwnEventsErrors[keyof ListOwnEventsErrors];

export type ListOwnEventsResponses = {
    /**
     * Successful response
     */
    200: ClubEventPage;
};

export type ListOwnEventsResponse = ListOwnEventsResponses[keyof ListOwnEventsResponses];

export type ExportAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/export';
};

export type ExportAccountErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ExportAccountError = ExportAccountErrors[keyof ExportAccountErrors];

export type ExportAccountResponses = {
    /**
     * Successful response
     */
    200: AccountExport;
};

export type ExportAccountResponse = ExportAccountResponses[keyof ExportAccountResponses];

export type GetNotificationSettingsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/notification-settings';
};

export type GetNotificationSettingsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetNotificationSettingsError = GetNotificationSettingsErrors[keyof GetNotificationSettingsErrors];

export type GetNotificationSettingsResponses = {
    /**
     * Successful response
     */
    200: NotificationSettings;
};

export type GetNotificationSettingsResponse = GetNotificationSettingsResponses[keyof GetNotificationSettingsResponses];

export type SetNotificationSettingData = {
    body?: SetNotificationSettingRequest;
    path?: never;
    query?: never;
    url: '/me/notification-settings';
};

export type SetNotificationSettingErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SetNotificationSettingError = SetNotificationSettingErrors[keyof SetNotificationSettingErrors];

export type SetNotificationSettingResponses = {
    /**
     * Successful response
     */
    200: NotificationSettings;
};

export type SetNotificationSettingResponse = SetNotificationSettingResponses[keyof SetNotificationSettingResponses];

export type RevokeOtherSessionsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/other-sessions';
};

export type RevokeOtherSessionsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type RevokeOtherSessionsError = RevokeOtherSessionsErrors[keyof RevokeOtherSessionsErrors];

export type RevokeOtherSessionsResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type RevokeOtherSessionsResponse = RevokeOtherSessionsResponses[keyof RevokeOtherSessionsResponses];

export type ChangePasswordData = {
    body?: ChangePasswordRequest;
    path?: never;
    query?: never;
    url: '/me/password';
};

export type ChangePasswordErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ChangePasswordError = ChangePasswordErrors[keyof ChangePasswordErrors];

export type ChangePasswordResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type ChangePasswordResponse = ChangePasswordResponses[keyof ChangePasswordResponses];

export type AcceptRulesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me/rules-acceptance';
};

export type AcceptRulesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type AcceptRulesError = AcceptRulesErrors[keyof AcceptRulesErrors];

export type AcceptRulesResponses = {
    /**
     * Successful response
     */
    200: CurrentUser;
};

export type AcceptRulesResponse = AcceptRulesResponses[keyof AcceptRulesResponses];

export type ListOwnSanctionsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/me/sanctions';
};

export type ListOwnSanctionsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListOwnSanctionsError = ListOwnSanctionsErrors[keyof ListOwnSanctionsErrors];

export type ListOwnSanctionsResponses = {
    /**
     * Successful response
     */
    200: SanctionPage;
};

export type ListOwnSanctionsResponse = ListOwnSanctionsResponses[keyof ListOwnSanctionsResponses];

export type AppealSanctionData = {
    body?: AppealRequest;
    path: {
        sanctionId: string;
    };
    query?: never;
    url: '/me/sanctions/{sanctionId}/appeal';
};

export type AppealSanctionErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type AppealSanctionError = AppealSanctionErrors[keyof AppealSanctionErrors];

export type AppealSanctionResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type AppealSanctionResponse = AppealSanctionResponses[keyof AppealSanctionResponses];

export type UploadMediaData = {
    body?: FileUploadRequest;
    path?: never;
    query?: never;
    url: '/media';
};

export type UploadMediaErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UploadMediaError = UploadMediaErrors[keyof UploadMediaErrors];

export type UploadMediaResponses = {
    /**
     * Successful response
     */
    201: Photo;
};

export type UploadMediaResponse = UploadMediaResponses[keyof UploadMediaResponses];

export type DownloadMediaData = {
    body?: never;
    path: {
        key: string;
    };
    query?: {
        /**
         * Size
         */
        size?: 'full' | 'feed' | 'thumbnail';
        /**
         * Expires
         */
        expires?: number;
        /**
         * Signature
         */
        signature?: string;
    };
    url: '/media/{key}';
};

export type DownloadMediaErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DownloadMediaError = DownloadMediaErrors[keyof DownloadMediaErrors];

export type DownloadMediaResponses = {
    /**
     * Successful response
     */
    200: Blob | File;
};

export type DownloadMediaResponse = DownloadMediaResponses[keyof DownloadMediaResponses];

export type ListMessageReactionsData = {
    body?: never;
    path: {
        messageId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/messages/{messageId}/reactions';
};

export type ListMessageReactionsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListMessageReactionsError = ListMessageReactionsErrors[keyof ListMessageReactionsErrors];

export type ListMessageReactionsResponses = {
    /**
     * Successful response
     */
    200: ReactionPage;
};

export type ListMessageReactionsResponse = ListMessageReactionsResponses[keyof ListMessageReactionsResponses];

export type ListAppealsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/moderation/appeals';
};

export type ListAppealsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListAppealsError = ListAppealsErrors[keyof ListAppealsErrors];

export type ListAppealsResponses = {
    /**
     * Successful response
     */
    200: SanctionPage;
};

export type ListAppealsResponse = ListAppealsResponses[keyof ListAppealsResponses];

export type ListAuditEntriesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/moderation/audit-entries';
};

export type ListAuditEntriesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListAuditEntriesError = ListAuditEntriesErrors[keyof ListAuditEntriesErrors];

export type ListAuditEntriesResponses = {
    /**
     * Successful response
     */
    200: AuditEntryPage;
};

export type ListAuditEntriesResponse = ListAuditEntriesResponses[keyof ListAuditEntriesResponses];

export type SearchCatalogData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Q
         */
        q?: string;
    };
    url: '/moderation/books';
};

export type SearchCatalogErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SearchCatalogError = SearchCatalogErrors[keyof SearchCatalogErrors];

export type SearchCatalogResponses = {
    /**
     * Successful response
     */
    200: BookSummaryPage;
};

export type SearchCatalogResponse = SearchCatalogResponses[keyof SearchCatalogResponses];

export type CreateBookData = {
    body?: CreateBookRequest;
    path?: never;
    query?: never;
    url: '/moderation/books';
};

export type CreateBookErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateBookError = CreateBookErrors[keyof CreateBookErrors];

export type CreateBookResponses = {
    /**
     * Successful response
     */
    201: Book;
};

export type CreateBookResponse = CreateBookResponses[keyof CreateBookResponses];

export type ListBookCorrectionsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/moderation/books/corrections';
};

export type ListBookCorrectionsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListBookCorrectionsError = ListBookCorrectionsErrors[keyof ListBookCorrectionsErrors];

export type ListBookCorrectionsResponses = {
    /**
     * Successful response
     */
    200: BookCorrectionPage;
};

export type ListBookCorrectionsResponse = ListBookCorrectionsResponses[keyof ListBookCorrectionsResponses];

export type DecideBookCorrectionData = {
    body?: CorrectionDecisionRequest;
    path: {
        correctionId: string;
    };
    query?: never;
    url: '/moderation/books/corrections/{correctionId}/decision';
};

export type DecideBookCorrectionErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DecideBookCorrectionError = DecideBookCorrectionErrors[keyof DecideBookCorrectionErrors];

export type DecideBookCorrectionResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DecideBookCorrectionResponse = DecideBookCorrectionResponses[keyof DecideBookCorrectionResponses];

export type CountCatalogQueueData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/moderation/books/queue-counts';
};

export type CountCatalogQueueErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CountCatalogQueueError = CountCatalogQueueErrors[keyof CountCatalogQueueErrors];

export type CountCatalogQueueResponses = {
    /**
     * Successful response
     */
    200: CatalogQueueCounts;
};

export type CountCatalogQueueResponse = CountCatalogQueueResponses[keyof CountCatalogQueueResponses];

export type ListBookSuggestionsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/moderation/books/suggestions';
};

export type ListBookSuggestionsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListBookSuggestionsError = ListBookSuggestionsErrors[keyof ListBookSuggestionsErrors];

export type ListBookSuggestionsResponses = {
    /**
     * Successful response
     */
    200: BookSuggestionPage;
};

export type ListBookSuggestionsResponse = ListBookSuggestionsResponses[keyof ListBookSuggestionsResponses];

export type DecideBookSuggestionsData = {
    body?: SuggestionDecisionRequest;
    path?: never;
    query?: never;
    url: '/moderation/books/suggestions/decision';
};

export type DecideBookSuggestionsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DecideBookSuggestionsError = DecideBookSuggestionsErrors[keyof DecideBookSuggestionsErrors];

export type DecideBookSuggestionsResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DecideBookSuggestionsResponse = DecideBookSuggestionsResponses[keyof DecideBookSuggestionsResponses];

export type UpdateBookData = {
    body?: UpdateBookRequest;
    path: {
        bookId: string;
    };
    query?: never;
    url: '/moderation/books/{bookId}';
};

export type UpdateBookErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UpdateBookError = UpdateBookErrors[keyof UpdateBookErrors];

export type UpdateBookResponses = {
    /**
     * Successful response
     */
    200: Book;
};

export type UpdateBookResponse = UpdateBookResponses[keyof UpdateBookResponses];

export type MergeBookData = {
    body?: MergeBookRequest;
    path: {
        bookId: string;
    };
    query?: never;
    url: '/moderation/books/{bookId}/merge';
};

export type MergeBookErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type MergeBookError = MergeBookErrors[keyof MergeBookErrors];

export type MergeBookResponses = {
    /**
     * Successful response
     */
    200: Book;
};

export type MergeBookResponse = MergeBookResponses[keyof MergeBookResponses];

export type SplitEditionData = {
    body?: never;
    path: {
        bookId: string;
    };
    query?: never;
    url: '/moderation/books/{bookId}/work';
};

export type SplitEditionErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SplitEditionError = SplitEditionErrors[keyof SplitEditionErrors];

export type SplitEditionResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type SplitEditionResponse = SplitEditionResponses[keyof SplitEditionResponses];

export type JoinWorksData = {
    body?: JoinWorksRequest;
    path: {
        bookId: string;
    };
    query?: never;
    url: '/moderation/books/{bookId}/work';
};

export type JoinWorksErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type JoinWorksError = JoinWorksErrors[keyof JoinWorksErrors];

export type JoinWorksResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type JoinWorksResponse = JoinWorksResponses[keyof JoinWorksResponses];

export type CountModerationQueueData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/moderation/queue-counts';
};

export type CountModerationQueueErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CountModerationQueueError = CountModerationQueueErrors[keyof CountModerationQueueErrors];

export type CountModerationQueueResponses = {
    /**
     * Successful response
     */
    200: ModerationQueueCounts;
};

export type CountModerationQueueResponse = CountModerationQueueResponses[keyof CountModerationQueueResponses];

export type ListReportGroupsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        reason?: ReportReason | null;
    };
    url: '/moderation/report-groups';
};

export type ListReportGroupsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListReportGroupsError = ListReportGroupsErrors[keyof ListReportGroupsErrors];

export type ListReportGroupsResponses = {
    /**
     * Successful response
     */
    200: ReportGroupPage;
};

export type ListReportGroupsResponse = ListReportGroupsResponses[keyof ListReportGroupsResponses];

export type GetReportGroupData = {
    body?: never;
    path: {
        groupId: string;
    };
    query?: never;
    url: '/moderation/report-groups/{groupId}';
};

export type GetReportGroupErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetReportGroupError = GetReportGroupErrors[keyof GetReportGroupErrors];

export type GetReportGroupResponses = {
    /**
     * Successful response
     */
    200: ReportGroup;
};

export type GetReportGroupResponse = GetReportGroupResponses[keyof GetReportGroupResponses];

export type DecideReportGroupData = {
    body?: ReportDecisionRequest;
    path: {
        groupId: string;
    };
    query?: never;
    url: '/moderation/report-groups/{groupId}/decision';
};

export type DecideReportGroupErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DecideReportGroupError = DecideReportGroupErrors[keyof DecideReportGroupErrors];

export type DecideReportGroupResponses = {
    /**
     * Successful response
     */
    200: DecisionResult;
};

export type DecideReportGroupResponse = DecideReportGroupResponses[keyof DecideReportGroupResponses];

export type ListGroupReportsData = {
    body?: never;
    path: {
        groupId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/moderation/report-groups/{groupId}/reports';
};

export type ListGroupReportsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListGroupReportsError = ListGroupReportsErrors[keyof ListGroupReportsErrors];

export type ListGroupReportsResponses = {
    /**
     * Successful response
     */
    200: ReportEvidencePage;
};

export type ListGroupReportsResponse = ListGroupReportsResponses[keyof ListGroupReportsResponses];

export type RejectAppealData = {
    body?: never;
    path: {
        sanctionId: string;
    };
    query?: never;
    url: '/moderation/sanctions/{sanctionId}/appeal-rejection';
};

export type RejectAppealErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type RejectAppealError = RejectAppealErrors[keyof RejectAppealErrors];

export type RejectAppealResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type RejectAppealResponse = RejectAppealResponses[keyof RejectAppealResponses];

export type ReverseSanctionData = {
    body?: never;
    path: {
        sanctionId: string;
    };
    query?: never;
    url: '/moderation/sanctions/{sanctionId}/reversal';
};

export type ReverseSanctionErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ReverseSanctionError = ReverseSanctionErrors[keyof ReverseSanctionErrors];

export type ReverseSanctionResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type ReverseSanctionResponse = ReverseSanctionResponses[keyof ReverseSanctionResponses];

export type DeleteFlaggedTermData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Term
         */
        term: string;
    };
    url: '/moderation/terms';
};

export type DeleteFlaggedTermErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeleteFlaggedTermError = DeleteFlaggedTermErrors[keyof DeleteFlaggedTermErrors];

export type DeleteFlaggedTermResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeleteFlaggedTermResponse = DeleteFlaggedTermResponses[keyof DeleteFlaggedTermResponses];

export type AddFlaggedTermData = {
    body?: FlaggedTermRequest;
    path?: never;
    query?: never;
    url: '/moderation/terms';
};

export type AddFlaggedTermErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type AddFlaggedTermError = AddFlaggedTermErrors[keyof AddFlaggedTermErrors];

export type AddFlaggedTermResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type AddFlaggedTermResponse = AddFlaggedTermResponses[keyof AddFlaggedTermResponses];

export type ListUserSanctionsData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/moderation/users/{userId}/sanctions';
};

export type ListUserSanctionsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListUserSanctionsError = ListUserSanctionsErrors[keyof ListUserSanctionsErrors];

export type ListUserSanctionsResponses = {
    /**
     * Successful response
     */
    200: SanctionPage;
};

export type ListUserSanctionsResponse = ListUserSanctionsResponses[keyof ListUserSanctionsResponses];

export type DeleteNoteReplyData = {
    body?: never;
    path: {
        replyId: string;
    };
    query?: never;
    url: '/note-replies/{replyId}';
};

export type DeleteNoteReplyErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeleteNoteReplyError = DeleteNoteReplyErrors[keyof DeleteNoteReplyErrors];

export type DeleteNoteReplyResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeleteNoteReplyResponse = DeleteNoteReplyResponses[keyof DeleteNoteReplyResponses];

export type UpdateNoteReplyData = {
    body?: NoteReplyRequest;
    path: {
        replyId: string;
    };
    query?: never;
    url: '/note-replies/{replyId}';
};

export type UpdateNoteReplyErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UpdateNoteReplyError = UpdateNoteReplyErrors[keyof UpdateNoteReplyErrors];

export type UpdateNoteReplyResponses = {
    /**
     * Successful response
     */
    200: NoteReply;
};

export type UpdateNoteReplyResponse = UpdateNoteReplyResponses[keyof UpdateNoteReplyResponses];

export type DeleteNoteData = {
    body?: never;
    path: {
        noteId: string;
    };
    query?: never;
    url: '/notes/{noteId}';
};

export type DeleteNoteErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeleteNoteError = DeleteNoteErrors[keyof DeleteNoteErrors];

export type DeleteNoteResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeleteNoteResponse = DeleteNoteResponses[keyof DeleteNoteResponses];

export type GetNoteData = {
    body?: never;
    path: {
        noteId: string;
    };
    query?: {
        /**
         * Reveal
         *
         * Include text beyond the viewer's page
         */
        reveal?: boolean;
    };
    url: '/notes/{noteId}';
};

export type GetNoteErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetNoteError = GetNoteErrors[keyof GetNoteErrors];

export type GetNoteResponses = {
    /**
     * Successful response
     */
    200: Note;
};

export type GetNoteResponse = GetNoteResponses[keyof GetNoteResponses];

export type UpdateNoteData = {
    body?: UpdateNoteRequest;
    path: {
        noteId: string;
    };
    query?: never;
    url: '/notes/{noteId}';
};

export type UpdateNoteErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UpdateNoteError = UpdateNoteErrors[keyof UpdateNoteErrors];

export type UpdateNoteResponses = {
    /**
     * Successful response
     */
    200: Note;
};

export type UpdateNoteResponse = UpdateNoteResponses[keyof UpdateNoteResponses];

export type ListNoteRepliesData = {
    body?: never;
    path: {
        noteId: string;
    };
    query?: {
        /**
         * Reveal
         *
         * Include text beyond the viewer's page
         */
        reveal?: boolean;
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/notes/{noteId}/replies';
};

export type ListNoteRepliesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListNoteRepliesError = ListNoteRepliesErrors[keyof ListNoteRepliesErrors];

export type ListNoteRepliesResponses = {
    /**
     * Successful response
     */
    200: NoteReplyPage;
};

export type ListNoteRepliesResponse = ListNoteRepliesResponses[keyof ListNoteRepliesResponses];

export type CreateNoteReplyData = {
    body?: NoteReplyRequest;
    headers?: {
        /**
         * Idempotency Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        noteId: string;
    };
    query?: never;
    url: '/notes/{noteId}/replies';
};

export type CreateNoteReplyErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateNoteReplyError = CreateNoteReplyErrors[keyof CreateNoteReplyErrors];

export type CreateNoteReplyResponses = {
    /**
     * Successful response
     */
    201: NoteReply;
};

export type CreateNoteReplyResponse = CreateNoteReplyResponses[keyof CreateNoteReplyResponses];

export type ListNotificationsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        locale?: Locale | null;
    };
    url: '/notifications';
};

export type ListNotificationsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListNotificationsError = ListNotificationsErrors[keyof ListNotificationsErrors];

export type ListNotificationsResponses = {
    /**
     * Successful response
     */
    200: NotificationPage;
};

export type ListNotificationsResponse = ListNotificationsResponses[keyof ListNotificationsResponses];

export type MarkNotificationsReadData = {
    body?: MarkNotificationsReadRequest;
    path?: never;
    query?: never;
    url: '/notifications/read-marker';
};

export type MarkNotificationsReadErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type MarkNotificationsReadError = MarkNotificationsReadErrors[keyof MarkNotificationsReadErrors];

export type MarkNotificationsReadResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type MarkNotificationsReadResponse = MarkNotificationsReadResponses[keyof MarkNotificationsReadResponses];

export type CountUnreadNotificationsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/notifications/unread-count';
};

export type CountUnreadNotificationsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CountUnreadNotificationsError = CountUnreadNotificationsErrors[keyof CountUnreadNotificationsErrors];

export type CountUnreadNotificationsResponses = {
    /**
     * Successful response
     */
    200: UnreadNotificationCount;
};

export type CountUnreadNotificationsResponse = CountUnreadNotificationsResponses[keyof CountUnreadNotificationsResponses];

export type ClosePollData = {
    body?: never;
    path: {
        pollId: string;
    };
    query?: never;
    url: '/polls/{pollId}/closure';
};

export type ClosePollErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ClosePollError = ClosePollErrors[keyof ClosePollErrors];

export type ClosePollResponses = {
    /**
     * Successful response
     */
    200: Poll;
};

export type ClosePollResponse = ClosePollResponses[keyof ClosePollResponses];

export type NominatePollOptionData = {
    body?: PollOptionRequest;
    path: {
        pollId: string;
    };
    query?: never;
    url: '/polls/{pollId}/options';
};

export type NominatePollOptionErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type NominatePollOptionError = NominatePollOptionErrors[keyof NominatePollOptionErrors];

export type NominatePollOptionResponses = {
    /**
     * Successful response
     */
    200: Poll;
};

export type NominatePollOptionResponse = NominatePollOptionResponses[keyof NominatePollOptionResponses];

export type WithdrawPollOptionData = {
    body?: never;
    path: {
        pollId: string;
        optionId: string;
    };
    query?: never;
    url: '/polls/{pollId}/options/{optionId}';
};

export type WithdrawPollOptionErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type WithdrawPollOptionError = WithdrawPollOptionErrors[keyof WithdrawPollOptionErrors];

export type WithdrawPollOptionResponses = {
    /**
     * Successful response
     */
    200: Poll;
};

export type WithdrawPollOptionResponse = WithdrawPollOptionResponses[keyof WithdrawPollOptionResponses];

export type SetPollVotesData = {
    body?: PollVoteRequest;
    path: {
        pollId: string;
    };
    query?: never;
    url: '/polls/{pollId}/votes';
};

export type SetPollVotesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SetPollVotesError = SetPollVotesErrors[keyof SetPollVotesErrors];

export type SetPollVotesResponses = {
    /**
     * Successful response
     */
    200: Poll;
};

export type SetPollVotesResponse = SetPollVotesResponses[keyof SetPollVotesResponses];

export type BreakPollTieData = {
    body?: PollWinnerRequest;
    path: {
        pollId: string;
    };
    query?: never;
    url: '/polls/{pollId}/winner';
};

export type BreakPollTieErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type BreakPollTieError = BreakPollTieErrors[keyof BreakPollTieErrors];

export type BreakPollTieResponses = {
    /**
     * Successful response
     */
    200: Poll;
};

export type BreakPollTieResponse = BreakPollTieResponses[keyof BreakPollTieResponses];

export type CreatePostData = {
    body?: CreatePostRequest;
    headers: {
        /**
         * Idempotency Key
         */
        'Idempotency-Key': string;
    };
    path?: never;
    query?: never;
    url: '/posts';
};

export type CreatePostErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreatePostError = CreatePostErrors[keyof CreatePostErrors];

export type CreatePostResponses = {
    /**
     * Successful response
     */
    201: Post;
};

export type CreatePostResponse = CreatePostResponses[keyof CreatePostResponses];

export type DeletePostData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}';
};

export type DeletePostErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeletePostError = DeletePostErrors[keyof DeletePostErrors];

export type DeletePostResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeletePostResponse = DeletePostResponses[keyof DeletePostResponses];

export type GetPostData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}';
};

export type GetPostErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetPostError = GetPostErrors[keyof GetPostErrors];

export type GetPostResponses = {
    /**
     * Successful response
     */
    200: Post;
};

export type GetPostResponse = GetPostResponses[keyof GetPostResponses];

export type UpdatePostData = {
    body?: UpdatePostRequest;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}';
};

export type UpdatePostErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UpdatePostError = UpdatePostErrors[keyof UpdatePostErrors];

export type UpdatePostResponses = {
    /**
     * Successful response
     */
    200: Post;
};

export type UpdatePostResponse = UpdatePostResponses[keyof UpdatePostResponses];

export type ListCommentsData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/posts/{postId}/comments';
};

export type ListCommentsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListCommentsError = ListCommentsErrors[keyof ListCommentsErrors];

export type ListCommentsResponses = {
    /**
     * Successful response
     */
    200: CommentPage;
};

export type ListCommentsResponse = ListCommentsResponses[keyof ListCommentsResponses];

export type CreateCommentData = {
    body?: CommentRequest;
    headers?: {
        /**
         * Idempotency Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}/comments';
};

export type CreateCommentErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateCommentError = CreateCommentErrors[keyof CreateCommentErrors];

export type CreateCommentResponses = {
    /**
     * Successful response
     */
    201: Comment;
};

export type CreateCommentResponse = CreateCommentResponses[keyof CreateCommentResponses];

export type UnlikePostData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}/like';
};

export type UnlikePostErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UnlikePostError = UnlikePostErrors[keyof UnlikePostErrors];

export type UnlikePostResponses = {
    /**
     * Successful response
     */
    200: LikeState;
};

export type UnlikePostResponse = UnlikePostResponses[keyof UnlikePostResponses];

export type LikePostData = {
    body?: never;
    path: {
        postId: string;
    };
    query?: never;
    url: '/posts/{postId}/like';
};

export type LikePostErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type LikePostError = LikePostErrors[keyof LikePostErrors];

export type LikePostResponses = {
    /**
     * Successful response
     */
    200: LikeState;
};

export type LikePostResponse = LikePostResponses[keyof LikePostResponses];

export type DeleteReadingData = {
    body?: never;
    path: {
        readingId: string;
    };
    query?: never;
    url: '/readings/{readingId}';
};

export type DeleteReadingErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeleteReadingError = DeleteReadingErrors[keyof DeleteReadingErrors];

export type DeleteReadingResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeleteReadingResponse = DeleteReadingResponses[keyof DeleteReadingResponses];

export type GetReadingData = {
    body?: never;
    path: {
        readingId: string;
    };
    query?: never;
    url: '/readings/{readingId}';
};

export type GetReadingErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetReadingError = GetReadingErrors[keyof GetReadingErrors];

export type GetReadingResponses = {
    /**
     * Successful response
     */
    200: ReadingDetail;
};

export type GetReadingResponse = GetReadingResponses[keyof GetReadingResponses];

export type ListCheckpointsData = {
    body?: never;
    path: {
        readingId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/readings/{readingId}/checkpoints';
};

export type ListCheckpointsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListCheckpointsError = ListCheckpointsErrors[keyof ListCheckpointsErrors];

export type ListCheckpointsResponses = {
    /**
     * Successful response
     */
    200: CheckpointPage;
};

export type ListCheckpointsResponse = ListCheckpointsResponses[keyof ListCheckpointsResponses];

export type CreateCheckpointData = {
    body?: CreateCheckpointRequest;
    headers?: {
        /**
         * Idempotency Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        readingId: string;
    };
    query?: never;
    url: '/readings/{readingId}/checkpoints';
};

export type CreateCheckpointErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateCheckpointError = CreateCheckpointErrors[keyof CreateCheckpointErrors];

export type CreateCheckpointResponses = {
    /**
     * Successful response
     */
    201: CheckpointSummary;
};

export type CreateCheckpointResponse = CreateCheckpointResponses[keyof CreateCheckpointResponses];

export type DeleteCheckpointData = {
    body?: never;
    path: {
        readingId: string;
        checkpointId: string;
    };
    query?: never;
    url: '/readings/{readingId}/checkpoints/{checkpointId}';
};

export type DeleteCheckpointErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeleteCheckpointError = DeleteCheckpointErrors[keyof DeleteCheckpointErrors];

export type DeleteCheckpointResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeleteCheckpointResponse = DeleteCheckpointResponses[keyof DeleteCheckpointResponses];

export type UpdateCheckpointData = {
    body?: UpdateCheckpointRequest;
    path: {
        readingId: string;
        checkpointId: string;
    };
    query?: never;
    url: '/readings/{readingId}/checkpoints/{checkpointId}';
};

export type UpdateCheckpointErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UpdateCheckpointError = UpdateCheckpointErrors[keyof UpdateCheckpointErrors];

export type UpdateCheckpointResponses = {
    /**
     * Successful response
     */
    200: CheckpointSummary;
};

export type UpdateCheckpointResponse = UpdateCheckpointResponses[keyof UpdateCheckpointResponses];

export type FinishReadingData = {
    body?: never;
    path: {
        readingId: string;
    };
    query?: never;
    url: '/readings/{readingId}/completion';
};

export type FinishReadingErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type FinishReadingError = FinishReadingErrors[keyof FinishReadingErrors];

export type FinishReadingResponses = {
    /**
     * Successful response
     */
    200: ReadingDetail;
};

export type FinishReadingResponse = FinishReadingResponses[keyof FinishReadingResponses];

export type ListNotesData = {
    body?: never;
    path: {
        readingId: string;
    };
    query?: {
        /**
         * Reveal
         *
         * Include text beyond the viewer's page
         */
        reveal?: boolean;
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/readings/{readingId}/notes';
};

export type ListNotesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListNotesError = ListNotesErrors[keyof ListNotesErrors];

export type ListNotesResponses = {
    /**
     * Successful response
     */
    200: NotePage;
};

export type ListNotesResponse = ListNotesResponses[keyof ListNotesResponses];

export type CreateNoteData = {
    body?: CreateNoteRequest;
    headers?: {
        /**
         * Idempotency Key
         */
        'Idempotency-Key'?: string | null;
    };
    path: {
        readingId: string;
    };
    query?: never;
    url: '/readings/{readingId}/notes';
};

export type CreateNoteErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateNoteError = CreateNoteErrors[keyof CreateNoteErrors];

export type CreateNoteResponses = {
    /**
     * Successful response
     */
    201: Note;
};

export type CreateNoteResponse = CreateNoteResponses[keyof CreateNoteResponses];

export type CreateReportData = {
    body?: CreateReportRequest;
    path?: never;
    query?: never;
    url: '/reports';
};

export type CreateReportErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateReportError = CreateReportErrors[keyof CreateReportErrors];

export type CreateReportResponses = {
    /**
     * Successful response
     */
    201: Report;
};

export type CreateReportResponse = CreateReportResponses[keyof CreateReportResponses];

export type GetReportableUserData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Handle
         */
        handle: string;
    };
    url: '/reports/user-lookup';
};

export type GetReportableUserErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetReportableUserError = GetReportableUserErrors[keyof GetReportableUserErrors];

export type GetReportableUserResponses = {
    /**
     * Successful response
     */
    200: ReportableUser;
};

export type GetReportableUserResponse = GetReportableUserResponses[keyof GetReportableUserResponses];

export type ExportShelfData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/shelf-export';
};

export type ExportShelfErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ExportShelfError = ExportShelfErrors[keyof ExportShelfErrors];

export type ExportShelfResponses = {
    /**
     * The shelf as CSV
     */
    200: string;
};

export type ExportShelfResponse = ExportShelfResponses[keyof ExportShelfResponses];

export type ListShelfImportsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/shelf-imports';
};

export type ListShelfImportsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListShelfImportsError = ListShelfImportsErrors[keyof ListShelfImportsErrors];

export type ListShelfImportsResponses = {
    /**
     * Successful response
     */
    200: ShelfImportPage;
};

export type ListShelfImportsResponse = ListShelfImportsResponses[keyof ListShelfImportsResponses];

export type CreateShelfImportData = {
    body?: FileUploadRequest;
    path?: never;
    query?: never;
    url: '/shelf-imports';
};

export type CreateShelfImportErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateShelfImportError = CreateShelfImportErrors[keyof CreateShelfImportErrors];

export type CreateShelfImportResponses = {
    /**
     * Successful response
     */
    201: ShelfImport;
};

export type CreateShelfImportResponse = CreateShelfImportResponses[keyof CreateShelfImportResponses];

export type CreateIsbnImportData = {
    body?: IsbnImportRequest;
    path?: never;
    query?: never;
    url: '/shelf-imports/isbns';
};

export type CreateIsbnImportErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CreateIsbnImportError = CreateIsbnImportErrors[keyof CreateIsbnImportErrors];

export type CreateIsbnImportResponses = {
    /**
     * Successful response
     */
    201: ShelfImport;
};

export type CreateIsbnImportResponse = CreateIsbnImportResponses[keyof CreateIsbnImportResponses];

export type DeleteShelfImportData = {
    body?: never;
    path: {
        importId: string;
    };
    query?: never;
    url: '/shelf-imports/{importId}';
};

export type DeleteShelfImportErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type DeleteShelfImportError = DeleteShelfImportErrors[keyof DeleteShelfImportErrors];

export type DeleteShelfImportResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type DeleteShelfImportResponse = DeleteShelfImportResponses[keyof DeleteShelfImportResponses];

export type GetShelfImportData = {
    body?: never;
    path: {
        importId: string;
    };
    query?: never;
    url: '/shelf-imports/{importId}';
};

export type GetShelfImportErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetShelfImportError = GetShelfImportErrors[keyof GetShelfImportErrors];

export type GetShelfImportResponses = {
    /**
     * Successful response
     */
    200: ShelfImport;
};

export type GetShelfImportResponse = GetShelfImportResponses[keyof GetShelfImportResponses];

export type ConfirmShelfImportData = {
    body?: ConfirmShelfImportRequest;
    path: {
        importId: string;
    };
    query?: never;
    url: '/shelf-imports/{importId}/confirmation';
};

export type ConfirmShelfImportErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ConfirmShelfImportError = ConfirmShelfImportErrors[keyof ConfirmShelfImportErrors];

export type ConfirmShelfImportResponses = {
    /**
     * Successful response
     */
    200: ShelfImport;
};

export type ConfirmShelfImportResponse = ConfirmShelfImportResponses[keyof ConfirmShelfImportResponses];

export type ListShelfImportRowsData = {
    body?: never;
    path: {
        importId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        status?: ShelfImportRowStatus | null;
        outcome?: ShelfImportRowOutcome | null;
    };
    url: '/shelf-imports/{importId}/rows';
};

export type ListShelfImportRowsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListShelfImportRowsError = ListShelfImportRowsErrors[keyof ListShelfImportRowsErrors];

export type ListShelfImportRowsResponses = {
    /**
     * Successful response
     */
    200: ShelfImportRowPage;
};

export type ListShelfImportRowsResponse = ListShelfImportRowsResponses[keyof ListShelfImportRowsResponses];

export type SetShelfImportRowBookData = {
    body?: ShelfImportRowBookRequest;
    path: {
        importId: string;
        rowId: string;
    };
    query?: never;
    url: '/shelf-imports/{importId}/rows/{rowId}/book';
};

export type SetShelfImportRowBookErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SetShelfImportRowBookError = SetShelfImportRowBookErrors[keyof SetShelfImportRowBookErrors];

export type SetShelfImportRowBookResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type SetShelfImportRowBookResponse = SetShelfImportRowBookResponses[keyof SetShelfImportRowBookResponses];

export type RemoveShelfEntryData = {
    body?: never;
    path: {
        bookId: string;
    };
    query?: {
        /**
         * Changedat
         */
        changedAt?: string | null;
        /**
         * Sentat
         */
        sentAt?: string | null;
    };
    url: '/shelf/{bookId}';
};

export type RemoveShelfEntryErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type RemoveShelfEntryError = RemoveShelfEntryErrors[keyof RemoveShelfEntryErrors];

export type RemoveShelfEntryResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type RemoveShelfEntryResponse = RemoveShelfEntryResponses[keyof RemoveShelfEntryResponses];

export type SetShelfEntryData = {
    body?: SetShelfEntryRequest;
    path: {
        bookId: string;
    };
    query?: never;
    url: '/shelf/{bookId}';
};

export type SetShelfEntryErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SetShelfEntryError = SetShelfEntryErrors[keyof SetShelfEntryErrors];

export type SetShelfEntryResponses = {
    /**
     * Successful response
     */
    200: PrivateShelfEntry;
};

export type SetShelfEntryResponse = SetShelfEntryResponses[keyof SetShelfEntryResponses];

export type SwitchShelfEditionData = {
    body?: SwitchEditionRequest;
    path: {
        bookId: string;
    };
    query?: never;
    url: '/shelf/{bookId}/edition';
};

export type SwitchShelfEditionErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SwitchShelfEditionError = SwitchShelfEditionErrors[keyof SwitchShelfEditionErrors];

export type SwitchShelfEditionResponses = {
    /**
     * Successful response
     */
    200: PrivateShelfEntry;
};

export type SwitchShelfEditionResponse = SwitchShelfEditionResponses[keyof SwitchShelfEditionResponses];

export type GetProfileByHandleData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Handle
         */
        handle: string;
    };
    url: '/user-lookup';
};

export type GetProfileByHandleErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetProfileByHandleError = GetProfileByHandleErrors[keyof GetProfileByHandleErrors];

export type GetProfileByHandleResponses = {
    /**
     * Successful response
     */
    200: Profile;
};

export type GetProfileByHandleResponse = GetProfileByHandleResponses[keyof GetProfileByHandleResponses];

export type ListSuggestedUsersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/user-suggestions';
};

export type ListSuggestedUsersErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListSuggestedUsersError = ListSuggestedUsersErrors[keyof ListSuggestedUsersErrors];

export type ListSuggestedUsersResponses = {
    /**
     * Successful response
     */
    200: ListedUserPage;
};

export type ListSuggestedUsersResponse = ListSuggestedUsersResponses[keyof ListSuggestedUsersResponses];

export type SearchUsersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        /**
         * Q
         */
        q?: string;
    };
    url: '/users';
};

export type SearchUsersErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type SearchUsersError = SearchUsersErrors[keyof SearchUsersErrors];

export type SearchUsersResponses = {
    /**
     * Successful response
     */
    200: ListedUserPage;
};

export type SearchUsersResponse = SearchUsersResponses[keyof SearchUsersResponses];

export type GetProfileData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}';
};

export type GetProfileErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type GetProfileError = GetProfileErrors[keyof GetProfileErrors];

export type GetProfileResponses = {
    /**
     * Successful response
     */
    200: Profile;
};

export type GetProfileResponse = GetProfileResponses[keyof GetProfileResponses];

export type UnblockUserData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}/block';
};

export type UnblockUserErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UnblockUserError = UnblockUserErrors[keyof UnblockUserErrors];

export type UnblockUserResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type UnblockUserResponse = UnblockUserResponses[keyof UnblockUserResponses];

export type BlockUserData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}/block';
};

export type BlockUserErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type BlockUserError = BlockUserErrors[keyof BlockUserErrors];

export type BlockUserResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type BlockUserResponse = BlockUserResponses[keyof BlockUserResponses];

export type UnfollowUserData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}/follow';
};

export type UnfollowUserErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type UnfollowUserError = UnfollowUserErrors[keyof UnfollowUserErrors];

export type UnfollowUserResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type UnfollowUserResponse = UnfollowUserResponses[keyof UnfollowUserResponses];

export type FollowUserData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/users/{userId}/follow';
};

export type FollowUserErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type FollowUserError = FollowUserErrors[keyof FollowUserErrors];

export type FollowUserResponses = {
    /**
     * Successful response
     */
    204: void;
};

export type FollowUserResponse = FollowUserResponses[keyof FollowUserResponses];

export type ListFollowersData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/users/{userId}/followers';
};

export type ListFollowersErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListFollowersError = ListFollowersErrors[keyof ListFollowersErrors];

export type ListFollowersResponses = {
    /**
     * Successful response
     */
    200: ListedUserPage;
};

export type ListFollowersResponse = ListFollowersResponses[keyof ListFollowersResponses];

export type ListFolloweesData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/users/{userId}/following';
};

export type ListFolloweesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListFolloweesError = ListFolloweesErrors[keyof ListFolloweesErrors];

export type ListFolloweesResponses = {
    /**
     * Successful response
     */
    200: ListedUserPage;
};

export type ListFolloweesResponse = ListFolloweesResponses[keyof ListFolloweesResponses];

export type ListUserPostsData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: {
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        kind?: PostKind | null;
    };
    url: '/users/{userId}/posts';
};

export type ListUserPostsErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListUserPostsError = ListUserPostsErrors[keyof ListUserPostsErrors];

export type ListUserPostsResponses = {
    /**
     * Successful response
     */
    200: PostPage;
};

export type ListUserPostsResponse = ListUserPostsResponses[keyof ListUserPostsResponses];

export type ListShelfEntriesData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: {
        /**
         * Q
         */
        q?: string;
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
        shelf?: Shelf | null;
        sort?: ShelfSort;
    };
    url: '/users/{userId}/shelf';
};

export type ListShelfEntriesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type ListShelfEntriesError = ListShelfEntriesErrors[keyof ListShelfEntriesErrors];

export type ListShelfEntriesResponses = {
    /**
     * Successful response
     */
    200: ShelfEntryPage;
};

export type ListShelfEntriesResponse = ListShelfEntriesResponses[keyof ListShelfEntriesResponses];

export type CountShelfEntriesData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: {
        /**
         * Q
         */
        q?: string;
    };
    url: '/users/{userId}/shelf-counts';
};

export type CountShelfEntriesErrors = {
    /**
     * Error
     */
    default: ErrorBody;
};

export type CountShelfEntriesError = CountShelfEntriesErrors[keyof CountShelfEntriesErrors];

export type CountShelfEntriesResponses = {
    /**
     * Successful response
     */
    200: ShelfCounts;
};

export type CountShelfEntriesResponse = CountShelfEntriesResponses[keyof CountShelfEntriesResponses];
