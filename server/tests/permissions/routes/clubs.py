from tests.permissions.expectations import (
    CLUB_ADMINS,
    MEMBERS,
    OWNER_ONLY,
    SIGNED_IN,
    SOCIAL_WRITE,
    Route,
)

ADMIN_WRITE = CLUB_ADMINS | SOCIAL_WRITE
OTHER_MEMBER = {"userId": "{other_member.id}"}
JOIN_DECISION = {"userIds": ["{other_member.id}"], "decision": "accept"}
PROMOTION = {"role": "admin"}

ROUTES = [
    Route("GET /clubs", SIGNED_IN),
    Route("GET /me/clubs", SIGNED_IN),
    Route("POST /clubs", SOCIAL_WRITE, {"name": "A new club"}),
    Route("GET /clubs/{clubId}", SIGNED_IN),
    Route("PATCH /clubs/{clubId}", ADMIN_WRITE, {"name": "A new name"}),
    Route("DELETE /clubs/{clubId}", OWNER_ONLY | SOCIAL_WRITE),
    Route("PUT /clubs/{clubId}/membership", SOCIAL_WRITE),
    Route("DELETE /clubs/{clubId}/membership", SIGNED_IN),
    Route("GET /clubs/{clubId}/members", MEMBERS),
    Route("GET /clubs/{clubId}/memberships", CLUB_ADMINS),
    Route("POST /clubs/{clubId}/join-decisions", ADMIN_WRITE, JOIN_DECISION),
    Route("PATCH /clubs/{clubId}/members/{userId}", ADMIN_WRITE, PROMOTION, path=OTHER_MEMBER),
    Route("DELETE /clubs/{clubId}/members/{userId}", ADMIN_WRITE, path=OTHER_MEMBER),
    Route("GET /clubs/{clubId}/invitation", CLUB_ADMINS),
    Route("PUT /clubs/{clubId}/invitation", ADMIN_WRITE),
    Route("DELETE /clubs/{clubId}/invitation", ADMIN_WRITE),
    Route("GET /invitations/{code}", SIGNED_IN),
    Route("PUT /invitations/{code}/acceptance", SOCIAL_WRITE),
]
