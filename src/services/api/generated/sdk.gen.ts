// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck: the client runtime refers to DOM types.

import type { Client, Options as Options2, TDataShape } from './client';
import { client } from './client.gen';
import type { AcceptRulesData, AcceptRulesErrors, AcceptRulesResponses, CheckLivenessData, CheckLivenessErrors, CheckLivenessResponses, CountUnreadNotificationsData, CountUnreadNotificationsErrors, CountUnreadNotificationsResponses, CreateClubVideoTicketData, CreateClubVideoTicketErrors, CreateClubVideoTicketResponses, CreateEventVideoTicketData, CreateEventVideoTicketErrors, CreateEventVideoTicketResponses, GetClubCallData, GetClubCallErrors, GetClubCallResponses, GetCurrentUserData, GetCurrentUserErrors, GetCurrentUserResponses, GetHandleAvailabilityData, GetHandleAvailabilityErrors, GetHandleAvailabilityResponses, GetNotificationSettingsData, GetNotificationSettingsErrors, GetNotificationSettingsResponses, ListNotificationsData, ListNotificationsErrors, ListNotificationsResponses, MarkNotificationsReadData, MarkNotificationsReadErrors, MarkNotificationsReadResponses, RegisterDeviceData, RegisterDeviceErrors, RegisterDeviceResponses, SetNotificationSettingData, SetNotificationSettingErrors, SetNotificationSettingResponses, SignInData, SignInErrors, SignInResponses, SignOutData, SignOutErrors, SignOutResponses, SignUpData, SignUpErrors, SignUpResponses, StartClubCallData, StartClubCallErrors, StartClubCallResponses, UpdateCurrentUserData, UpdateCurrentUserErrors, UpdateCurrentUserResponses } from './types.gen';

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
 * Create Club Video Ticket
 */
export const createClubVideoTicket = <ThrowOnError extends boolean = true>(options: Options<CreateClubVideoTicketData, ThrowOnError>) => (options.client ?? client).post<CreateClubVideoTicketResponses, CreateClubVideoTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/clubs/{clubId}/video-tickets',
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
 * Create Event Video Ticket
 */
export const createEventVideoTicket = <ThrowOnError extends boolean = true>(options: Options<CreateEventVideoTicketData, ThrowOnError>) => (options.client ?? client).post<CreateEventVideoTicketResponses, CreateEventVideoTicketErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/events/{eventId}/video-tickets',
    ...options
});

/**
 * Check Liveness
 */
export const checkLiveness = <ThrowOnError extends boolean = true>(options?: Options<CheckLivenessData, ThrowOnError>) => (options?.client ?? client).get<CheckLivenessResponses, CheckLivenessErrors, ThrowOnError>({ url: '/health', ...options });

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
 * Accept Rules
 */
export const acceptRules = <ThrowOnError extends boolean = true>(options?: Options<AcceptRulesData, ThrowOnError>) => (options?.client ?? client).put<AcceptRulesResponses, AcceptRulesErrors, ThrowOnError>({
    responseType: 'json',
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/me/rules-acceptance',
    ...options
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
