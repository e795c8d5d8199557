from tests.permissions.expectations import (
    CLUB_ADMINS,
    MEMBERS,
    NOT_BLOCKED,
    PRIVATE,
    SIGNED_IN,
    SOCIAL_WRITE,
    Route,
)

OTHER_CONVERSATION = {"conversationId": "{conversation.id}"}

ROUTES = [
    Route("GET /conversations", SIGNED_IN),
    Route("POST /conversations", NOT_BLOCKED | SOCIAL_WRITE, {"userId": "{owner.id}"}),
    Route("GET /conversations/{conversationId}", NOT_BLOCKED),
    Route("GET /conversations/{conversationId}", PRIVATE, path=OTHER_CONVERSATION),
    Route("DELETE /conversations/{conversationId}", NOT_BLOCKED),
    Route("PUT /conversations/{conversationId}/acceptance", NOT_BLOCKED),
    Route("GET /channels/unread-counts", SIGNED_IN),
    Route("GET /channels/{channelId}/blocked-messages", CLUB_ADMINS),
    Route("PUT /channels/{channelId}/mute", MEMBERS),
    Route("DELETE /channels/{channelId}/mute", MEMBERS),
    Route("GET /messages/{messageId}/reactions", MEMBERS | NOT_BLOCKED),
]
