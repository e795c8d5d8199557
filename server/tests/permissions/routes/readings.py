from tests.permissions.expectations import (
    CLUB_ADMINS,
    MEMBERS,
    NOT_BLOCKED,
    OWNER_ONLY,
    SIGNED_IN,
    SOCIAL_WRITE,
    Route,
)

ADMIN_WRITE = CLUB_ADMINS | SOCIAL_WRITE
CONTENT_VISIBLE = NOT_BLOCKED | MEMBERS
CONTENT_WRITE = CONTENT_VISIBLE | SOCIAL_WRITE
BOOK = {"bookId": "{book.id}"}
TEXT = {"text": "A new text"}
PAGE = {"page": 5, "pageCount": 100}
REVEAL = {"reveal": "true"}
NEW_CHECKPOINT = {"page": 5, "dueOn": "2040-01-01"}
NEW_POLL = {
    "kind": "book",
    "question": "What next?",
    "options": [],
    "allowsNominations": True,
    "closesAt": "{event.ends_at}",
}
OWN_NOTE = {"noteId": "{own_note.id}"}
OWN_REPLY = {"replyId": "{own_reply.id}"}

ROUTES = [
    Route("GET /books/{bookId}/clubs", SIGNED_IN),
    Route("GET /books/{bookId}/viewer-page", SIGNED_IN, query=PAGE),
    Route("GET /books/{bookId}/passed-notes", SIGNED_IN, query=PAGE | {"previousPage": 0}),
    Route("GET /clubs/{clubId}/readings", MEMBERS),
    Route("POST /clubs/{clubId}/readings", ADMIN_WRITE, BOOK),
    Route("GET /readings/{readingId}", MEMBERS),
    Route("PUT /readings/{readingId}/completion", ADMIN_WRITE),
    Route("DELETE /readings/{readingId}", ADMIN_WRITE),
    Route("GET /readings/{readingId}/checkpoints", MEMBERS),
    Route("POST /readings/{readingId}/checkpoints", ADMIN_WRITE, NEW_CHECKPOINT),
    Route("PATCH /readings/{readingId}/checkpoints/{checkpointId}", ADMIN_WRITE, {"page": 9}),
    Route("DELETE /readings/{readingId}/checkpoints/{checkpointId}", ADMIN_WRITE),
    Route("GET /readings/{readingId}/notes", MEMBERS, query=REVEAL),
    Route("POST /readings/{readingId}/notes", MEMBERS | SOCIAL_WRITE, TEXT | {"page": 5}),
    Route("GET /notes/{noteId}", CONTENT_VISIBLE, query=REVEAL),
    Route("PATCH /notes/{noteId}", OWNER_ONLY | CONTENT_WRITE, TEXT),
    Route("PATCH /notes/{noteId}", MEMBERS | SOCIAL_WRITE, TEXT, path=OWN_NOTE),
    Route("DELETE /notes/{noteId}", ADMIN_WRITE),
    Route("DELETE /notes/{noteId}", SIGNED_IN, path=OWN_NOTE),
    Route("GET /notes/{noteId}/replies", CONTENT_VISIBLE, query=REVEAL),
    Route("POST /notes/{noteId}/replies", CONTENT_WRITE, TEXT),
    Route("PATCH /note-replies/{replyId}", OWNER_ONLY | CONTENT_WRITE, TEXT),
    Route("PATCH /note-replies/{replyId}", MEMBERS | SOCIAL_WRITE, TEXT, path=OWN_REPLY),
    Route("DELETE /note-replies/{replyId}", ADMIN_WRITE),
    Route("DELETE /note-replies/{replyId}", SIGNED_IN, path=OWN_REPLY),
    Route("POST /clubs/{clubId}/polls", ADMIN_WRITE, NEW_POLL),
    Route("POST /polls/{pollId}/options", CONTENT_WRITE, BOOK),
    Route("DELETE /polls/{pollId}/options/{optionId}", OWNER_ONLY | CONTENT_WRITE),
    Route("PUT /polls/{pollId}/votes", CONTENT_WRITE, {"optionIds": ["{poll_option_id}"]}),
    Route("PUT /polls/{pollId}/closure", CLUB_ADMINS | CONTENT_WRITE),
    Route(
        "PUT /polls/{pollId}/winner",
        CLUB_ADMINS | CONTENT_WRITE,
        {"optionId": "{poll_option_id}"},
        path={"pollId": "{tied_poll.id}"},
    ),
]
