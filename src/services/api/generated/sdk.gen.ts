// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck: the client runtime refers to DOM types.

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { AcceptConversationData, AcceptConversationErrors, AcceptConversationResponses, AcceptInvitationData, AcceptInvitationErrors, AcceptInvitationResponses, AcceptRulesData, AcceptRulesErrors, AcceptRulesResponses, AddFlaggedTermData, AddFlaggedTermErrors, AddFlaggedTermResponses, AppealSanctionData, AppealSanctionErrors, AppealSanctionResponses, BlockUserData, BlockUserErrors, BlockUserResponses, BreakPollTieData, BreakPollTieErrors, BreakPollTieResponses, CancelEventData, CancelEventErrors, CancelEventResponses, ChangeEmailData, ChangeEmailErrors, ChangeEmailResponses, ChangePasswordData, ChangePasswordErrors, ChangePasswordResponses, CheckLivenessData, CheckLivenessErrors, CheckLivenessResponses, ClosePollData, ClosePollErrors, ClosePollResponses, ConfirmShelfImportData, ConfirmShelfImportErrors, ConfirmShelfImportResponses, CountCatalogQueueData, CountCatalogQueueErrors, CountCatalogQueueResponses, CountModerationQueueData, CountModerationQueueErrors, CountModerationQueueResponses, CountPassedNotesData, CountPassedNotesErrors, CountPassedNotesResponses, CountShelfEntriesData, CountShelfEntriesErrors, CountShelfEntriesResponses, CountUnreadNotificationsData, CountUnreadNotificationsErrors, CountUnreadNotificationsResponses, CreateBookData, CreateBookErrors, CreateBookResponses, CreateCheckpointData, CreateCheckpointErrors, CreateCheckpointResponses, CreateClubData, CreateClubErrors, CreateClubInvitationData, CreateClubInvitationErrors, CreateClubInvitationResponses, CreateClubResponses, CreateClubVideoTicketData, CreateClubVideoTicketErrors, CreateClubVideoTicketResponses, CreateCommentData, CreateCommentErrors, CreateCommentResponses, CreateEventData, CreateEventErrors, CreateEventResponses, CreateEventVideoTicketData, CreateEventVideoTicketErrors, CreateEventVideoTicketResponses, CreateIsbnImportData, CreateIsbnImportErrors, CreateIsbnImportResponses, CreateNoteData, CreateNoteErrors, CreateNoteReplyData, CreateNoteReplyErrors, CreateNoteReplyResponses, CreateNoteResponses, CreatePollData, CreatePollErrors, CreatePollResponses, CreatePostData, CreatePostErrors, CreatePostResponses, CreateReportData, CreateReportErrors, CreateReportResponses, CreateShelfImportData, CreateShelfImportErrors, CreateShelfImportResponses, DecideBookCorrectionData, DecideBookCorrectionErrors, DecideBookCorrectionResponses, DecideBookSuggestionsData, DecideBookSuggestionsErrors, DecideBookSuggestionsResponses, DecideJoinRequestsData, DecideJoinRequestsErrors, DecideJoinRequestsResponses, DecideReportGroupData, DecideReportGroupErrors, DecideReportGroupResponses, DeleteAccountData, DeleteAccountErrors, DeleteAccountResponses, DeleteCheckpointData, DeleteCheckpointErrors, DeleteCheckpointResponses, DeleteClubData, DeleteClubErrors, DeleteClubResponses, DeleteCommentData, DeleteCommentErrors, DeleteCommentResponses, DeleteConversationData, DeleteConversationErrors, DeleteConversationResponses, DeleteFlaggedTermData, DeleteFlaggedTermErrors, DeleteFlaggedTermResponses, DeleteNoteData, DeleteNoteErrors, DeleteNoteReplyData, DeleteNoteReplyErrors, DeleteNoteReplyResponses, DeleteNoteResponses, DeletePostData, DeletePostErrors, DeletePostResponses, DeleteReadingData, DeleteReadingErrors, DeleteReadingResponses, DeleteShelfImportData, DeleteShelfImportErrors, DeleteShelfImportResponses, DownloadMediaData, DownloadMediaErrors, DownloadMediaResponses, ExportAccountData, ExportAccountErrors, ExportAccountResponses, ExportShelfData, ExportShelfErrors, ExportShelfResponses, FinishReadingData, FinishReadingErrors, FinishReadingResponses, FollowUserData, FollowUserErrors, FollowUserResponses, GetBookData, GetBookErrors, GetBookResponses, GetChatUnreadCountsData, GetChatUnreadCountsErrors, GetChatUnreadCountsResponses, GetClubCallData, GetClubCallErrors, GetClubCallResponses, GetClubData, GetClubErrors, GetClubInvitationData, GetClubInvitationErrors, GetClubInvitationResponses, GetClubResponses, GetConversationData, GetConversationErrors, GetConversationResponses, GetCurrentUserData, GetCurrentUserErrors, GetCurrentUserResponses, GetDiscoverFeedData, GetDiscoverFeedErrors, GetDiscoverFeedResponses, GetEventCalendarData, GetEventCalendarErrors, GetEventCalendarResponses, GetEventData, GetEventErrors, GetEventResponses, GetFeedData, GetFeedErrors, GetFeedResponses, GetFlaggedTermsData, GetFlaggedTermsErrors, GetFlaggedTermsResponses, GetHandleAvailabilityData, GetHandleAvailabilityErrors, GetHandleAvailabilityResponses, GetInvitingClubData, GetInvitingClubErrors, GetInvitingClubResponses, GetNoteData, GetNoteErrors, GetNoteResponses, GetNotificationSettingsData, GetNotificationSettingsErrors, GetNotificationSettingsResponses, GetPostData, GetPostErrors, GetPostResponses, GetProfileByHandleData, GetProfileByHandleErrors, GetProfileByHandleResponses, GetProfileData, GetProfileErrors, GetProfileResponses, GetReadingData, GetReadingErrors, GetReadingResponses, GetReportableUserData, GetReportableUserErrors, GetReportableUserResponses, GetReportGroupData, GetReportGroupErrors, GetReportGroupResponses, GetShelfImportData, GetShelfImportErrors, GetShelfImportResponses, GetViewerPageData, GetViewerPageErrors, GetViewerPageResponses, JoinClubData, JoinClubErrors, JoinClubResponses, JoinWaitlistData, JoinWaitlistErrors, JoinWaitlistResponses, JoinWorksData, JoinWorksErrors, JoinWorksResponses, LeaveClubData, LeaveClubErrors, LeaveClubResponses, LeaveWaitlistData, LeaveWaitlistErrors, LeaveWaitlistResponses, LikePostData, LikePostErrors, LikePostResponses, ListAppealsData, ListAppealsErrors, ListAppealsResponses, ListAuditEntriesData, ListAuditEntriesErrors, ListAuditEntriesResponses, ListBlockedMessagesData, ListBlockedMessagesErrors, ListBlockedMessagesResponses, ListBlockedUsersData, ListBlockedUsersErrors, ListBlockedUsersResponses, ListBookCorrectionsData, ListBookCorrectionsErrors, ListBookCorrectionsResponses, ListBookReviewsData, ListBookReviewsErrors, ListBookReviewsResponses, ListBookSuggestionsData, ListBookSuggestionsErrors, ListBookSuggestionsResponses, ListCheckpointsData, ListCheckpointsErrors, ListCheckpointsResponses, ListClubEventsData, ListClubEventsErrors, ListClubEventsResponses, ListClubMembersData, ListClubMembersErrors, ListClubMembersResponses, ListClubPostsData, ListClubPostsErrors, ListClubPostsResponses, ListClubReadingsData, ListClubReadingsErrors, ListClubReadingsResponses, ListClubsData, ListClubsErrors, ListClubsResponses, ListCollectionBooksData, ListCollectionBooksErrors, ListCollectionBooksResponses, ListCommentsData, ListCommentsErrors, ListCommentsResponses, ListContributorWorksData, ListContributorWorksErrors, ListContributorWorksResponses, ListConversationsData, ListConversationsErrors, ListConversationsResponses, ListEventAttendeesData, ListEventAttendeesErrors, ListEventAttendeesResponses, ListFollowedReadersData, ListFollowedReadersErrors, ListFollowedReadersResponses, ListFolloweesData, ListFolloweesErrors, ListFolloweesResponses, ListFollowersData, ListFollowersErrors, ListFollowersResponses, ListGroupReportsData, ListGroupReportsErrors, ListGroupReportsResponses, ListManagedMembersData, ListManagedMembersErrors, ListManagedMembersResponses, ListMessageReactionsData, ListMessageReactionsErrors, ListMessageReactionsResponses, ListNoteRepliesData, ListNoteRepliesErrors, ListNoteRepliesResponses, ListNotesData, ListNotesErrors, ListNotesResponses, ListNotificationsData, ListNotificationsErrors, ListNotificationsResponses, ListOtherEditionsData, ListOtherEditionsErrors, ListOtherEditionsResponses, ListOwnClubsData, ListOwnClubsErrors, ListOwnClubsResponses, ListOwnEventsData, ListOwnEventsErrors, ListOwnEventsResponses, ListOwnSanctionsData, ListOwnSanctionsErrors, ListOwnSanctionsResponses, ListReadingClubsData, ListReadingClubsErrors, ListReadingClubsResponses, ListReportGroupsData, ListReportGroupsErrors, ListReportGroupsResponses, ListShelfEntriesData, ListShelfEntriesErrors, ListShelfEntriesResponses, ListShelfImportRowsData, ListShelfImportRowsErrors, ListShelfImportRowsResponses, ListShelfImportsData, ListShelfImportsErrors, ListShelfImportsResponses, ListSuggestedUsersData, ListSuggestedUsersErrors, ListSuggestedUsersResponses, ListUserPostsData, ListUserPostsErrors, ListUserPostsResponses, ListUserSanctionsData, ListUserSanctionsErrors, ListUserSanctionsResponses, MarkNotificationsReadData, MarkNotificationsReadErrors, MarkNotificationsReadResponses, MergeBookData, MergeBookErrors, MergeBookResponses, MuteChannelData, MuteChannelErrors, MuteChannelResponses, NominatePollOptionData, NominatePollOptionErrors, NominatePollOptionResponses, RegisterDeviceData, RegisterDeviceErrors, RegisterDeviceResponses, RejectAppealData, RejectAppealErrors, RejectAppealResponses, RemoveClubMemberData, RemoveClubMemberErrors, RemoveClubMemberResponses, RemoveShelfEntryData, RemoveShelfEntryErrors, RemoveShelfEntryResponses, ResetPasswordData, ResetPasswordErrors, ResetPasswordResponses, ReverseSanctionData, ReverseSanctionErrors, ReverseSanctionResponses, RevokeClubInvitationData, RevokeClubInvitationErrors, RevokeClubInvitationResponses, RevokeOtherSessionsData, RevokeOtherSessionsErrors, RevokeOtherSessionsResponses, SearchBooksData, SearchBooksErrors, SearchBooksResponses, SearchCatalogData, SearchCatalogErrors, SearchCatalogResponses, SearchUsersData, SearchUsersErrors, SearchUsersResponses, SendEmailChangeCodeData, SendEmailChangeCodeErrors, SendEmailChangeCodeResponses, SendEmailVerificationCodeData, SendEmailVerificationCodeErrors, SendEmailVerificationCodeResponses, SendPasswordResetCodeData, SendPasswordResetCodeErrors, SendPasswordResetCodeResponses, SetNotificationSettingData, SetNotificationSettingErrors, SetNotificationSettingResponses, SetPollVotesData, SetPollVotesErrors, SetPollVotesResponses, SetRsvpData, SetRsvpErrors, SetRsvpResponses, SetShelfEntryData, SetShelfEntryErrors, SetShelfEntryResponses, SetShelfImportRowBookData, SetShelfImportRowBookErrors, SetShelfImportRowBookResponses, SignInData, SignInErrors, SignInResponses, SignOutData, SignOutErrors, SignOutResponses, SignUpData, SignUpErrors, SignUpResponses, SplitEditionData, SplitEditionErrors, SplitEditionResponses, StartClubCallData, StartClubCallErrors, StartClubCallResponses, StartConversationData, StartConversationErrors, StartConversationResponses, StartReadingData, StartReadingErrors, StartReadingResponses, SubmitBookCorrectionData, SubmitBookCorrectionErrors, SubmitBookCorrectionResponses, SuggestBookData, SuggestBookErrors, SuggestBookResponses, SwitchShelfEditionData, SwitchShelfEditionErrors, SwitchShelfEditionResponses, UnblockUserData, UnblockUserErrors, UnblockUserResponses, UnfollowUserData, UnfollowUserErrors, UnfollowUserResponses, UnlikePostData, UnlikePostErrors, UnlikePostResponses, UnmuteChannelData, UnmuteChannelErrors, UnmuteChannelResponses, UpdateBookData, UpdateBookErrors, UpdateBookResponses, UpdateCheckpointData, UpdateCheckpointErrors, UpdateCheckpointResponses, UpdateClubData, UpdateClubErrors, UpdateClubMemberData, UpdateClubMemberErrors, UpdateClubMemberResponses, UpdateClubResponses, UpdateCommentData, UpdateCommentErrors, UpdateCommentResponses, UpdateCurrentUserData, UpdateCurrentUserErrors, UpdateCurrentUserResponses, UpdateEventData, UpdateEventErrors, UpdateEventResponses, UpdateNoteData, UpdateNoteErrors, UpdateNoteReplyData, UpdateNoteReplyErrors, UpdateNoteReplyResponses, UpdateNoteResponses, UpdatePostData, UpdatePostErrors, UpdatePostResponses, UploadMediaData, UploadMediaErrors, UploadMediaResponses, VerifyEmailData, VerifyEmailErrors, VerifyEmailResponses, WithdrawPollOptionData, WithdrawPollOptionErrors, WithdrawPollOptionResponses } from './types.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * Get Handle Availability
 */
export const getHandleAvailability = <ThrowOnError extends boolean = true>(options: Options<GetHandleAvailabilityData, ThrowOnError>) => (options.client ?? client).get<GetHandleAvailabilityResponses, GetHandleAvailabilityErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/handle-availability',
    ...options
});

/**
 * Sign In
 */
export const signIn = <ThrowOnError extends boolean = true>(options?: Options<SignInData, ThrowOnError>) => (options?.client ?? client).post<SignInResponses, SignInErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/login',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Sign Out
 */
export const signOut = <ThrowOnError extends boolean = true>(options?: Options<SignOutData, ThrowOnError>) => (options?.client ?? client).post<SignOutResponses, SignOutErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/auth/logout',
    ...options
});

/**
 * Reset Password
 */
export const resetPassword = <ThrowOnError extends boolean = true>(options?: Options<ResetPasswordData, ThrowOnError>) => (options?.client ?? client).post<ResetPasswordResponses, ResetPasswordErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/password-reset',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Send Password Reset Code
 */
export const sendPasswordResetCode = <ThrowOnError extends boolean = true>(options?: Options<SendPasswordResetCodeData, ThrowOnError>) => (options?.client ?? client).post<SendPasswordResetCodeResponses, SendPasswordResetCodeErrors, ThrowOnError>({
    url: '/auth/password-reset-codes',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Sign Up
 */
export const signUp = <ThrowOnError extends boolean = true>(options?: Options<SignUpData, ThrowOnError>) => (options?.client ?? client).post<SignUpResponses, SignUpErrors, ThrowOnError>({
    responseType: 'json',
    url: '/auth/signup',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * List Collection Books
 */
export const listCollectionBooks = <ThrowOnError extends boolean = true>(options: Options<ListCollectionBooksData, ThrowOnError>) => (options.client ?? client).get<ListCollectionBooksResponses, ListCollectionBooksErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/book-collections',
    ...options
});

/**
 * Search Books
 */
export const searchBooks = <ThrowOnError extends boolean = true>(options?: Options<SearchBooksData, ThrowOnError>) => (options?.client ?? client).get<SearchBooksResponses, SearchBooksErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/books',
    ...options
});

/**
 * Create a pending book, or answer 200 with the record that already has its ISBN.
 */
export const suggestBook = <ThrowOnError extends boolean = true>(options?: Options<SuggestBookData, ThrowOnError>) => (options?.client ?? client).post<SuggestBookResponses, SuggestBookErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/books',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Get Book
 */
export const getBook = <ThrowOnError extends boolean = true>(options: Options<GetBookData, ThrowOnError>) => (options.client ?? client).get<GetBookResponses, GetBookErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/books/{bookId}',
    ...options
});

/**
 * List Reading Clubs
 */
export const listReadingClubs = <ThrowOnError extends boolean = true>(options: Options<ListReadingClubsData, ThrowOnError>) => (options.client ?? client).get<ListReadingClubsResponses, ListReadingClubsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/books/{bookId}/clubs',
    ...options
});

/**
 * Submit Book Correction
 */
export const submitBookCorrection = <ThrowOnError extends boolean = true>(options: Options<SubmitBookCorrectionData, ThrowOnError>) => (options.client ?? client).post<SubmitBookCorrectionResponses, SubmitBookCorrectionErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/books/{bookId}/corrections',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Other Editions
 */
export const listOtherEditions = <ThrowOnError extends boolean = true>(options: Options<ListOtherEditionsData, ThrowOnError>) => (options.client ?? client).get<ListOtherEditionsResponses, ListOtherEditionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/books/{bookId}/editions',
    ...options
});

/**
 * Count Passed Notes
 */
export const countPassedNotes = <ThrowOnError extends boolean = true>(options: Options<CountPassedNotesData, ThrowOnError>) => (options.client ?? client).get<CountPassedNotesResponses, CountPassedNotesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/books/{bookId}/passed-notes',
    ...options
});

/**
 * List Followed Readers
 */
export const listFollowedReaders = <ThrowOnError extends boolean = true>(options: Options<ListFollowedReadersData, ThrowOnError>) => (options.client ?? client).get<ListFollowedReadersResponses, ListFollowedReadersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/books/{bookId}/readers',
    ...options
});

/**
 * List Book Reviews
 */
export const listBookReviews = <ThrowOnError extends boolean = true>(options: Options<ListBookReviewsData, ThrowOnError>) => (options.client ?? client).get<ListBookReviewsResponses, ListBookReviewsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/books/{bookId}/reviews',
    ...options
});

/**
 * Get Viewer Page
 */
export const getViewerPage = <ThrowOnError extends boolean = true>(options: Options<GetViewerPageData, ThrowOnError>) => (options.client ?? client).get<GetViewerPageResponses, GetViewerPageErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/books/{bookId}/viewer-page',
    ...options
});

/**
 * Get Chat Unread Counts
 */
export const getChatUnreadCounts = <ThrowOnError extends boolean = true>(options?: Options<GetChatUnreadCountsData, ThrowOnError>) => (options?.client ?? client).get<GetChatUnreadCountsResponses, GetChatUnreadCountsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/unread-counts',
    ...options
});

/**
 * List Blocked Messages
 */
export const listBlockedMessages = <ThrowOnError extends boolean = true>(options: Options<ListBlockedMessagesData, ThrowOnError>) => (options.client ?? client).get<ListBlockedMessagesResponses, ListBlockedMessagesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}/blocked-messages',
    ...options
});

/**
 * Unmute Channel
 */
export const unmuteChannel = <ThrowOnError extends boolean = true>(options: Options<UnmuteChannelData, ThrowOnError>) => (options.client ?? client).delete<UnmuteChannelResponses, UnmuteChannelErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}/mute',
    ...options
});

/**
 * Mute Channel
 */
export const muteChannel = <ThrowOnError extends boolean = true>(options: Options<MuteChannelData, ThrowOnError>) => (options.client ?? client).put<MuteChannelResponses, MuteChannelErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/channels/{channelId}/mute',
    ...options
});

/**
 * List Clubs
 */
export const listClubs = <ThrowOnError extends boolean = true>(options?: Options<ListClubsData, ThrowOnError>) => (options?.client ?? client).get<ListClubsResponses, ListClubsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs',
    ...options
});

/**
 * Create Club
 */
export const createClub = <ThrowOnError extends boolean = true>(options?: Options<CreateClubData, ThrowOnError>) => (options?.client ?? client).post<CreateClubResponses, CreateClubErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Delete Club
 */
export const deleteClub = <ThrowOnError extends boolean = true>(options: Options<DeleteClubData, ThrowOnError>) => (options.client ?? client).delete<DeleteClubResponses, DeleteClubErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}',
    ...options
});

/**
 * Get Club
 */
export const getClub = <ThrowOnError extends boolean = true>(options: Options<GetClubData, ThrowOnError>) => (options.client ?? client).get<GetClubResponses, GetClubErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}',
    ...options
});

/**
 * Update Club
 */
export const updateClub = <ThrowOnError extends boolean = true>(options: Options<UpdateClubData, ThrowOnError>) => (options.client ?? client).patch<UpdateClubResponses, UpdateClubErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Club Call
 */
export const getClubCall = <ThrowOnError extends boolean = true>(options: Options<GetClubCallData, ThrowOnError>) => (options.client ?? client).get<GetClubCallResponses, GetClubCallErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/call',
    ...options
});

/**
 * Start Club Call
 */
export const startClubCall = <ThrowOnError extends boolean = true>(options: Options<StartClubCallData, ThrowOnError>) => (options.client ?? client).put<StartClubCallResponses, StartClubCallErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/call',
    ...options
});

/**
 * List Club Events
 */
export const listClubEvents = <ThrowOnError extends boolean = true>(options: Options<ListClubEventsData, ThrowOnError>) => (options.client ?? client).get<ListClubEventsResponses, ListClubEventsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/events',
    ...options
});

/**
 * Create Event
 */
export const createEvent = <ThrowOnError extends boolean = true>(options: Options<CreateEventData, ThrowOnError>) => (options.client ?? client).post<CreateEventResponses, CreateEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/events',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Revoke Club Invitation
 */
export const revokeClubInvitation = <ThrowOnError extends boolean = true>(options: Options<RevokeClubInvitationData, ThrowOnError>) => (options.client ?? client).delete<RevokeClubInvitationResponses, RevokeClubInvitationErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/invitation',
    ...options
});

/**
 * Get Club Invitation
 */
export const getClubInvitation = <ThrowOnError extends boolean = true>(options: Options<GetClubInvitationData, ThrowOnError>) => (options.client ?? client).get<GetClubInvitationResponses, GetClubInvitationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/invitation',
    ...options
});

/**
 * Create Club Invitation
 */
export const createClubInvitation = <ThrowOnError extends boolean = true>(options: Options<CreateClubInvitationData, ThrowOnError>) => (options.client ?? client).put<CreateClubInvitationResponses, CreateClubInvitationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/invitation',
    ...options
});

/**
 * Decide Join Requests
 */
export const decideJoinRequests = <ThrowOnError extends boolean = true>(options: Options<DecideJoinRequestsData, ThrowOnError>) => (options.client ?? client).post<DecideJoinRequestsResponses, DecideJoinRequestsErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/join-decisions',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Club Members
 */
export const listClubMembers = <ThrowOnError extends boolean = true>(options: Options<ListClubMembersData, ThrowOnError>) => (options.client ?? client).get<ListClubMembersResponses, ListClubMembersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/members',
    ...options
});

/**
 * Remove Club Member
 */
export const removeClubMember = <ThrowOnError extends boolean = true>(options: Options<RemoveClubMemberData, ThrowOnError>) => (options.client ?? client).delete<RemoveClubMemberResponses, RemoveClubMemberErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/members/{userId}',
    ...options
});

/**
 * Update Club Member
 */
export const updateClubMember = <ThrowOnError extends boolean = true>(options: Options<UpdateClubMemberData, ThrowOnError>) => (options.client ?? client).patch<UpdateClubMemberResponses, UpdateClubMemberErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/members/{userId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Leave Club
 */
export const leaveClub = <ThrowOnError extends boolean = true>(options: Options<LeaveClubData, ThrowOnError>) => (options.client ?? client).delete<LeaveClubResponses, LeaveClubErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/membership',
    ...options
});

/**
 * Join Club
 */
export const joinClub = <ThrowOnError extends boolean = true>(options: Options<JoinClubData, ThrowOnError>) => (options.client ?? client).put<JoinClubResponses, JoinClubErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/membership',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Managed Members
 */
export const listManagedMembers = <ThrowOnError extends boolean = true>(options: Options<ListManagedMembersData, ThrowOnError>) => (options.client ?? client).get<ListManagedMembersResponses, ListManagedMembersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/memberships',
    ...options
});

/**
 * Create Poll
 */
export const createPoll = <ThrowOnError extends boolean = true>(options: Options<CreatePollData, ThrowOnError>) => (options.client ?? client).post<CreatePollResponses, CreatePollErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/polls',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Club Posts
 */
export const listClubPosts = <ThrowOnError extends boolean = true>(options: Options<ListClubPostsData, ThrowOnError>) => (options.client ?? client).get<ListClubPostsResponses, ListClubPostsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/posts',
    ...options
});

/**
 * List Club Readings
 */
export const listClubReadings = <ThrowOnError extends boolean = true>(options: Options<ListClubReadingsData, ThrowOnError>) => (options.client ?? client).get<ListClubReadingsResponses, ListClubReadingsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/readings',
    ...options
});

/**
 * Start Reading
 */
export const startReading = <ThrowOnError extends boolean = true>(options: Options<StartReadingData, ThrowOnError>) => (options.client ?? client).post<StartReadingResponses, StartReadingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/readings',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Club Video Ticket
 */
export const createClubVideoTicket = <ThrowOnError extends boolean = true>(options: Options<CreateClubVideoTicketData, ThrowOnError>) => (options.client ?? client).post<CreateClubVideoTicketResponses, CreateClubVideoTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/video-tickets',
    ...options
});

/**
 * Delete Comment
 */
export const deleteComment = <ThrowOnError extends boolean = true>(options: Options<DeleteCommentData, ThrowOnError>) => (options.client ?? client).delete<DeleteCommentResponses, DeleteCommentErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/comments/{commentId}',
    ...options
});

/**
 * Update Comment
 */
export const updateComment = <ThrowOnError extends boolean = true>(options: Options<UpdateCommentData, ThrowOnError>) => (options.client ?? client).patch<UpdateCommentResponses, UpdateCommentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/comments/{commentId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Contributor Works
 */
export const listContributorWorks = <ThrowOnError extends boolean = true>(options: Options<ListContributorWorksData, ThrowOnError>) => (options.client ?? client).get<ListContributorWorksResponses, ListContributorWorksErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/contributor-works',
    ...options
});

/**
 * List Conversations
 */
export const listConversations = <ThrowOnError extends boolean = true>(options?: Options<ListConversationsData, ThrowOnError>) => (options?.client ?? client).get<ListConversationsResponses, ListConversationsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations',
    ...options
});

/**
 * Start Conversation
 */
export const startConversation = <ThrowOnError extends boolean = true>(options?: Options<StartConversationData, ThrowOnError>) => (options?.client ?? client).post<StartConversationResponses, StartConversationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Delete Conversation
 */
export const deleteConversation = <ThrowOnError extends boolean = true>(options: Options<DeleteConversationData, ThrowOnError>) => (options.client ?? client).delete<DeleteConversationResponses, DeleteConversationErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations/{conversationId}',
    ...options
});

/**
 * Get Conversation
 */
export const getConversation = <ThrowOnError extends boolean = true>(options: Options<GetConversationData, ThrowOnError>) => (options.client ?? client).get<GetConversationResponses, GetConversationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations/{conversationId}',
    ...options
});

/**
 * Accept Conversation
 */
export const acceptConversation = <ThrowOnError extends boolean = true>(options: Options<AcceptConversationData, ThrowOnError>) => (options.client ?? client).put<AcceptConversationResponses, AcceptConversationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/conversations/{conversationId}/acceptance',
    ...options
});

/**
 * Register Device
 */
export const registerDevice = <ThrowOnError extends boolean = true>(options?: Options<RegisterDeviceData, ThrowOnError>) => (options?.client ?? client).post<RegisterDeviceResponses, RegisterDeviceErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/devices',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Get Discover Feed
 */
export const getDiscoverFeed = <ThrowOnError extends boolean = true>(options?: Options<GetDiscoverFeedData, ThrowOnError>) => (options?.client ?? client).get<GetDiscoverFeedResponses, GetDiscoverFeedErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/discover',
    ...options
});

/**
 * Get Event
 */
export const getEvent = <ThrowOnError extends boolean = true>(options: Options<GetEventData, ThrowOnError>) => (options.client ?? client).get<GetEventResponses, GetEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/events/{eventId}',
    ...options
});

/**
 * Update Event
 */
export const updateEvent = <ThrowOnError extends boolean = true>(options: Options<UpdateEventData, ThrowOnError>) => (options.client ?? client).patch<UpdateEventResponses, UpdateEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/events/{eventId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Event Attendees
 */
export const listEventAttendees = <ThrowOnError extends boolean = true>(options: Options<ListEventAttendeesData, ThrowOnError>) => (options.client ?? client).get<ListEventAttendeesResponses, ListEventAttendeesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/events/{eventId}/attendees',
    ...options
});

/**
 * Get Event Calendar
 */
export const getEventCalendar = <ThrowOnError extends boolean = true>(options: Options<GetEventCalendarData, ThrowOnError>) => (options.client ?? client).get<GetEventCalendarResponses, GetEventCalendarErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/events/{eventId}/calendar',
    ...options
});

/**
 * Cancel Event
 */
export const cancelEvent = <ThrowOnError extends boolean = true>(options: Options<CancelEventData, ThrowOnError>) => (options.client ?? client).put<CancelEventResponses, CancelEventErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/events/{eventId}/cancellation',
    ...options
});

/**
 * Set Rsvp
 */
export const setRsvp = <ThrowOnError extends boolean = true>(options: Options<SetRsvpData, ThrowOnError>) => (options.client ?? client).put<SetRsvpResponses, SetRsvpErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/events/{eventId}/rsvp',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Event Video Ticket
 */
export const createEventVideoTicket = <ThrowOnError extends boolean = true>(options: Options<CreateEventVideoTicketData, ThrowOnError>) => (options.client ?? client).post<CreateEventVideoTicketResponses, CreateEventVideoTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/events/{eventId}/video-tickets',
    ...options
});

/**
 * Leave Waitlist
 */
export const leaveWaitlist = <ThrowOnError extends boolean = true>(options: Options<LeaveWaitlistData, ThrowOnError>) => (options.client ?? client).delete<LeaveWaitlistResponses, LeaveWaitlistErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/events/{eventId}/waitlist',
    ...options
});

/**
 * Join Waitlist
 */
export const joinWaitlist = <ThrowOnError extends boolean = true>(options: Options<JoinWaitlistData, ThrowOnError>) => (options.client ?? client).put<JoinWaitlistResponses, JoinWaitlistErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/events/{eventId}/waitlist',
    ...options
});

/**
 * Get Feed
 */
export const getFeed = <ThrowOnError extends boolean = true>(options?: Options<GetFeedData, ThrowOnError>) => (options?.client ?? client).get<GetFeedResponses, GetFeedErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/feed',
    ...options
});

/**
 * Get Flagged Terms
 */
export const getFlaggedTerms = <ThrowOnError extends boolean = true>(options?: Options<GetFlaggedTermsData, ThrowOnError>) => (options?.client ?? client).get<GetFlaggedTermsResponses, GetFlaggedTermsErrors, ThrowOnError>({
    responseType: 'json',
    url: '/flagged-terms',
    ...options
});

/**
 * Check Liveness
 */
export const checkLiveness = <ThrowOnError extends boolean = true>(options?: Options<CheckLivenessData, ThrowOnError>) => (options?.client ?? client).get<CheckLivenessResponses, CheckLivenessErrors, ThrowOnError>({ url: '/health', ...options });

/**
 * Get Inviting Club
 */
export const getInvitingClub = <ThrowOnError extends boolean = true>(options: Options<GetInvitingClubData, ThrowOnError>) => (options.client ?? client).get<GetInvitingClubResponses, GetInvitingClubErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/invitations/{code}',
    ...options
});

/**
 * Accept Invitation
 */
export const acceptInvitation = <ThrowOnError extends boolean = true>(options: Options<AcceptInvitationData, ThrowOnError>) => (options.client ?? client).put<AcceptInvitationResponses, AcceptInvitationErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/invitations/{code}/acceptance',
    ...options
});

/**
 * Delete Account
 */
export const deleteAccount = <ThrowOnError extends boolean = true>(options?: Options<DeleteAccountData, ThrowOnError>) => (options?.client ?? client).delete<DeleteAccountResponses, DeleteAccountErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Get Current User
 */
export const getCurrentUser = <ThrowOnError extends boolean = true>(options?: Options<GetCurrentUserData, ThrowOnError>) => (options?.client ?? client).get<GetCurrentUserResponses, GetCurrentUserErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options
});

/**
 * Update Current User
 */
export const updateCurrentUser = <ThrowOnError extends boolean = true>(options?: Options<UpdateCurrentUserData, ThrowOnError>) => (options?.client ?? client).patch<UpdateCurrentUserResponses, UpdateCurrentUserErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * List Blocked Users
 */
export const listBlockedUsers = <ThrowOnError extends boolean = true>(options?: Options<ListBlockedUsersData, ThrowOnError>) => (options?.client ?? client).get<ListBlockedUsersResponses, ListBlockedUsersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/blocks',
    ...options
});

/**
 * List Own Clubs
 */
export const listOwnClubs = <ThrowOnError extends boolean = true>(options?: Options<ListOwnClubsData, ThrowOnError>) => (options?.client ?? client).get<ListOwnClubsResponses, ListOwnClubsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/clubs',
    ...options
});

/**
 * Change Email
 */
export const changeEmail = <ThrowOnError extends boolean = true>(options?: Options<ChangeEmailData, ThrowOnError>) => (options?.client ?? client).put<ChangeEmailResponses, ChangeEmailErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/email',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Send Email Change Code
 */
export const sendEmailChangeCode = <ThrowOnError extends boolean = true>(options?: Options<SendEmailChangeCodeData, ThrowOnError>) => (options?.client ?? client).post<SendEmailChangeCodeResponses, SendEmailChangeCodeErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/email-change-codes',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Verify Email
 */
export const verifyEmail = <ThrowOnError extends boolean = true>(options?: Options<VerifyEmailData, ThrowOnError>) => (options?.client ?? client).put<VerifyEmailResponses, VerifyEmailErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/email-verification',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Send Email Verification Code
 */
export const sendEmailVerificationCode = <ThrowOnError extends boolean = true>(options?: Options<SendEmailVerificationCodeData, ThrowOnError>) => (options?.client ?? client).post<SendEmailVerificationCodeResponses, SendEmailVerificationCodeErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/email-verification-codes',
    ...options
});

/**
 * List Own Events
 */
export const listOwnEvents = <ThrowOnError extends boolean = true>(options?: Options<ListOwnEventsData, ThrowOnError>) => (options?.client ?? client).get<ListOwnEventsResponses, ListOwnEventsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/events',
    ...options
});

/**
 * Export Account
 */
export const exportAccount = <ThrowOnError extends boolean = true>(options?: Options<ExportAccountData, ThrowOnError>) => (options?.client ?? client).get<ExportAccountResponses, ExportAccountErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/export',
    ...options
});

/**
 * Get Notification Settings
 */
export const getNotificationSettings = <ThrowOnError extends boolean = true>(options?: Options<GetNotificationSettingsData, ThrowOnError>) => (options?.client ?? client).get<GetNotificationSettingsResponses, GetNotificationSettingsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/notification-settings',
    ...options
});

/**
 * Set Notification Setting
 */
export const setNotificationSetting = <ThrowOnError extends boolean = true>(options?: Options<SetNotificationSettingData, ThrowOnError>) => (options?.client ?? client).put<SetNotificationSettingResponses, SetNotificationSettingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/notification-settings',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Revoke Other Sessions
 */
export const revokeOtherSessions = <ThrowOnError extends boolean = true>(options?: Options<RevokeOtherSessionsData, ThrowOnError>) => (options?.client ?? client).delete<RevokeOtherSessionsResponses, RevokeOtherSessionsErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/other-sessions',
    ...options
});

/**
 * Change Password
 */
export const changePassword = <ThrowOnError extends boolean = true>(options?: Options<ChangePasswordData, ThrowOnError>) => (options?.client ?? client).put<ChangePasswordResponses, ChangePasswordErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/password',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Accept Rules
 */
export const acceptRules = <ThrowOnError extends boolean = true>(options?: Options<AcceptRulesData, ThrowOnError>) => (options?.client ?? client).put<AcceptRulesResponses, AcceptRulesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/rules-acceptance',
    ...options
});

/**
 * List Own Sanctions
 */
export const listOwnSanctions = <ThrowOnError extends boolean = true>(options?: Options<ListOwnSanctionsData, ThrowOnError>) => (options?.client ?? client).get<ListOwnSanctionsResponses, ListOwnSanctionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/sanctions',
    ...options
});

/**
 * Appeal Sanction
 */
export const appealSanction = <ThrowOnError extends boolean = true>(options: Options<AppealSanctionData, ThrowOnError>) => (options.client ?? client).put<AppealSanctionResponses, AppealSanctionErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/sanctions/{sanctionId}/appeal',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Upload Media
 */
export const uploadMedia = <ThrowOnError extends boolean = true>(options?: Options<UploadMediaData, ThrowOnError>) => (options?.client ?? client).post<UploadMediaResponses, UploadMediaErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/media',
    ...options,
    headers: {
        'Content-Type': null,
        ...options?.headers
    }
});

/**
 * Download Media
 */
export const downloadMedia = <ThrowOnError extends boolean = true>(options: Options<DownloadMediaData, ThrowOnError>) => (options.client ?? client).get<DownloadMediaResponses, DownloadMediaErrors, ThrowOnError>({
    responseType: 'blob',
    url: '/media/{key}',
    ...options
});

/**
 * List Message Reactions
 */
export const listMessageReactions = <ThrowOnError extends boolean = true>(options: Options<ListMessageReactionsData, ThrowOnError>) => (options.client ?? client).get<ListMessageReactionsResponses, ListMessageReactionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/messages/{messageId}/reactions',
    ...options
});

/**
 * List Appeals
 */
export const listAppeals = <ThrowOnError extends boolean = true>(options?: Options<ListAppealsData, ThrowOnError>) => (options?.client ?? client).get<ListAppealsResponses, ListAppealsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/appeals',
    ...options
});

/**
 * List Audit Entries
 */
export const listAuditEntries = <ThrowOnError extends boolean = true>(options?: Options<ListAuditEntriesData, ThrowOnError>) => (options?.client ?? client).get<ListAuditEntriesResponses, ListAuditEntriesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/audit-entries',
    ...options
});

/**
 * Search Catalog
 */
export const searchCatalog = <ThrowOnError extends boolean = true>(options?: Options<SearchCatalogData, ThrowOnError>) => (options?.client ?? client).get<SearchCatalogResponses, SearchCatalogErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books',
    ...options
});

/**
 * Create Book
 */
export const createBook = <ThrowOnError extends boolean = true>(options?: Options<CreateBookData, ThrowOnError>) => (options?.client ?? client).post<CreateBookResponses, CreateBookErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * List Book Corrections
 */
export const listBookCorrections = <ThrowOnError extends boolean = true>(options?: Options<ListBookCorrectionsData, ThrowOnError>) => (options?.client ?? client).get<ListBookCorrectionsResponses, ListBookCorrectionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books/corrections',
    ...options
});

/**
 * Decide Book Correction
 */
export const decideBookCorrection = <ThrowOnError extends boolean = true>(options: Options<DecideBookCorrectionData, ThrowOnError>) => (options.client ?? client).put<DecideBookCorrectionResponses, DecideBookCorrectionErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books/corrections/{correctionId}/decision',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Count Catalog Queue
 */
export const countCatalogQueue = <ThrowOnError extends boolean = true>(options?: Options<CountCatalogQueueData, ThrowOnError>) => (options?.client ?? client).get<CountCatalogQueueResponses, CountCatalogQueueErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books/queue-counts',
    ...options
});

/**
 * List Book Suggestions
 */
export const listBookSuggestions = <ThrowOnError extends boolean = true>(options?: Options<ListBookSuggestionsData, ThrowOnError>) => (options?.client ?? client).get<ListBookSuggestionsResponses, ListBookSuggestionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books/suggestions',
    ...options
});

/**
 * Decide Book Suggestions
 */
export const decideBookSuggestions = <ThrowOnError extends boolean = true>(options?: Options<DecideBookSuggestionsData, ThrowOnError>) => (options?.client ?? client).put<DecideBookSuggestionsResponses, DecideBookSuggestionsErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books/suggestions/decision',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Update Book
 */
export const updateBook = <ThrowOnError extends boolean = true>(options: Options<UpdateBookData, ThrowOnError>) => (options.client ?? client).patch<UpdateBookResponses, UpdateBookErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books/{bookId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Merge Book
 */
export const mergeBook = <ThrowOnError extends boolean = true>(options: Options<MergeBookData, ThrowOnError>) => (options.client ?? client).put<MergeBookResponses, MergeBookErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books/{bookId}/merge',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Split Edition
 */
export const splitEdition = <ThrowOnError extends boolean = true>(options: Options<SplitEditionData, ThrowOnError>) => (options.client ?? client).delete<SplitEditionResponses, SplitEditionErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books/{bookId}/work',
    ...options
});

/**
 * Join Works
 */
export const joinWorks = <ThrowOnError extends boolean = true>(options: Options<JoinWorksData, ThrowOnError>) => (options.client ?? client).put<JoinWorksResponses, JoinWorksErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/books/{bookId}/work',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Count Moderation Queue
 */
export const countModerationQueue = <ThrowOnError extends boolean = true>(options?: Options<CountModerationQueueData, ThrowOnError>) => (options?.client ?? client).get<CountModerationQueueResponses, CountModerationQueueErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/queue-counts',
    ...options
});

/**
 * List Report Groups
 */
export const listReportGroups = <ThrowOnError extends boolean = true>(options?: Options<ListReportGroupsData, ThrowOnError>) => (options?.client ?? client).get<ListReportGroupsResponses, ListReportGroupsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/report-groups',
    ...options
});

/**
 * Get Report Group
 */
export const getReportGroup = <ThrowOnError extends boolean = true>(options: Options<GetReportGroupData, ThrowOnError>) => (options.client ?? client).get<GetReportGroupResponses, GetReportGroupErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/report-groups/{groupId}',
    ...options
});

/**
 * Decide Report Group
 */
export const decideReportGroup = <ThrowOnError extends boolean = true>(options: Options<DecideReportGroupData, ThrowOnError>) => (options.client ?? client).put<DecideReportGroupResponses, DecideReportGroupErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/report-groups/{groupId}/decision',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Group Reports
 */
export const listGroupReports = <ThrowOnError extends boolean = true>(options: Options<ListGroupReportsData, ThrowOnError>) => (options.client ?? client).get<ListGroupReportsResponses, ListGroupReportsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/report-groups/{groupId}/reports',
    ...options
});

/**
 * Reject Appeal
 */
export const rejectAppeal = <ThrowOnError extends boolean = true>(options: Options<RejectAppealData, ThrowOnError>) => (options.client ?? client).put<RejectAppealResponses, RejectAppealErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/sanctions/{sanctionId}/appeal-rejection',
    ...options
});

/**
 * Reverse Sanction
 */
export const reverseSanction = <ThrowOnError extends boolean = true>(options: Options<ReverseSanctionData, ThrowOnError>) => (options.client ?? client).put<ReverseSanctionResponses, ReverseSanctionErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/sanctions/{sanctionId}/reversal',
    ...options
});

/**
 * Delete Flagged Term
 */
export const deleteFlaggedTerm = <ThrowOnError extends boolean = true>(options: Options<DeleteFlaggedTermData, ThrowOnError>) => (options.client ?? client).delete<DeleteFlaggedTermResponses, DeleteFlaggedTermErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/terms',
    ...options
});

/**
 * Add Flagged Term
 */
export const addFlaggedTerm = <ThrowOnError extends boolean = true>(options?: Options<AddFlaggedTermData, ThrowOnError>) => (options?.client ?? client).post<AddFlaggedTermResponses, AddFlaggedTermErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/terms',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * List User Sanctions
 */
export const listUserSanctions = <ThrowOnError extends boolean = true>(options: Options<ListUserSanctionsData, ThrowOnError>) => (options.client ?? client).get<ListUserSanctionsResponses, ListUserSanctionsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/moderation/users/{userId}/sanctions',
    ...options
});

/**
 * Delete Note Reply
 */
export const deleteNoteReply = <ThrowOnError extends boolean = true>(options: Options<DeleteNoteReplyData, ThrowOnError>) => (options.client ?? client).delete<DeleteNoteReplyResponses, DeleteNoteReplyErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/note-replies/{replyId}',
    ...options
});

/**
 * Update Note Reply
 */
export const updateNoteReply = <ThrowOnError extends boolean = true>(options: Options<UpdateNoteReplyData, ThrowOnError>) => (options.client ?? client).patch<UpdateNoteReplyResponses, UpdateNoteReplyErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/note-replies/{replyId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Note
 */
export const deleteNote = <ThrowOnError extends boolean = true>(options: Options<DeleteNoteData, ThrowOnError>) => (options.client ?? client).delete<DeleteNoteResponses, DeleteNoteErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notes/{noteId}',
    ...options
});

/**
 * Get Note
 */
export const getNote = <ThrowOnError extends boolean = true>(options: Options<GetNoteData, ThrowOnError>) => (options.client ?? client).get<GetNoteResponses, GetNoteErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notes/{noteId}',
    ...options
});

/**
 * Update Note
 */
export const updateNote = <ThrowOnError extends boolean = true>(options: Options<UpdateNoteData, ThrowOnError>) => (options.client ?? client).patch<UpdateNoteResponses, UpdateNoteErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notes/{noteId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Note Replies
 */
export const listNoteReplies = <ThrowOnError extends boolean = true>(options: Options<ListNoteRepliesData, ThrowOnError>) => (options.client ?? client).get<ListNoteRepliesResponses, ListNoteRepliesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notes/{noteId}/replies',
    ...options
});

/**
 * Create Note Reply
 */
export const createNoteReply = <ThrowOnError extends boolean = true>(options: Options<CreateNoteReplyData, ThrowOnError>) => (options.client ?? client).post<CreateNoteReplyResponses, CreateNoteReplyErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notes/{noteId}/replies',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Notifications
 */
export const listNotifications = <ThrowOnError extends boolean = true>(options?: Options<ListNotificationsData, ThrowOnError>) => (options?.client ?? client).get<ListNotificationsResponses, ListNotificationsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications',
    ...options
});

/**
 * Mark Notifications Read
 */
export const markNotificationsRead = <ThrowOnError extends boolean = true>(options?: Options<MarkNotificationsReadData, ThrowOnError>) => (options?.client ?? client).put<MarkNotificationsReadResponses, MarkNotificationsReadErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications/read-marker',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Count Unread Notifications
 */
export const countUnreadNotifications = <ThrowOnError extends boolean = true>(options?: Options<CountUnreadNotificationsData, ThrowOnError>) => (options?.client ?? client).get<CountUnreadNotificationsResponses, CountUnreadNotificationsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/notifications/unread-count',
    ...options
});

/**
 * Close Poll
 */
export const closePoll = <ThrowOnError extends boolean = true>(options: Options<ClosePollData, ThrowOnError>) => (options.client ?? client).put<ClosePollResponses, ClosePollErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/polls/{pollId}/closure',
    ...options
});

/**
 * Nominate Poll Option
 */
export const nominatePollOption = <ThrowOnError extends boolean = true>(options: Options<NominatePollOptionData, ThrowOnError>) => (options.client ?? client).post<NominatePollOptionResponses, NominatePollOptionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/polls/{pollId}/options',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Withdraw Poll Option
 */
export const withdrawPollOption = <ThrowOnError extends boolean = true>(options: Options<WithdrawPollOptionData, ThrowOnError>) => (options.client ?? client).delete<WithdrawPollOptionResponses, WithdrawPollOptionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/polls/{pollId}/options/{optionId}',
    ...options
});

/**
 * Set Poll Votes
 */
export const setPollVotes = <ThrowOnError extends boolean = true>(options: Options<SetPollVotesData, ThrowOnError>) => (options.client ?? client).put<SetPollVotesResponses, SetPollVotesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/polls/{pollId}/votes',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Break Poll Tie
 */
export const breakPollTie = <ThrowOnError extends boolean = true>(options: Options<BreakPollTieData, ThrowOnError>) => (options.client ?? client).put<BreakPollTieResponses, BreakPollTieErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/polls/{pollId}/winner',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Post
 */
export const createPost = <ThrowOnError extends boolean = true>(options: Options<CreatePostData, ThrowOnError>) => (options.client ?? client).post<CreatePostResponses, CreatePostErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Post
 */
export const deletePost = <ThrowOnError extends boolean = true>(options: Options<DeletePostData, ThrowOnError>) => (options.client ?? client).delete<DeletePostResponses, DeletePostErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}',
    ...options
});

/**
 * Get Post
 */
export const getPost = <ThrowOnError extends boolean = true>(options: Options<GetPostData, ThrowOnError>) => (options.client ?? client).get<GetPostResponses, GetPostErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}',
    ...options
});

/**
 * Update Post
 */
export const updatePost = <ThrowOnError extends boolean = true>(options: Options<UpdatePostData, ThrowOnError>) => (options.client ?? client).patch<UpdatePostResponses, UpdatePostErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Comments
 */
export const listComments = <ThrowOnError extends boolean = true>(options: Options<ListCommentsData, ThrowOnError>) => (options.client ?? client).get<ListCommentsResponses, ListCommentsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/comments',
    ...options
});

/**
 * Create Comment
 */
export const createComment = <ThrowOnError extends boolean = true>(options: Options<CreateCommentData, ThrowOnError>) => (options.client ?? client).post<CreateCommentResponses, CreateCommentErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/comments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Unlike Post
 */
export const unlikePost = <ThrowOnError extends boolean = true>(options: Options<UnlikePostData, ThrowOnError>) => (options.client ?? client).delete<UnlikePostResponses, UnlikePostErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/like',
    ...options
});

/**
 * Like Post
 */
export const likePost = <ThrowOnError extends boolean = true>(options: Options<LikePostData, ThrowOnError>) => (options.client ?? client).put<LikePostResponses, LikePostErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/posts/{postId}/like',
    ...options
});

/**
 * Delete Reading
 */
export const deleteReading = <ThrowOnError extends boolean = true>(options: Options<DeleteReadingData, ThrowOnError>) => (options.client ?? client).delete<DeleteReadingResponses, DeleteReadingErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/readings/{readingId}',
    ...options
});

/**
 * Get Reading
 */
export const getReading = <ThrowOnError extends boolean = true>(options: Options<GetReadingData, ThrowOnError>) => (options.client ?? client).get<GetReadingResponses, GetReadingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/readings/{readingId}',
    ...options
});

/**
 * List Checkpoints
 */
export const listCheckpoints = <ThrowOnError extends boolean = true>(options: Options<ListCheckpointsData, ThrowOnError>) => (options.client ?? client).get<ListCheckpointsResponses, ListCheckpointsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/readings/{readingId}/checkpoints',
    ...options
});

/**
 * Create Checkpoint
 */
export const createCheckpoint = <ThrowOnError extends boolean = true>(options: Options<CreateCheckpointData, ThrowOnError>) => (options.client ?? client).post<CreateCheckpointResponses, CreateCheckpointErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/readings/{readingId}/checkpoints',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Delete Checkpoint
 */
export const deleteCheckpoint = <ThrowOnError extends boolean = true>(options: Options<DeleteCheckpointData, ThrowOnError>) => (options.client ?? client).delete<DeleteCheckpointResponses, DeleteCheckpointErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/readings/{readingId}/checkpoints/{checkpointId}',
    ...options
});

/**
 * Update Checkpoint
 */
export const updateCheckpoint = <ThrowOnError extends boolean = true>(options: Options<UpdateCheckpointData, ThrowOnError>) => (options.client ?? client).patch<UpdateCheckpointResponses, UpdateCheckpointErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/readings/{readingId}/checkpoints/{checkpointId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Finish Reading
 */
export const finishReading = <ThrowOnError extends boolean = true>(options: Options<FinishReadingData, ThrowOnError>) => (options.client ?? client).put<FinishReadingResponses, FinishReadingErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/readings/{readingId}/completion',
    ...options
});

/**
 * List Notes
 */
export const listNotes = <ThrowOnError extends boolean = true>(options: Options<ListNotesData, ThrowOnError>) => (options.client ?? client).get<ListNotesResponses, ListNotesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/readings/{readingId}/notes',
    ...options
});

/**
 * Create Note
 */
export const createNote = <ThrowOnError extends boolean = true>(options: Options<CreateNoteData, ThrowOnError>) => (options.client ?? client).post<CreateNoteResponses, CreateNoteErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/readings/{readingId}/notes',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Report
 */
export const createReport = <ThrowOnError extends boolean = true>(options?: Options<CreateReportData, ThrowOnError>) => (options?.client ?? client).post<CreateReportResponses, CreateReportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Get Reportable User
 */
export const getReportableUser = <ThrowOnError extends boolean = true>(options: Options<GetReportableUserData, ThrowOnError>) => (options.client ?? client).get<GetReportableUserResponses, GetReportableUserErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/reports/user-lookup',
    ...options
});

/**
 * Export Shelf
 */
export const exportShelf = <ThrowOnError extends boolean = true>(options?: Options<ExportShelfData, ThrowOnError>) => (options?.client ?? client).get<ExportShelfResponses, ExportShelfErrors, ThrowOnError>({
    responseType: 'text',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf-export',
    ...options
});

/**
 * List Shelf Imports
 */
export const listShelfImports = <ThrowOnError extends boolean = true>(options?: Options<ListShelfImportsData, ThrowOnError>) => (options?.client ?? client).get<ListShelfImportsResponses, ListShelfImportsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf-imports',
    ...options
});

/**
 * Create Shelf Import
 */
export const createShelfImport = <ThrowOnError extends boolean = true>(options?: Options<CreateShelfImportData, ThrowOnError>) => (options?.client ?? client).post<CreateShelfImportResponses, CreateShelfImportErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf-imports',
    ...options,
    headers: {
        'Content-Type': null,
        ...options?.headers
    }
});

/**
 * Create Isbn Import
 */
export const createIsbnImport = <ThrowOnError extends boolean = true>(options?: Options<CreateIsbnImportData, ThrowOnError>) => (options?.client ?? client).post<CreateIsbnImportResponses, CreateIsbnImportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf-imports/isbns',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

/**
 * Delete Shelf Import
 */
export const deleteShelfImport = <ThrowOnError extends boolean = true>(options: Options<DeleteShelfImportData, ThrowOnError>) => (options.client ?? client).delete<DeleteShelfImportResponses, DeleteShelfImportErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf-imports/{importId}',
    ...options
});

/**
 * Get Shelf Import
 */
export const getShelfImport = <ThrowOnError extends boolean = true>(options: Options<GetShelfImportData, ThrowOnError>) => (options.client ?? client).get<GetShelfImportResponses, GetShelfImportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf-imports/{importId}',
    ...options
});

/**
 * Confirm Shelf Import
 */
export const confirmShelfImport = <ThrowOnError extends boolean = true>(options: Options<ConfirmShelfImportData, ThrowOnError>) => (options.client ?? client).put<ConfirmShelfImportResponses, ConfirmShelfImportErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf-imports/{importId}/confirmation',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * List Shelf Import Rows
 */
export const listShelfImportRows = <ThrowOnError extends boolean = true>(options: Options<ListShelfImportRowsData, ThrowOnError>) => (options.client ?? client).get<ListShelfImportRowsResponses, ListShelfImportRowsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf-imports/{importId}/rows',
    ...options
});

/**
 * Set Shelf Import Row Book
 */
export const setShelfImportRowBook = <ThrowOnError extends boolean = true>(options: Options<SetShelfImportRowBookData, ThrowOnError>) => (options.client ?? client).put<SetShelfImportRowBookResponses, SetShelfImportRowBookErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf-imports/{importId}/rows/{rowId}/book',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Remove Shelf Entry
 */
export const removeShelfEntry = <ThrowOnError extends boolean = true>(options: Options<RemoveShelfEntryData, ThrowOnError>) => (options.client ?? client).delete<RemoveShelfEntryResponses, RemoveShelfEntryErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf/{bookId}',
    ...options
});

/**
 * Set Shelf Entry
 */
export const setShelfEntry = <ThrowOnError extends boolean = true>(options: Options<SetShelfEntryData, ThrowOnError>) => (options.client ?? client).put<SetShelfEntryResponses, SetShelfEntryErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf/{bookId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Switch Shelf Edition
 */
export const switchShelfEdition = <ThrowOnError extends boolean = true>(options: Options<SwitchShelfEditionData, ThrowOnError>) => (options.client ?? client).put<SwitchShelfEditionResponses, SwitchShelfEditionErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/shelf/{bookId}/edition',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Get Profile By Handle
 */
export const getProfileByHandle = <ThrowOnError extends boolean = true>(options: Options<GetProfileByHandleData, ThrowOnError>) => (options.client ?? client).get<GetProfileByHandleResponses, GetProfileByHandleErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/user-lookup',
    ...options
});

/**
 * List Suggested Users
 */
export const listSuggestedUsers = <ThrowOnError extends boolean = true>(options?: Options<ListSuggestedUsersData, ThrowOnError>) => (options?.client ?? client).get<ListSuggestedUsersResponses, ListSuggestedUsersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/user-suggestions',
    ...options
});

/**
 * Search Users
 */
export const searchUsers = <ThrowOnError extends boolean = true>(options?: Options<SearchUsersData, ThrowOnError>) => (options?.client ?? client).get<SearchUsersResponses, SearchUsersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users',
    ...options
});

/**
 * Get Profile
 */
export const getProfile = <ThrowOnError extends boolean = true>(options: Options<GetProfileData, ThrowOnError>) => (options.client ?? client).get<GetProfileResponses, GetProfileErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}',
    ...options
});

/**
 * Unblock User
 */
export const unblockUser = <ThrowOnError extends boolean = true>(options: Options<UnblockUserData, ThrowOnError>) => (options.client ?? client).delete<UnblockUserResponses, UnblockUserErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/block',
    ...options
});

/**
 * Block User
 */
export const blockUser = <ThrowOnError extends boolean = true>(options: Options<BlockUserData, ThrowOnError>) => (options.client ?? client).put<BlockUserResponses, BlockUserErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/block',
    ...options
});

/**
 * Unfollow User
 */
export const unfollowUser = <ThrowOnError extends boolean = true>(options: Options<UnfollowUserData, ThrowOnError>) => (options.client ?? client).delete<UnfollowUserResponses, UnfollowUserErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/follow',
    ...options
});

/**
 * Follow User
 */
export const followUser = <ThrowOnError extends boolean = true>(options: Options<FollowUserData, ThrowOnError>) => (options.client ?? client).put<FollowUserResponses, FollowUserErrors, ThrowOnError>({
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/follow',
    ...options
});

/**
 * List Followers
 */
export const listFollowers = <ThrowOnError extends boolean = true>(options: Options<ListFollowersData, ThrowOnError>) => (options.client ?? client).get<ListFollowersResponses, ListFollowersErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/followers',
    ...options
});

/**
 * List Followees
 */
export const listFollowees = <ThrowOnError extends boolean = true>(options: Options<ListFolloweesData, ThrowOnError>) => (options.client ?? client).get<ListFolloweesResponses, ListFolloweesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/following',
    ...options
});

/**
 * List User Posts
 */
export const listUserPosts = <ThrowOnError extends boolean = true>(options: Options<ListUserPostsData, ThrowOnError>) => (options.client ?? client).get<ListUserPostsResponses, ListUserPostsErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/posts',
    ...options
});

/**
 * List Shelf Entries
 */
export const listShelfEntries = <ThrowOnError extends boolean = true>(options: Options<ListShelfEntriesData, ThrowOnError>) => (options.client ?? client).get<ListShelfEntriesResponses, ListShelfEntriesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/shelf',
    ...options
});

/**
 * Count Shelf Entries
 */
export const countShelfEntries = <ThrowOnError extends boolean = true>(options: Options<CountShelfEntriesData, ThrowOnError>) => (options.client ?? client).get<CountShelfEntriesResponses, CountShelfEntriesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/users/{userId}/shelf-counts',
    ...options
});
