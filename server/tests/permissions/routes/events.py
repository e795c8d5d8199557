from tests.permissions.expectations import CLUB_ADMINS, MEMBERS, SIGNED_IN, SOCIAL_WRITE, Route

NEW_EVENT = {
    "title": "February meeting",
    "kind": "online",
    "startsAt": "{event.starts_at}",
    "endsAt": "{event.ends_at}",
}
CLUB_WITH_CALL = {"clubId": "{club_with_call.id}"}

ROUTES = [
    Route("GET /me/events", SIGNED_IN),
    Route("GET /clubs/{clubId}/events", SIGNED_IN),
    Route("POST /clubs/{clubId}/events", CLUB_ADMINS | SOCIAL_WRITE, NEW_EVENT),
    Route("GET /events/{eventId}", SIGNED_IN),
    Route("PATCH /events/{eventId}", CLUB_ADMINS | SOCIAL_WRITE, {"title": "A new title"}),
    Route("PUT /events/{eventId}/cancellation", CLUB_ADMINS | SOCIAL_WRITE),
    Route("GET /events/{eventId}/calendar", SIGNED_IN),
    Route("GET /events/{eventId}/attendees", MEMBERS),
    Route("PUT /events/{eventId}/rsvp", MEMBERS | SOCIAL_WRITE, {"answer": "going"}),
    Route("PUT /events/{eventId}/waitlist", MEMBERS | SOCIAL_WRITE),
    Route("DELETE /events/{eventId}/waitlist", SIGNED_IN),
    Route("POST /events/{eventId}/video-tickets", MEMBERS | SOCIAL_WRITE),
    Route("GET /clubs/{clubId}/call", MEMBERS),
    Route("PUT /clubs/{clubId}/call", CLUB_ADMINS | SOCIAL_WRITE),
    Route("POST /clubs/{clubId}/video-tickets", MEMBERS | SOCIAL_WRITE, path=CLUB_WITH_CALL),
]
