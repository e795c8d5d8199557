// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck: the client runtime refers to DOM types.

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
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
    [key: string]: unknown;
};

/**
 * ClientEvents
 *
 * What a client sends.
 */
export type ClientEvents = {
    [key: string]: unknown;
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

export type ErrorCode = 'account_suspended' | 'email_taken' | 'forbidden' | 'handle_taken' | 'internal_error' | 'invalid_credentials' | 'invalid_input' | 'media_not_found' | 'method_not_allowed' | 'not_found' | 'payload_too_large' | 'rate_limited' | 'rules_not_accepted' | 'service_unavailable' | 'unauthorized';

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
 * Locale
 */
export type Locale = 'tr' | 'en';

/**
 * ServerEvents
 *
 * What the server sends.
 */
export type ServerEvents = {
    [key: string]: unknown;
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
 * UserRole
 */
export type UserRole = 'reader' | 'moderator';

/**
 * UserStatus
 */
export type UserStatus = 'active' | 'suspended' | 'deleted';

/**
 * ClientEventResults
 *
 * The `data` of each client event's acknowledgement.
 */
export type ClientEventResultsWritable = {
    [key: string]: unknown;
};

/**
 * ClientEvents
 *
 * What a client sends.
 */
export type ClientEventsWritable = {
    [key: string]: unknown;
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
 * ServerEvents
 *
 * What the server sends.
 */
export type ServerEventsWritable = {
    [key: string]: unknown;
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
