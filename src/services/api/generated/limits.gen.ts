// Generated from server/openapi.json by `npm run generate:api`.
// @ts-nocheck: the client runtime refers to DOM types.

export const limits = {
    AppealRequest: {
        text: {
            maxLength: 1000,
            minLength: 1
        }
    },
    BookCorrectionRequest: {
        title: {
            maxLength: 500,
            minLength: 1
        },
        authors: {
            maxItems: 50,
            minItems: 1
        },
        isbn13: {
            maxLength: 30
        },
        originalTitle: {
            maxLength: 500,
            minLength: 1
        },
        translators: {
            maxItems: 50
        },
        publisher: {
            maxLength: 200,
            minLength: 1
        },
        year: {
            maximum: 2100,
            minimum: 1000
        },
        pages: {
            maximum: 50000,
            minimum: 1
        },
        description: {
            maxLength: 20000,
            minLength: 1
        },
        note: {
            maxLength: 1000
        }
    },
    ChangePasswordRequest: {
        password: {
            maxLength: 128,
            minLength: 1
        },
        newPassword: {
            maxLength: 128,
            minLength: 8
        }
    },
    CommentRequest: {
        text: {
            maxLength: 500,
            minLength: 1
        }
    },
    ConfirmCodeRequest: {
        code: {
            maxLength: 8,
            minLength: 8
        }
    },
    CreateBookRequest: {
        title: {
            maxLength: 500,
            minLength: 1
        },
        authors: {
            maxItems: 50,
            minItems: 1
        },
        isbn13: {
            maxLength: 30
        },
        originalTitle: {
            maxLength: 500,
            minLength: 1
        },
        translators: {
            maxItems: 50
        },
        publisher: {
            maxLength: 200,
            minLength: 1
        },
        year: {
            maximum: 2100,
            minimum: 1000
        },
        pages: {
            maximum: 50000,
            minimum: 1
        },
        description: {
            maxLength: 20000,
            minLength: 1
        },
        coverKey: {
            maxLength: 100,
            minLength: 1
        }
    },
    CreateCheckpointRequest: {
        page: {
            maximum: 50000,
            minimum: 1
        },
        label: {
            maxLength: 60
        }
    },
    CreateClubRequest: {
        name: {
            maxLength: 60,
            minLength: 3
        },
        description: {
            maxLength: 1000
        },
        coverKey: {
            maxLength: 100,
            minLength: 1
        },
        rules: {
            maxLength: 2000
        }
    },
    CreateNoteRequest: {
        page: {
            maximum: 50000,
            minimum: 1
        },
        text: {
            maxLength: 2000,
            minLength: 1
        },
        quotation: {
            maxLength: 500
        }
    },
    DeleteAccountRequest: {
        password: {
            maxLength: 128,
            minLength: 1
        }
    },
    EmailChangeCodeRequest: {
        password: {
            maxLength: 128,
            minLength: 1
        }
    },
    CreateEventRequest: {
        title: {
            maxLength: 100,
            minLength: 1
        },
        description: {
            maxLength: 2000
        },
        location: {
            maxLength: 200,
            minLength: 1
        },
        capacity: {
            maximum: 10000,
            minimum: 1
        }
    },
    FlaggedTermRequest: {
        term: {
            maxLength: 50,
            minLength: 2
        }
    },
    JoinClubRequest: {
        note: {
            maxLength: 300
        }
    },
    JoinDecisionRequest: {
        userIds: {
            maxItems: 100,
            minItems: 1
        }
    },
    MessageHistoryRequest: {
        beforeSequence: {
            minimum: 0
        },
        limit: {
            maximum: 200,
            minimum: 1
        }
    },
    NoteReplyRequest: {
        text: {
            maxLength: 500,
            minLength: 1
        }
    },
    CreatePollRequest: {
        question: {
            maxLength: 120,
            minLength: 1
        },
        options: {
            maxItems: 20
        }
    },
    PollVoteRequest: {
        optionIds: {
            maxItems: 20
        }
    },
    CreatePostRequest: {
        text: {
            maxLength: 2000,
            minLength: 1
        },
        photoKeys: {
            maxItems: 4
        },
        rating: {
            maximum: 5,
            minimum: 0.5
        }
    },
    ReadChannelRequest: {
        sequence: {
            minimum: 0
        }
    },
    RegisterDeviceRequest: {
        token: {
            maxLength: 500,
            minLength: 1
        },
        platform: {
            maxLength: 20,
            minLength: 1
        }
    },
    ResetPasswordRequest: {
        code: {
            maxLength: 8,
            minLength: 8
        },
        newPassword: {
            maxLength: 128,
            minLength: 8
        }
    },
    SdpRequest: {
        sdp: {
            maxLength: 200000,
            minLength: 1
        }
    },
    SendMessageRequest: {
        text: {
            maxLength: 2000
        },
        photoKey: {
            maxLength: 100,
            minLength: 1
        },
        spoilerPage: {
            maximum: 50000,
            minimum: 1
        }
    },
    IsbnImportRequest: {
        text: {
            maxLength: 50000,
            minLength: 1
        }
    },
    SetShelfEntryRequest: {
        rating: {
            maximum: 5,
            minimum: 0.5
        },
        currentPage: {
            maximum: 50000,
            minimum: 0
        },
        pageCount: {
            maximum: 50000,
            minimum: 1
        },
        note: {
            maxLength: 50000
        }
    },
    ShelfMappingRequest: {
        name: {
            maxLength: 100
        }
    },
    ConfirmShelfImportRequest: {
        shelfMappings: {
            maxItems: 50
        }
    },
    SignInRequest: {
        password: {
            maxLength: 128,
            minLength: 1
        }
    },
    SignUpRequest: {
        password: {
            maxLength: 128,
            minLength: 8
        },
        displayName: {
            maxLength: 50,
            minLength: 1
        },
        handle: {
            maxLength: 20,
            minLength: 3
        }
    },
    SubscribeMediaRequest: {
        videoFeedIds: {
            maxItems: 6
        }
    },
    SuggestBookRequest: {
        title: {
            maxLength: 500,
            minLength: 1
        },
        authors: {
            maxItems: 50,
            minItems: 1
        },
        isbn13: {
            maxLength: 30
        },
        originalTitle: {
            maxLength: 500,
            minLength: 1
        },
        translators: {
            maxItems: 50
        },
        publisher: {
            maxLength: 200,
            minLength: 1
        },
        year: {
            maximum: 2100,
            minimum: 1000
        },
        pages: {
            maximum: 50000,
            minimum: 1
        },
        description: {
            maxLength: 20000,
            minLength: 1
        }
    },
    SuggestionDecisionRequest: {
        bookIds: {
            maxItems: 100,
            minItems: 1
        },
        reason: {
            maxLength: 300
        }
    },
    CreateReportRequest: {
        note: {
            maxLength: 500
        }
    },
    UpdateBookRequest: {
        title: {
            maxLength: 500,
            minLength: 1
        },
        authors: {
            maxItems: 50,
            minItems: 1
        },
        isbn13: {
            maxLength: 30
        },
        originalTitle: {
            maxLength: 500,
            minLength: 1
        },
        translators: {
            maxItems: 50
        },
        publisher: {
            maxLength: 200,
            minLength: 1
        },
        year: {
            maximum: 2100,
            minimum: 1000
        },
        pages: {
            maximum: 50000,
            minimum: 1
        },
        description: {
            maxLength: 20000,
            minLength: 1
        },
        coverKey: {
            maxLength: 100,
            minLength: 1
        }
    },
    UpdateCheckpointRequest: {
        page: {
            maximum: 50000,
            minimum: 1
        },
        label: {
            maxLength: 60
        }
    },
    UpdateClubRequest: {
        name: {
            maxLength: 60,
            minLength: 3
        },
        description: {
            maxLength: 1000
        },
        coverKey: {
            maxLength: 100,
            minLength: 1
        },
        rules: {
            maxLength: 2000
        }
    },
    UpdateCurrentUserRequest: {
        displayName: {
            maxLength: 50,
            minLength: 1
        },
        bio: {
            maxLength: 300
        },
        avatarKey: {
            maxLength: 100,
            minLength: 1
        }
    },
    UpdateEventRequest: {
        title: {
            maxLength: 100,
            minLength: 1
        },
        description: {
            maxLength: 2000
        },
        location: {
            maxLength: 200,
            minLength: 1
        },
        capacity: {
            maximum: 10000,
            minimum: 1
        }
    },
    UpdateNoteRequest: {
        page: {
            maximum: 50000,
            minimum: 1
        },
        text: {
            maxLength: 2000,
            minLength: 1
        },
        quotation: {
            maxLength: 500
        }
    },
    UpdatePostRequest: {
        text: {
            maxLength: 2000,
            minLength: 1
        },
        photoKeys: {
            maxItems: 4
        },
        rating: {
            maximum: 5,
            minimum: 0.5
        }
    }
} as const;
