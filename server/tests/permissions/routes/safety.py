from tests.permissions.expectations import (
    HIDDEN_OUTSIDE_CLUB,
    MODERATORS,
    PRIVATE,
    PUBLIC,
    SIGNED_IN,
    Route,
)

REPORT = {"targetType": "post", "targetId": "{post.id}", "reason": "spam"}
APPEAL = {"text": "A mistake"}
OWN_SANCTION = {"sanctionId": "{own_sanction.id}"}

ROUTES = [
    Route("GET /me/blocks", SIGNED_IN),
    Route("PUT /users/{userId}/block", SIGNED_IN),
    Route("DELETE /users/{userId}/block", SIGNED_IN),
    Route("POST /reports", HIDDEN_OUTSIDE_CLUB, REPORT),
    Route("GET /reports/user-lookup", SIGNED_IN, query={"handle": "{owner.handle}"}),
    Route("GET /flagged-terms", PUBLIC),
    Route("GET /me/sanctions", SIGNED_IN),
    Route("PUT /me/sanctions/{sanctionId}/appeal", PRIVATE, APPEAL),
    Route("PUT /me/sanctions/{sanctionId}/appeal", SIGNED_IN, APPEAL, path=OWN_SANCTION),
    Route("GET /moderation/queue-counts", MODERATORS),
    Route("GET /moderation/report-groups", MODERATORS),
    Route("GET /moderation/report-groups/{groupId}", MODERATORS),
    Route("GET /moderation/report-groups/{groupId}/reports", MODERATORS),
    Route("PUT /moderation/report-groups/{groupId}/decision", MODERATORS, {"decision": "remove"}),
    Route("GET /moderation/users/{userId}/sanctions", MODERATORS),
    Route("GET /moderation/appeals", MODERATORS),
    Route("PUT /moderation/sanctions/{sanctionId}/reversal", MODERATORS),
    Route("PUT /moderation/sanctions/{sanctionId}/appeal-rejection", MODERATORS),
    Route("GET /moderation/audit-entries", MODERATORS),
    Route("POST /moderation/terms", MODERATORS, {"term": "aptal"}),
    Route("DELETE /moderation/terms", MODERATORS, query={"term": "aptal"}),
]
